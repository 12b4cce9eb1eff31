"""Blocking SMTP delivery. Call it in a worker thread."""

import smtplib
import ssl
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import format_datetime, parseaddr
from urllib.parse import unquote

from plantroom.config import Settings
from plantroom.mail.models import OutgoingMail

TIMEOUT_SEC = 10


def build_message(mail: OutgoingMail, *, sender: str) -> EmailMessage:
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    message["From"] = sender
    message["To"] = mail.recipient
    # A subject can contain users' text, and a header cannot contain a line break.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = format_datetime(mail.created_at)
    # A stable Message-ID lets the recipient's server drop a mail that is sent twice.
    message["Message-ID"] = f"<{mail.id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    message.set_content(mail.body)
    if mail.attachment_media_type:
        maintype, subtype = mail.attachment_media_type.split("/")
        message.add_attachment(
            mail.attachment_content, maintype, subtype, filename=mail.attachment_name
        )
    return message


def send_mail(mail: OutgoingMail, settings: Settings) -> None:
    url = settings.smtp_url
    host, port = (url.host or "").strip("[]"), url.port or 0
    client = (
        smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SEC, context=ssl.create_default_context())
        if url.scheme == "smtps"
        else smtplib.SMTP(host, port, timeout=TIMEOUT_SEC)
    )
    with client:
        if url.username:
            if url.scheme == "smtp":
                # Raises if the server lacks STARTTLS, so credentials never travel unencrypted.
                client.starttls(context=ssl.create_default_context())
            client.login(unquote(url.username), unquote(url.password or ""))
        client.send_message(build_message(mail, sender=settings.mail_from))

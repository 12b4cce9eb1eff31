import asyncio
import smtplib
from datetime import UTC, datetime

import pytest
from pydantic import AnyUrl

from plantroom.mail.models import OutgoingMail
from plantroom.mail.service import MailContent, enqueue_mail
from plantroom.mail.smtp import build_message, send_mail


def build_mail(subject="Subject"):
    return OutgoingMail(
        recipient="to@example.com", subject=subject, body="Body", created_at=datetime.now(UTC)
    )


async def test_mail_is_delivered_after_an_smtp_outage(clock, admin, smtp_server, deliver_mail):
    await admin.post_json("/staff", email="new@example.com", name="New", role="technician")
    smtp_server.is_available = False
    await deliver_mail()
    smtp_server.is_available = True
    clock.shift(60)
    assert [message["To"] for message in await deliver_mail()] == ["new@example.com"]


@pytest.mark.usefixtures("app")
async def test_credentials_are_not_sent_without_tls(settings, smtp_server):
    smtp_url = AnyUrl(f"smtp://user:password@127.0.0.1:{smtp_server.port}")
    with pytest.raises(smtplib.SMTPNotSupportedError, match="STARTTLS"):
        await asyncio.to_thread(
            send_mail, build_mail(), settings.model_copy(update={"smtp_url": smtp_url})
        )
    assert "AUTH" not in smtp_server.commands


def test_line_break_in_a_subject_adds_no_header():
    message = build_message(build_mail("Pump\r\nBcc: x@example.com"), sender="a@example.com")
    assert (message["Subject"], message["Bcc"]) == ("Pump Bcc: x@example.com", None)


async def test_mail_that_cannot_be_encoded_blocks_no_other(clock, app, deliver_mail):
    for recipient in ("line\nbreak@example.com", "valid@example.com"):
        async with app.state.session_factory.begin() as session:
            enqueue_mail(session, recipient=recipient, content=MailContent("Subject", "Body"))
        messages = await deliver_mail()
    assert [message["To"] for message in messages] == ["valid@example.com"]

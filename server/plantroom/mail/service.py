"""Mail is written to an outbox in the caller's transaction, and sent by a job."""

import asyncio
import smtplib
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.clock import get_current_time
from plantroom.config import Settings
from plantroom.mail.models import OutgoingMail
from plantroom.mail.smtp import send_mail
from plantroom.metrics import MAIL_DELIVERIES
from plantroom.outbox import schedule_retry, select_due_records

DEFAULT_LIFETIME = timedelta(days=7)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Attachment:
    name: str
    media_type: str
    content: bytes


@dataclass(frozen=True)
class MailContent:
    subject: str
    body: str
    attachment: Attachment | None = None


def enqueue_mail(
    session: AsyncSession,
    *,
    recipient: str,
    content: MailContent,
    lifetime: timedelta = DEFAULT_LIFETIME,
) -> None:
    mail = OutgoingMail(
        recipient=recipient,
        subject=content.subject,
        body=content.body,
        expires_at=get_current_time() + lifetime,
    )
    if content.attachment:
        mail.attachment_name = content.attachment.name
        mail.attachment_media_type = content.attachment.media_type
        mail.attachment_content = content.attachment.content
    session.add(mail)


async def deliver_next_mail(session: AsyncSession, now: datetime, *, settings: Settings) -> bool:
    """Send one due mail, new mail before retries. Return whether to continue with the next."""
    await session.execute(delete(OutgoingMail).where(OutgoingMail.expires_at <= now))
    mail = await session.scalar(select_due_records(OutgoingMail, now).limit(1))
    if mail is None:
        return False

    try:
        await asyncio.to_thread(send_mail, mail, settings)
    except Exception as error:  # A mail that cannot be encoded must not block the outbox either.
        MAIL_DELIVERIES.labels("failed").inc()
        logger.warning("mail_delivery_failed", mail_id=str(mail.id), error=repr(error))
        if not is_recipient_unknown(error):
            schedule_retry(mail, get_current_time())
            return False
    else:
        MAIL_DELIVERIES.labels("sent").inc()
    await session.delete(mail)
    return True


def is_recipient_unknown(error: Exception) -> bool:
    """Return whether `error` is SMTP reply 550 to the recipient, which no retry can fix."""
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code == 550 for reply_code, _ in error.recipients.values()
    )

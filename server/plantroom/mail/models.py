from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from plantroom.clock import get_current_time
from plantroom.database import Record


class OutgoingMail(Record):
    """A mail that waits for delivery. The row is deleted once it is sent or has expired."""

    __tablename__ = "mail_outbox"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attachment_name: Mapped[str | None]
    attachment_media_type: Mapped[str | None]
    attachment_content: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    expires_at: Mapped[datetime]

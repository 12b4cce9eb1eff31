from datetime import datetime

from sqlalchemy.orm import Mapped

from plantroom.outbox import OutboxRecord


class OutgoingMail(OutboxRecord):
    """A mail that waits for delivery. The row is deleted once it is sent or has expired."""

    __tablename__ = "mail_outbox"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attachment_name: Mapped[str | None]
    attachment_media_type: Mapped[str | None]
    attachment_content: Mapped[bytes | None]
    expires_at: Mapped[datetime]

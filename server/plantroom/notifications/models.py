from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import Base
from plantroom.outbox import OutboxRecord


class PushToken(Base):
    """The push token of a signed-in device. Revoking or expiring its auth session deletes it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff.user_id", ondelete="CASCADE"), index=True
    )
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE", onupdate="CASCADE"), index=True
    )


class RelayPush(OutboxRecord):
    """A push that waits for the relay. The row is deleted once it is accepted or has expired."""

    __tablename__ = "relay_outbox"

    # Without foreign keys: delivery checks that the user is still a recipient in the project.
    user_id: Mapped[UUID]
    project_id: Mapped[UUID]
    message: Mapped[dict[str, Any]] = mapped_column(JSONB)

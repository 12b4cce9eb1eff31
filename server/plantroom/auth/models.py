from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import Base, Record
from plantroom.language import Language


class User(Record):
    __tablename__ = "users"

    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    language: Mapped[Language]
    last_signed_in_at: Mapped[datetime | None]


class AuthSession(Record):
    """One sign-in on one device. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """A user's current one-time code. A new request replaces it."""

    __tablename__ = "sign_in_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code_digest: Mapped[bytes]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import Base, ProjectRecord


class RejectionReason(StrEnum):
    UNKNOWN_EQUIPMENT = "unknown_equipment"
    UNKNOWN_POINT = "unknown_point"
    INVALID_VALUE = "invalid_value"
    INVALID_TIMESTAMP = "invalid_timestamp"
    TIMESTAMP_IN_FUTURE = "timestamp_in_future"
    TIMESTAMP_TOO_OLD = "timestamp_too_old"
    HOUR_COMPACTED = "hour_compacted"
    MALFORMED_MESSAGE = "malformed_message"


class Gateway(ProjectRecord):
    __tablename__ = "gateways"
    __table_args__ = (Index(None, "project_id"),)

    name: Mapped[str]
    api_key_digest: Mapped[bytes] = mapped_column(unique=True)
    last_contact_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]


class GatewayRejection(Base):
    """The readings of one gateway that were rejected for one point and reason."""

    __tablename__ = "gateway_rejections"

    gateway_id: Mapped[UUID] = mapped_column(
        ForeignKey("gateways.id", ondelete="CASCADE"), primary_key=True
    )
    equipment_code: Mapped[str] = mapped_column(primary_key=True)
    point_key: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[RejectionReason] = mapped_column(primary_key=True)
    reading_count: Mapped[int] = mapped_column(BigInteger)
    last_rejected_at: Mapped[datetime]

from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.database import Record
from plantroom.staff.models import Staff


class ThresholdChange(Record):
    """One edit of a point's thresholds. Both JSON columns hold the fields of `Thresholds`."""

    __tablename__ = "threshold_changes"
    __table_args__ = (UniqueConstraint("point_id", "point_version"),)

    point_id: Mapped[UUID] = mapped_column(ForeignKey("points.id", ondelete="CASCADE"))
    # The version that the edit produced, which orders a point's changes.
    point_version: Mapped[int]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    old_thresholds: Mapped[dict[str, float | None]] = mapped_column(JSONB)
    new_thresholds: Mapped[dict[str, float | None]] = mapped_column(JSONB)

    actor: Mapped[Staff | None] = relationship(lazy="raise")

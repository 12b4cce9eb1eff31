from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.database import Base, ProjectRecord
from plantroom.early_warnings.episodes import EarlyWarningKind
from plantroom.equipment.models import Point


class EarlyWarning(ProjectRecord):
    """An episode that the job has found, with the fields of its latest `Finding`."""

    __tablename__ = "early_warnings"
    __table_args__ = (
        Index(None, "point_id", "detected_at"),
        Index(None, "project_id", "ended_at"),
        Index("ix_early_warnings_open", "started_at", postgresql_where=text("ended_at IS NULL")),
    )

    point_id: Mapped[UUID] = mapped_column(ForeignKey("points.id", ondelete="CASCADE"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    dismissed_at: Mapped[datetime | None]

    kind: Mapped[EarlyWarningKind]
    onset_at: Mapped[datetime]
    detected_at: Mapped[datetime]
    value: Mapped[float]
    usual_low: Mapped[float | None]
    usual_high: Mapped[float | None]
    change_per_day: Mapped[float | None]
    limit: Mapped[float | None]
    reaches_limit_at: Mapped[datetime | None]
    frozen_since: Mapped[datetime | None]

    point: Mapped[Point] = relationship(lazy="raise", innerjoin=True)


class EarlyWarningCheck(Base):
    """The latest hour of a point that the job has checked."""

    __tablename__ = "early_warning_checks"

    series_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("points.series_id", ondelete="CASCADE"), primary_key=True
    )
    checked_hour: Mapped[datetime]

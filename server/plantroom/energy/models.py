"""Stored figures are in counter units: the multiplier and the parent rule apply when reading."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, DateTime, ForeignKey, Index, Integer, Numeric, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.database import Base, ProjectRecord
from plantroom.equipment.models import EnergyType, Point
from plantroom.staff.models import Staff
from plantroom.versioning import Versioned


class RateKind(StrEnum):
    PRICE = "price"
    EMISSION_FACTOR = "emission_factor"


class MeterState(Base):
    """The lock on this row guards the meter's intervals, totals and corrections."""

    __tablename__ = "meter_states"

    series_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    # The times of the first and last reading that the intervals do not reflect yet.
    pending_from: Mapped[datetime | None]
    pending_until: Mapped[datetime | None]
    refreshed_at: Mapped[datetime | None]
    # What the totals were computed with. They are rebuilt when the project's values differ.
    time_zone: Mapped[str | None]
    opening_hours_version: Mapped[int | None]
    # Follows `Point.parent_point_id`, but keeps a deleted parent after that link is removed.
    parent_point_id: Mapped[UUID | None]


class MeterInterval(Base):
    """The steps that end within 15 minutes after `starts_at`; see `consumption.Interval`."""

    __tablename__ = "meter_intervals"

    series_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    previous_at: Mapped[datetime | None]
    first_at: Mapped[datetime | None]
    last_at: Mapped[datetime | None]
    filtered_at: Mapped[datetime | None]
    last_value: Mapped[Decimal | None]
    increase: Mapped[Decimal | None]
    has_reset: Mapped[bool]
    retained_times: Mapped[list[datetime] | None] = mapped_column(ARRAY(DateTime(timezone=True)))
    retained_values: Mapped[list[Decimal] | None] = mapped_column(ARRAY(Numeric))


class MeterTotal(Base):
    """Consumption is `increase` times the multiplier, plus `corrected_consumption`."""

    __abstract__ = True

    series_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    starts_on: Mapped[date] = mapped_column(primary_key=True)
    # Both leave out the days that have a correction.
    increase: Mapped[Decimal | None]
    outside_hours_increase: Mapped[Decimal | None]
    corrected_consumption: Mapped[Decimal | None]
    flag_bits: Mapped[int]


class MeterDay(MeterTotal):
    __tablename__ = "meter_days"


class MeterMonth(MeterTotal):
    __tablename__ = "meter_months"


class EnergyCorrection(ProjectRecord):
    __tablename__ = "energy_corrections"
    __table_args__ = (
        Index(
            "uq_energy_corrections_day",
            "point_id",
            "day",
            unique=True,
            postgresql_where=text("reverted_at IS NULL"),
        ),
        Index(None, "project_id", "day"),
    )

    point_id: Mapped[UUID] = mapped_column(ForeignKey("points.id", ondelete="CASCADE"), index=True)
    day: Mapped[date]
    consumption: Mapped[Decimal]
    original_consumption: Mapped[Decimal | None]
    reason: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("staff.user_id"))
    reverted_at: Mapped[datetime | None]
    reverted_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))

    point: Mapped[Point] = relationship(lazy="raise", innerjoin=True)
    author: Mapped[Staff] = relationship(lazy="raise", innerjoin=True, foreign_keys=[author_id])
    reverted_by: Mapped[Staff | None] = relationship(lazy="raise", foreign_keys=[reverted_by_id])


class EnergyRate(ProjectRecord):
    """Applies from `starts_on` until the next rate of the same energy type and kind."""

    __tablename__ = "energy_rates"
    __table_args__ = (
        Index("uq_energy_rates_start", "project_id", "type", "kind", "starts_on", unique=True),
    )

    type: Mapped[EnergyType]
    kind: Mapped[RateKind]
    starts_on: Mapped[date]
    value: Mapped[Decimal]
    currency: Mapped[str | None]


class OpeningHours(Base, Versioned):
    __tablename__ = "opening_hours"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    opens_at_minute: Mapped[int]
    closes_at_minute: Mapped[int]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))

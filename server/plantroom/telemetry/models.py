from datetime import date, datetime

from sqlalchemy import BigInteger, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import Base


class Reading(Base):
    """Partitioned by week; see `partitions`. A foreign key would cost a lookup per insert."""

    __tablename__ = "readings"
    __table_args__ = (
        # The index includes the value, so that a trend does not visit a table page per reading.
        PrimaryKeyConstraint("series_id", "ts", postgresql_include=["value"]),
        {"postgresql_partition_by": "RANGE (ts)"},
    )

    series_id: Mapped[int] = mapped_column(BigInteger)
    ts: Mapped[datetime]
    value: Mapped[float]


class HourlyRollup(Base):
    """The readings of one point in one finished UTC hour. It outlives them."""

    __tablename__ = "hourly_rollups"

    series_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    starts_at: Mapped[datetime] = mapped_column(primary_key=True)
    average: Mapped[float]
    minimum: Mapped[float]
    maximum: Mapped[float]
    last_value: Mapped[float]
    last_at: Mapped[datetime]
    reading_count: Mapped[int]


class PendingRollup(Base):
    """The hours of one point and partition that have late readings to roll up."""

    __tablename__ = "pending_rollups"

    series_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    queued_at: Mapped[datetime] = mapped_column(index=True)


class PartitionWrite(Base):
    """When a partition of `readings` last received a late reading."""

    __tablename__ = "partition_writes"

    week_start: Mapped[date] = mapped_column(primary_key=True)
    written_at: Mapped[datetime]

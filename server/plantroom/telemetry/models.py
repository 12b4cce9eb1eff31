from datetime import datetime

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

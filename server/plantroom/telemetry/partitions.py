"""The weekly partitions of `readings`. Each is created when its first reading arrives."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.clock import get_current_time
from plantroom.telemetry.models import PartitionWrite

PARTITION_PREFIX = "readings_week_"
PARTITION_SPAN = timedelta(weeks=1)


def get_week_start(timestamp: float) -> date:
    """Return the Monday, in UTC, of the week that contains the Unix time `timestamp`."""
    day = datetime.fromtimestamp(timestamp, UTC).date()
    return day - timedelta(days=day.weekday())


def get_partition_name(week_start: date) -> str:
    return f"{PARTITION_PREFIX}{week_start:%Y%m%d}"


async def list_partition_weeks(session: AsyncSession) -> set[date]:
    names = await session.scalars(
        text(
            "SELECT relname FROM pg_inherits JOIN pg_class ON oid = inhrelid"
            " WHERE inhparent = CAST('readings' AS regclass)"
        )
    )
    return {date.fromisoformat(name.removeprefix(PARTITION_PREFIX)) for name in names}


async def create_partitions(session: AsyncSession, timestamps: Iterable[float]) -> None:
    """Create the missing partitions for `timestamps`, without blocking readers or writers."""
    # The lock that ATTACH PARTITION needs. Taking it first serialises concurrent callers.
    await session.execute(text("LOCK TABLE ONLY readings IN SHARE UPDATE EXCLUSIVE MODE"))
    week_starts = {get_week_start(timestamp) for timestamp in timestamps}
    for week_start in week_starts - await list_partition_weeks(session):
        name = get_partition_name(week_start)
        await session.execute(text(f"CREATE TABLE {name} (LIKE readings)"))
        await session.execute(
            text(
                f"ALTER TABLE readings ATTACH PARTITION {name}"
                f" FOR VALUES FROM ('{week_start} UTC') TO ('{week_start + PARTITION_SPAN} UTC')"
            )
        )
    # Otherwise retention could drop an expired partition before the caller has written to it.
    await record_partition_writes(session, week_starts, get_current_time())


async def record_partition_writes(
    session: AsyncSession, week_starts: set[date], now: datetime
) -> None:
    rows = [{"week_start": week_start, "written_at": now} for week_start in sorted(week_starts)]
    await session.execute(
        insert(PartitionWrite).on_conflict_do_update(
            constraint="pk_partition_writes", set_={"written_at": now}
        ),
        rows,
    )

"""The weekly partitions of `readings`. Each is created when its first reading arrives."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, timedelta

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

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

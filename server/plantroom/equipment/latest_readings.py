"""A point's live value is its newest stored reading, so that ingest writes no row per point."""

from sqlalchemy import Select, select, true, union_all
from sqlalchemy.orm import with_expression
from sqlalchemy.sql.selectable import LateralFromClause

from plantroom.equipment.models import Point
from plantroom.telemetry.models import HourlyRollup, Reading

# A rollup holds its hour's last reading after the partition is dropped, and a late reading that
# is stored after that can be the older of the two.
CANDIDATES = union_all(
    select(Reading.ts, Reading.value)
    .where(Reading.series_id == Point.series_id)
    .correlate(Point)
    .order_by(Reading.ts.desc())
    .limit(1),
    select(HourlyRollup.last_at, HourlyRollup.last_value)
    .where(HourlyRollup.series_id == Point.series_id)
    .correlate(Point)
    .order_by(HourlyRollup.starts_at.desc())
    .limit(1),
)
# The `ts` and `value` of the newest reading of each `Point` that it is joined to.
LATEST_READING: LateralFromClause = (
    CANDIDATES.order_by(CANDIDATES.selected_columns.ts.desc()).limit(1).lateral("latest_reading")
)


def add_latest_reading(statement: Select[tuple[Point]]) -> Select[tuple[Point]]:
    """Make `statement` load `Point.last_value` and `Point.last_at`."""
    return (
        statement.outerjoin(LATEST_READING, true())
        .options(
            with_expression(Point.last_value, LATEST_READING.c.value),
            with_expression(Point.last_at, LATEST_READING.c.ts),
        )
        .execution_options(populate_existing=True)
    )

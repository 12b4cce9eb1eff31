"""The demo's early warning: a filter that clogs slowly."""

from sqlalchemy import delete, select

from dev.demo.sites import RIVERSIDE, derive_id
from plantroom.database import SessionFactory
from plantroom.early_warnings.models import EarlyWarningCheck
from plantroom.equipment.models import Point
from plantroom.telemetry.models import HourlyRollup, Reading

DRIFTING_POINT_ID = derive_id(RIVERSIDE.key, "AHU-02", "filter_pressure")


async def delete_drift_history(session_factory: SessionFactory) -> None:
    """The drift is relative to the start of each run, so that of an earlier run cannot continue."""
    series_id = select(Point.series_id).where(Point.id == DRIFTING_POINT_ID).scalar_subquery()
    async with session_factory.begin() as session:
        for model in (Reading, HourlyRollup, EarlyWarningCheck):
            await session.execute(delete(model).where(model.series_id == series_id))

"""Seeds one current maintenance window, on equipment that the demo keeps silent."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.faults import OUTAGE_OFFSETS_SEC
from dev.demo.language import choose_text
from dev.demo.sites import BAY, derive_id
from dev.demo.staff import MANAGER
from plantroom.alarms.maintenance import refresh_all_planned_tags
from plantroom.alarms.models import MaintenanceWindow

EQUIPMENT_CODE = "AC-03"


async def seed_maintenance_windows(session: AsyncSession, now: datetime) -> None:
    outage_started_at = now + timedelta(seconds=OUTAGE_OFFSETS_SEC[BAY, EQUIPMENT_CODE])
    session.add(
        MaintenanceWindow(
            project_id=BAY.id,
            equipment_id=derive_id(BAY.key, EQUIPMENT_CODE),
            note=choose_text("Replacing the controller board", "更换门禁控制器主板"),
            created_by=MANAGER.id,
            created_at=outage_started_at - timedelta(minutes=10),
            ends_at=now.replace(minute=0, second=0, microsecond=0) + timedelta(days=1),
        )
    )
    await refresh_all_planned_tags(session, now)

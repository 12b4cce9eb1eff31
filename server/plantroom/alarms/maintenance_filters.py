"""SQL conditions on maintenance windows."""

from datetime import datetime

from sqlalchemy import ColumnElement, exists

from plantroom.alarms.models import MaintenanceWindow
from plantroom.equipment.models import Equipment


def match_current_windows(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    return MaintenanceWindow.ended_at.is_(None) & (MaintenanceWindow.ends_at > now)


def match_equipment_under_maintenance(
    now: datetime | ColumnElement[datetime],
) -> ColumnElement[bool]:
    # Two subqueries, because PostgreSQL can hash an equality but not an OR of two.
    has_window = exists().where(match_current_windows(now))
    has_own_window = has_window.where(MaintenanceWindow.equipment_id == Equipment.id)
    has_building_window = has_window.where(MaintenanceWindow.building_id == Equipment.building_id)
    return has_own_window | has_building_window

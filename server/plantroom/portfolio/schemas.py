from uuid import UUID

from pydantic import Field

from plantroom.alarms.schemas import AlarmCounts, AlarmRead
from plantroom.equipment.models import SystemType
from plantroom.projects.schemas import ProjectRead
from plantroom.schemas import Schema


class StatusCounts(Schema):
    """Counts of equipment."""

    normal: int = 0
    warning: int = 0
    alarm: int = 0
    offline: int = 0
    monitored: int = 0
    total: int = 0


class ProjectSummary(ProjectRead):
    equipment_count: int
    online_count: int = Field(description="Out of `statusCounts.monitored`.")
    open_alarm_count: int
    status_counts: StatusCounts
    alarm_counts: AlarmCounts


class SystemSummary(Schema):
    system_type: SystemType
    status_counts: StatusCounts


class BuildingSummary(Schema):
    id: UUID
    name: str
    status_counts: StatusCounts
    systems: list[SystemSummary]


class Dashboard(Schema):
    status_counts: StatusCounts
    buildings: list[BuildingSummary]
    latest_alarms: list[AlarmRead]

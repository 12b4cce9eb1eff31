from datetime import datetime
from uuid import UUID

from pydantic import Field

from plantroom.energy.schemas import EnergyComparison, Quantity
from plantroom.equipment.models import EnergyType, SystemType
from plantroom.schemas import Schema
from plantroom.staff.schemas import StaffReference


class ReportSelection(Schema):
    project_id: UUID
    month: str = Field(
        pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$", description="YYYY-MM, in the project's time zone."
    )


class SystemAlarmCounts(Schema):
    system_type: SystemType
    alarm: int
    offline: int
    warning: int
    total: int


class EquipmentOccurrences(Schema):
    equipment_id: UUID
    code: str
    name: str
    system_type: SystemType
    is_deleted: bool
    occurrence_count: int = Field(description="Alarms and repeats that started in the month.")


class AlarmStatistics(Schema):
    alarm_count: int = Field(description="Alarms that started in the month.")
    unresolved_count: int
    median_acknowledge_sec: float | None
    median_resolve_sec: float | None
    systems: list[SystemAlarmCounts] = Field(description="Most alarms first.")
    top_equipment: list[EquipmentOccurrences] = Field(description="Most occurrences first.")


class Punctuality(Schema):
    """The work orders or rounds that are due in the month."""

    on_time_count: int
    late_count: int
    overdue_count: int
    upcoming_count: int = Field(description="Unfinished, and not due yet.")
    on_time_percent: float | None = Field(description="Leaves out `upcomingCount`.")


class TechnicianWork(StaffReference):
    work_order_count: int
    worked_sec: int
    round_count: int
    late_count: int = Field(description="Of both work orders and rounds.")


class MonthlyEnergy(Schema):
    type: EnergyType
    consumption: Quantity | None
    comparison: EnergyComparison


class MonthlyReport(Schema):
    project_name: str
    month: str
    is_unfinished: bool
    generated_at: datetime = Field(description="In the project's time zone.")
    alarms: AlarmStatistics
    work_orders: Punctuality
    rounds: Punctuality
    technicians: list[TechnicianWork] = Field(description="Everyone who finished work.")
    energy: list[MonthlyEnergy] = Field(description="The energy types that have meters.")


class ReportMailRead(Schema):
    email: str

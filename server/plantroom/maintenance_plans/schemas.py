from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from plantroom.assignments.schemas import AssignableRead
from plantroom.equipment.schemas import EquipmentReference
from plantroom.inspections.schemas import WorkOrderReference
from plantroom.maintenance_plans.recurrence import IntervalUnit
from plantroom.pagination import ProjectPageQuery
from plantroom.schemas import OMITTED, LocalDate, LongText, Schema
from plantroom.versioning import VersionedUpdate
from plantroom.work_orders.models import WorkOrderPriority
from plantroom.work_orders.schemas import Title

FirstDate = Annotated[
    LocalDate,
    Field(description="A local date. Dates of the plan that are already past raise no order."),
]
IntervalCount = Annotated[int, Field(ge=1, le=999)]
DueAfterDays = Annotated[
    int, Field(ge=0, le=365, description="0 makes an order due at the end of the day it is raised.")
]


class MaintenancePlanCreate(Schema):
    equipment_id: UUID
    title: Title
    description: LongText = ""
    priority: WorkOrderPriority = WorkOrderPriority.NORMAL
    assignee_id: UUID | None = None
    first_date: FirstDate
    interval_count: IntervalCount
    interval_unit: IntervalUnit
    due_after_days: DueAfterDays = 0


class MaintenancePlanUpdate(VersionedUpdate):
    title: Title = OMITTED
    description: LongText = OMITTED
    priority: WorkOrderPriority = OMITTED
    assignee_id: UUID | None = OMITTED
    first_date: FirstDate = OMITTED
    interval_count: IntervalCount = OMITTED
    interval_unit: IntervalUnit = OMITTED
    due_after_days: DueAfterDays = OMITTED


class MaintenancePlanRead(AssignableRead, MaintenancePlanCreate):
    version: int
    equipment: EquipmentReference
    next_date: date = Field(description="It is skipped if the previous order is still unfinished.")
    last_raised_date: date | None
    unfinished_work_order: WorkOrderReference | None


class MaintenancePlanQuery(ProjectPageQuery):
    equipment_id: UUID | None = None

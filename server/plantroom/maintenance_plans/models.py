from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.assignments.models import AssignableRecord
from plantroom.database import SoftDeleted
from plantroom.equipment.models import Equipment
from plantroom.maintenance_plans.recurrence import IntervalUnit, Recurrence
from plantroom.versioning import Versioned
from plantroom.work_orders.models import WorkOrder, WorkOrderPriority


class MaintenancePlan(AssignableRecord, Versioned, SoftDeleted):
    __tablename__ = "maintenance_plans"
    __table_args__ = (
        Index(None, "project_id", "next_date", "id"),
        Index(None, "next_date", "id"),
        Index(None, "assignee_id"),
    )

    equipment_id: Mapped[UUID] = mapped_column(
        ForeignKey("equipment.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    description: Mapped[str]
    priority: Mapped[WorkOrderPriority]
    due_after_days: Mapped[int]

    first_date: Mapped[date]
    interval_count: Mapped[int]
    interval_unit: Mapped[IntervalUnit]
    next_date: Mapped[date]
    last_raised_date: Mapped[date | None]

    equipment: Mapped[Equipment] = relationship(lazy="raise", innerjoin=True)
    unfinished_work_order: Mapped[WorkOrder | None] = relationship(
        lazy="raise",
        viewonly=True,
        primaryjoin=lambda: and_(
            WorkOrder.plan_id == MaintenancePlan.id, WorkOrder.finished_at.is_(None)
        ),
    )

    @property
    def recurrence(self) -> Recurrence:
        return Recurrence(self.first_date, self.interval_count, self.interval_unit)

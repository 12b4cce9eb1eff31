from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.alarms.models import Alarm
from plantroom.assignments.models import AssignableRecord
from plantroom.database import Base
from plantroom.equipment.models import Equipment
from plantroom.inspections.models import InspectionRound
from plantroom.staff.models import Staff
from plantroom.versioning import Versioned

NUMBER_PREFIX = "WO-"
IS_UNFINISHED = text("finished_at IS NULL")


class WorkOrderSource(StrEnum):
    ALARM = "alarm"
    INSPECTION = "inspection"
    MANUAL = "manual"
    PLAN = "plan"


class WorkOrderPriority(StrEnum):
    """Declared in list order, most urgent first."""

    URGENT = "urgent"
    HIGH = "high"
    NORMAL = "normal"
    LOW = "low"


class WorkOrderState(StrEnum):
    OPEN = "open"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress"
    PAUSED = "paused"
    DONE = "done"
    CANCELLED = "cancelled"


class WorkOrderEventKind(StrEnum):
    CREATED = "created"
    ASSIGNED = "assigned"
    UNASSIGNED = "unassigned"
    STARTED = "started"
    PAUSED = "paused"
    RESUMED = "resumed"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class WorkOrder(AssignableRecord, Versioned):
    """`version` counts edits only, so that a transition does not make a queued edit stale."""

    __tablename__ = "work_orders"
    __table_args__ = (
        Index("uq_work_orders_alarm", "alarm_id", unique=True, postgresql_where=IS_UNFINISHED),
        Index("uq_work_orders_plan", "plan_id", unique=True, postgresql_where=IS_UNFINISHED),
        Index(None, "project_id", "created_at"),
        Index(None, "project_id", "finished_at"),
        Index(None, "equipment_id", "finished_at"),
        Index(None, "assignee_id", "finished_at"),
        Index(None, "created_at"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001), unique=True)
    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id", ondelete="CASCADE"))
    title: Mapped[str]
    description: Mapped[str]
    priority: Mapped[WorkOrderPriority]
    due_at: Mapped[datetime | None]
    photos: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # None for an order that a maintenance plan raised.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))

    source: Mapped[WorkOrderSource]
    alarm_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("alarms.id", ondelete="CASCADE"), index=True
    )
    plan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("maintenance_plans.id", ondelete="CASCADE"), index=True
    )
    round_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("inspection_rounds.id", ondelete="CASCADE"), index=True
    )
    # The `CheckItem` of the round that the order was raised from, and the answer to it.
    item: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    answer: Mapped[bool | float | str | None] = mapped_column(JSONB(none_as_null=True))

    # These follow from the timeline, and only `lifecycle` writes them.
    state: Mapped[WorkOrderState]
    last_event_at: Mapped[datetime]
    worked_sec: Mapped[int]
    finished_at: Mapped[datetime | None] = mapped_column(index=True)
    done_at: Mapped[datetime | None]
    completed_by: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    completion_note: Mapped[str | None]

    equipment: Mapped[Equipment] = relationship(lazy="raise", innerjoin=True)
    completer: Mapped[Staff | None] = relationship(lazy="raise", foreign_keys=completed_by)
    alarm: Mapped[Alarm | None] = relationship(lazy="raise")
    round: Mapped[InspectionRound | None] = relationship(lazy="raise")
    timeline: Mapped[list["WorkOrderEvent"]] = relationship(
        lazy="raise", order_by="WorkOrderEvent.id.desc()", passive_deletes=True
    )

    @property
    def number(self) -> str:
        return f"{NUMBER_PREFIX}{self.sequence_number}"

    @property
    def item_id(self) -> str | None:
        return self.item["id"] if self.item else None

    @property
    def running_since(self) -> datetime | None:
        return self.last_event_at if self.state is WorkOrderState.IN_PROGRESS else None


class WorkOrderEvent(Base):
    """An entry of a work order's timeline."""

    __tablename__ = "work_order_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    work_order_id: Mapped[UUID] = mapped_column(
        ForeignKey("work_orders.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[WorkOrderEventKind]
    occurred_at: Mapped[datetime]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    note: Mapped[str | None]

    actor: Mapped[Staff | None] = relationship(lazy="raise", foreign_keys=actor_id)
    assignee: Mapped[Staff | None] = relationship(lazy="raise", foreign_keys=assignee_id)

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AliasPath, Field, model_validator

from plantroom.alarms.models import AlarmState
from plantroom.alarms.transitions import AlarmCode, Severity
from plantroom.assignments.device_time import DeviceAction
from plantroom.assignments.schemas import AssignableQuery, AssignableRead, Assignment
from plantroom.equipment.schemas import EquipmentReference
from plantroom.inspections.schemas import (
    Answer,
    AnswerInput,
    CheckItem,
    ItemId,
    RoundDetail,
    RoundReference,
    WorkOrderReference,
)
from plantroom.schemas import OMITTED, LongText, Note, Schema, ShortText, Timestamp, constrain_text
from plantroom.staff.models import Role
from plantroom.staff.schemas import StaffReference
from plantroom.versioning import VersionedUpdate
from plantroom.work_orders.models import (
    WorkOrderEventKind,
    WorkOrderPriority,
    WorkOrderSource,
    WorkOrderState,
)

MAX_PHOTO_COUNT = 100

# Long enough for a title made of an equipment name and a point name or an item label.
Title = Annotated[str, constrain_text(min_length=1, max_length=300)]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT, description="Image ids.")]


class WorkOrderCreate(DeviceAction):
    id: UUID | None = Field(default=None, description="Lets an offline client refer to the order.")
    equipment_id: UUID
    title: Title
    description: LongText = ""
    priority: WorkOrderPriority = WorkOrderPriority.NORMAL
    due_at: Timestamp | None = None
    assignee_id: UUID | None = Field(default=None, description="A technician's own id, or null.")
    photos: PhotoIds = Field(default_factory=list)
    alarm_id: UUID | None = None
    round_id: UUID | None = Field(
        default=None,
        description="A submitted round supplies the answer and the stop's photos. Before its "
        "submission, send them as `answer` and `photos`.",
    )
    item_id: ItemId | None = Field(default=None, description="Omit it for an unreachable stop.")
    answer: AnswerInput | None = Field(
        default=None, description="The answer to `itemId`, or why the stop was unreachable."
    )

    @model_validator(mode="after")
    def validate_source(self) -> Self:
        if self.alarm_id and self.round_id:
            raise ValueError("alarmId and roundId are mutually exclusive")
        if not self.round_id and (self.item_id or self.answer is not None):
            raise ValueError("itemId and answer require roundId")
        return self


class WorkOrderUpdate(VersionedUpdate):
    title: Title = OMITTED
    description: LongText = OMITTED
    priority: WorkOrderPriority = OMITTED
    due_at: Timestamp | None = OMITTED


class WorkOrderAssignment(Assignment, DeviceAction):
    pass


class WorkOrderPause(DeviceAction):
    reason: Note


class WorkOrderCompletion(DeviceAction):
    note: Note
    photos: PhotoIds = Field(default_factory=list, description="Added to the order's photos.")
    resolve_alarm: bool = Field(
        default=False, description="Also resolve the order's alarm, if unresolved, with `note`."
    )


class WorkOrderCancellation(DeviceAction):
    reason: LongText = ""


class WorkOrderPhotos(Schema):
    photos: PhotoIds


class AlarmReference(Schema):
    """Load the model with its point."""

    id: UUID
    state: AlarmState
    severity: Severity
    code: AlarmCode
    point_name: str | None = Field(default=None, validation_alias=AliasPath("point", "name"))
    recovered_at: datetime | None


class WorkOrderRead(WorkOrderReference, AssignableRead):
    version: int
    equipment: EquipmentReference
    description: str
    priority: WorkOrderPriority
    due_at: datetime | None
    photos: list[UUID]
    created_by: UUID | None
    source: WorkOrderSource
    alarm_id: UUID | None
    round_id: UUID | None
    plan_id: UUID | None
    worked_sec: int = Field(description="Excludes the interval that started at `runningSince`.")
    running_since: datetime | None
    finished_at: datetime | None = Field(description="When it was completed or cancelled.")
    done_at: datetime | None
    completer: StaffReference | None
    completion_note: str | None


class WorkOrderEventRead(Schema):
    id: int
    kind: WorkOrderEventKind
    occurred_at: datetime
    actor: StaffReference | None = Field(description="Null for an action of the system.")
    assignee: StaffReference | None = Field(description="Set for the kind `assigned`.")
    note: str | None = Field(description="The completion note, or the reason.")


class WorkOrderDetail(WorkOrderRead):
    alarm: AlarmReference | None
    round: RoundReference | None
    item: CheckItem | None
    answer: Answer | None
    timeline: list[WorkOrderEventRead] = Field(description="Newest first.")


class WorkOrderQuery(AssignableQuery):
    state: WorkOrderState | Literal["unfinished", "finished"] | None = Field(
        default=None, description="Omit it for every order."
    )
    is_overdue: bool = False
    plan_id: UUID | None = None
    search: ShortText | None = Field(
        default=None, description="Matches title, number, equipment name and equipment code."
    )


class MyWork(Schema):
    work_orders: list[WorkOrderDetail]
    rounds: list[RoundDetail]
    claimable_work_orders: list[WorkOrderDetail]
    claimable_rounds: list[RoundDetail]
    is_truncated: bool = Field(description="`workOrders` or `rounds` omits some of the user's own.")


class WorkOrderCounts(Schema):
    open_count: int = Field(default=0, description="All unfinished orders.")
    in_progress_count: int = 0
    overdue_count: int = 0


class WorkOrderTotals(WorkOrderCounts):
    unassigned_count: int


class RoundTotals(Schema):
    today_count: int
    today_submitted_count: int
    overdue_count: int
    unassigned_count: int


class WorkSummary(Schema):
    work_orders: WorkOrderTotals
    rounds: RoundTotals


class StaffWorkload(StaffReference):
    role: Role
    work_orders: WorkOrderCounts = Field(default_factory=WorkOrderCounts)


class AssignmentCounts(Schema):
    work_order_count: int
    round_count: int
    template_count: int
    plan_count: int

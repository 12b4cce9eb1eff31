from collections.abc import Hashable, Sequence
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, Strict, StrictBool, model_validator
from pydantic_core import PydanticCustomError

from plantroom.assignments.device_time import DeviceAction, DeviceTime
from plantroom.assignments.schemas import AssignableQuery, AssignableRead
from plantroom.equipment.schemas import EquipmentReference, Limit, Unit
from plantroom.inspections.models import Frequency, RoundState
from plantroom.schemas import OMITTED, LongText, Name, Note, Schema
from plantroom.staff.schemas import StaffReference
from plantroom.versioning import VersionedUpdate
from plantroom.work_orders.models import WorkOrderState

MAX_ITEM_COUNT = 50
MAX_STOP_COUNT = 200
MAX_RESULT_PHOTO_COUNT = 20

ItemId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
AnswerInput = StrictBool | Annotated[Limit, Strict()] | LongText
Answer = bool | float | str


class CheckItemType(StrEnum):
    BOOL = "bool"
    NUMBER = "number"
    TEXT = "text"
    PHOTO = "photo"


class CheckItemInput(Schema):
    id: ItemId = Field(
        default_factory=lambda: str(uuid4()),
        description="Keep it when editing, so that rounds find the item's previous value.",
    )
    label: Name
    type: CheckItemType
    required: bool = True
    min: Limit | None = Field(default=None, description="A number below it is flagged.")
    max: Limit | None = Field(default=None, description="A number above it is flagged.")
    unit: Unit = ""
    expected_answer: bool | None = Field(
        default=None, description="The other answer to a yes/no item is flagged."
    )

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.min is not None and self.max is not None and self.min > self.max:
            raise PydanticCustomError("inverted_range", "min must not exceed max")
        return self


class CheckItem(CheckItemInput):
    id: str


def require_unique_ids(ids: Sequence[Hashable]) -> Sequence[Hashable]:
    if len(set(ids)) != len(ids):
        raise PydanticCustomError("repeated_id", "each id may occur only once")
    return ids


def require_unique_items(items: list[CheckItemInput]) -> list[CheckItemInput]:
    require_unique_ids([item.id for item in items])
    return items


CheckItems = Annotated[
    list[CheckItemInput],
    Field(min_length=1, max_length=MAX_ITEM_COUNT),
    AfterValidator(require_unique_items),
]
Route = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_STOP_COUNT), AfterValidator(require_unique_ids)
]


class TemplateCreate(Schema):
    project_id: UUID
    name: Name
    frequency: Frequency
    equipment_ids: Route
    items: CheckItems
    assignee_id: UUID | None = None


class TemplateUpdate(VersionedUpdate):
    name: Name = OMITTED
    frequency: Frequency = OMITTED
    equipment_ids: Route = OMITTED
    items: CheckItems = OMITTED
    assignee_id: UUID | None = OMITTED


class TemplateRead(AssignableRead):
    version: int
    name: str
    frequency: Frequency
    equipment_ids: list[UUID] = Field(description="Empty once all of its equipment is deleted.")
    items: list[CheckItem]
    next_round_date: date


class TemplateDetail(TemplateRead):
    equipment: list[EquipmentReference] = Field(default_factory=list, description="In route order.")


class RoundResultInput(Schema):
    equipment_id: UUID
    item_id: ItemId
    value: AnswerInput | None = Field(
        default=None,
        description="Null or blank is no answer. A number may be sent as it was typed. "
        "A photo item takes `photos`, or one image id here.",
    )
    photos: list[UUID] = Field(default_factory=list, max_length=MAX_RESULT_PHOTO_COUNT)


class UnreachableStop(Schema):
    equipment_id: UUID
    reason: Note


class StopScan(Schema):
    equipment_id: UUID
    scanned_at: DeviceTime


class RoundSubmission(DeviceAction):
    results: list[RoundResultInput] = Field(max_length=MAX_STOP_COUNT * MAX_ITEM_COUNT)
    unreachable_stops: list[UnreachableStop] = Field(
        default_factory=list, max_length=MAX_STOP_COUNT
    )
    scans: list[StopScan] = Field(default_factory=list, max_length=MAX_STOP_COUNT)


class RoundValue(Schema):
    equipment_id: UUID
    item_id: str
    value: Answer = Field(description="For a photo item, the id of its first image.")


class RoundResult(RoundValue):
    photos: list[UUID]
    photo_url: str | None = Field(description="The path of the first of `photos` on this server.")
    flagged: bool


class RoundReference(Schema):
    id: UUID
    name: str
    state: RoundState
    due_date: date


class RoundSummary(RoundReference, AssignableRead):
    template_id: UUID
    frequency: Frequency
    start_date: date
    stop_count: int
    withdrawn_at: datetime | None = Field(
        description="Its template was deleted. It is no longer due, but can still be submitted."
    )
    started_at: datetime | None
    submitted_at: datetime | None
    submitter: StaffReference | None
    is_late: bool = Field(description="It was performed after its due date.")
    flag_count: int = Field(description="Flagged results and unreachable stops.")
    stop_flag_count: int | None = Field(
        description="In a list filtered by `equipmentId`, the flags of that stop."
    )


class RoundRead(RoundSummary):
    results: list[RoundResult] = Field(default_factory=list)


class RoundStopRead(Schema):
    equipment_id: UUID
    equipment: EquipmentReference
    is_required: bool = Field(description="False once its equipment is deleted.")
    scanned_at: datetime | None
    unreachable_reason: str | None
    flag_count: int


class WorkOrderReference(Schema):
    id: UUID
    number: str
    title: str
    state: WorkOrderState
    equipment_id: UUID
    item_id: str | None = Field(description="The check item that it was raised from.")


class RoundDetail(RoundRead):
    items: list[CheckItem]
    stops: list[RoundStopRead] = Field(description="In route order.")
    previous_values: list[RoundValue] = Field(
        default_factory=list, description="From the template's previously submitted round."
    )
    work_orders: list[WorkOrderReference] = Field(default_factory=list)


class RoundQuery(AssignableQuery):
    state: RoundState | Literal["today", "unsubmitted"] | None = Field(
        default=None,
        description="`today`: rounds of the current period that are still due or were submitted "
        "today. `unsubmitted`: all that are due or overdue. Omit it for every round.",
    )
    template_id: UUID | None = None
    include_results: bool = Field(
        default=True, description="False leaves `results` empty, which keeps a page small."
    )

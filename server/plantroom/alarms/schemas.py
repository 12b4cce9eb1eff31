from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field, computed_field

from plantroom.alarms.messages import render_alarm_message
from plantroom.alarms.models import AlarmEventKind, AlarmState
from plantroom.alarms.transitions import AlarmCode, Severity
from plantroom.equipment.schemas import EquipmentReference
from plantroom.language import Language
from plantroom.pagination import Page, ProjectPageQuery
from plantroom.projects.schemas import Floor
from plantroom.schemas import Note, Schema
from plantroom.staff.schemas import StaffReference

MAX_SELECTION_SIZE = 20_000


class AlarmChange(Schema):
    """The data of the `alarm:new` and `alarm:update` events."""

    id: UUID
    project_id: UUID
    equipment_id: UUID
    point_id: UUID | None
    severity: Severity
    state: AlarmState
    value: float | None


class AlarmRead(AlarmChange):
    code: AlarmCode = Field(description="With `pointName`, the message in any language.")
    point_name: str | None = Field(default=None, validation_alias=AliasPath("point", "name"))
    unit: str = Field(default="", validation_alias=AliasPath("point", "unit"))
    limit: float | None
    equipment: EquipmentReference
    started_at: datetime
    last_breach_started_at: datetime
    occurrence_count: int
    recovered_at: datetime | None
    ack_by: UUID | None
    ack_at: datetime | None
    resolved_by: UUID | None
    resolved_at: datetime | None
    resolve_note: str | None
    work_order_id: UUID | None
    work_order_number: str | None
    is_planned: bool = Field(description="In a maintenance window: neither pushed nor escalated.")

    @computed_field
    def message(self) -> str:
        return render_alarm_message(self.code, point_name=self.point_name, language=Language.EN)


class AlarmSummary(Schema):
    id: UUID
    project_id: UUID
    severity: Severity
    state: AlarmState
    recovered_at: datetime | None


class AlarmGroup(Schema):
    """Unresolved alarms with a likely common cause."""

    id: UUID = Field(description="The id of the earliest alarm.")
    building_name: str
    alarms: list[AlarmSummary] = Field(description="All of them, on any page, earliest first.")
    span_sec: int = Field(description="From the earliest onset to the latest.")
    source_alarm_id: UUID
    source_equipment_name: str
    supplied_equipment_count: int
    supplied_equipment_names: list[str] = Field(description="The first few that it supplies.")

    @property
    def alarm_ids(self) -> list[UUID]:
        return [alarm.id for alarm in self.alarms]


class AlarmPage(Page[AlarmRead]):
    groups: list[AlarmGroup] = Field(
        default_factory=list, description="The groups that contain an item of this page."
    )


class AlarmEventRead(Schema):
    id: int
    kind: AlarmEventKind
    occurred_at: datetime
    actor: StaffReference | None
    recipients: list[StaffReference] = Field(description="Who was mailed, for kind `escalated`.")


class AlarmDetail(AlarmRead):
    group: AlarmGroup | None = None
    events: list[AlarmEventRead] = Field(default_factory=list, description="Newest first.")


class AlarmCounts(Schema):
    """Counts of unresolved alarms."""

    alarm: int = 0
    offline: int = 0
    warning: int = 0
    unacknowledged: int = 0
    total: int = 0


class AlarmQuery(ProjectPageQuery):
    state: AlarmState | None = Field(default=None, description="Omit it for all unresolved.")
    severity: Severity | None = None
    equipment_id: UUID | None = None
    building_id: UUID | None = None
    floor: Floor | None = None


class AlarmResolution(Schema):
    note: Note


class AlarmSelection(Schema):
    alarm_ids: set[UUID] = Field(min_length=1, max_length=MAX_SELECTION_SIZE)


class AlarmSelectionResolution(AlarmSelection, AlarmResolution):
    pass


class AlarmSelectionResult(Schema):
    changed_count: int = Field(description="Alarms that were already in the state are skipped.")

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from plantroom.equipment.models import EnergyType, EquipmentStatus, PointKind, SystemType
from plantroom.pagination import ProjectPageQuery
from plantroom.projects.schemas import Floor
from plantroom.schemas import OMITTED, Name, Schema, ShortText, constrain_text
from plantroom.staff.schemas import StaffReference
from plantroom.versioning import VersionedUpdate

MAX_VALUE_MAGNITUDE = 1e18

PlanFraction = Annotated[float, Field(ge=0, le=1)]
OfflineTimeoutSec = Annotated[int, Field(ge=1, le=31 * 86_400)]
Unit = Annotated[str, constrain_text(max_length=20)]
Multiplier = Annotated[float, Field(gt=0, le=1e9)]
Limit = Annotated[float, Field(ge=-MAX_VALUE_MAGNITUDE, le=MAX_VALUE_MAGNITUDE)]
DelaySec = Annotated[int, Field(ge=0, le=86_400)]
Hysteresis = Annotated[float, Field(ge=0, le=MAX_VALUE_MAGNITUDE)]


class Thresholds(Schema):
    warn_low: Limit | None = None
    warn_high: Limit | None = None
    alarm_low: Limit | None = None
    alarm_high: Limit | None = None
    delay_sec: DelaySec = 60
    hysteresis: Hysteresis = 0


class ThresholdChangeRead(Schema):
    id: UUID
    created_at: datetime
    actor: StaffReference | None = Field(description="Null for the `import-equipment` command.")
    old_thresholds: Thresholds
    new_thresholds: Thresholds


class ThresholdTargets(Schema):
    point_ids: list[UUID] = Field(
        min_length=1, max_length=1000, description="Points with the source's kind and unit."
    )


class AppliedThresholds(Schema):
    updated_count: int = Field(description="Excludes points that had these thresholds already.")


class PointCreate(Thresholds):
    equipment_id: UUID
    key: Name
    name: ShortText = Field(default="", description="Defaults to `key`.")
    unit: Unit = ""
    kind: PointKind
    energy_type: EnergyType | None = Field(default=None, description="Required for a meter.")
    multiplier: Multiplier = 1
    parent_point_id: UUID | None = None


class PointUpdate(VersionedUpdate):
    key: Name = OMITTED
    name: Name = OMITTED
    unit: Unit = OMITTED
    energy_type: EnergyType | None = OMITTED
    multiplier: Multiplier = OMITTED
    parent_point_id: UUID | None = OMITTED
    warn_low: Limit | None = OMITTED
    warn_high: Limit | None = OMITTED
    alarm_low: Limit | None = OMITTED
    alarm_high: Limit | None = OMITTED
    delay_sec: DelaySec = OMITTED
    hysteresis: Hysteresis = OMITTED


class PointRead(PointCreate):
    id: UUID
    project_id: UUID
    version: int
    last_value: float | None
    last_at: datetime | None


class PointQuery(ProjectPageQuery):
    equipment_id: UUID | None = None
    key: Name | None = None
    kind: PointKind | None = None


class EquipmentCreate(Schema):
    building_id: UUID
    code: Name
    name: Name
    system_type: SystemType
    floor: Floor = Field(description="Negative below ground. The building grows to include it.")
    room: ShortText = ""
    plan_x: PlanFraction | None = None
    plan_y: PlanFraction | None = None
    upstream_equipment_id: UUID | None = None
    is_monitored: bool = True
    offline_timeout_sec: OfflineTimeoutSec = 600


class EquipmentUpdate(VersionedUpdate):
    building_id: UUID = OMITTED
    code: Name = OMITTED
    name: Name = OMITTED
    system_type: SystemType = OMITTED
    floor: Floor = OMITTED
    room: ShortText = OMITTED
    plan_x: PlanFraction | None = OMITTED
    plan_y: PlanFraction | None = OMITTED
    upstream_equipment_id: UUID | None = OMITTED
    is_monitored: bool = OMITTED
    offline_timeout_sec: OfflineTimeoutSec = OMITTED


class EquipmentDuplicate(Schema):
    code: Name
    name: Name


class EquipmentReference(Schema):
    """Equipment as other records show it. Load the model with its building."""

    id: UUID
    code: str
    name: str
    system_type: SystemType
    building_id: UUID
    building_name: str = Field(validation_alias=AliasPath("building", "name"))
    floor: int
    room: str
    plan_x: float | None
    plan_y: float | None
    deleted_at: datetime | None


class EquipmentRead(EquipmentReference):
    project_id: UUID
    version: int
    upstream_equipment_id: UUID | None
    is_monitored: bool
    offline_timeout_sec: int
    status: EquipmentStatus
    last_seen_at: datetime | None


class EquipmentDetail(EquipmentRead):
    upstream_equipment: EquipmentReference | None
    points: list[PointRead] = Field(default_factory=list)


class PointDetail(PointRead):
    equipment: EquipmentReference


class EquipmentQuery(ProjectPageQuery):
    building_id: UUID | None = None
    code: Name | None = Field(default=None, description="Matches the whole code, in its case.")
    system_type: SystemType | None = None
    floor: Floor | None = None
    status: EquipmentStatus | None = None
    search: ShortText | None = Field(default=None, description="Matches name, code and room.")

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import AliasPath, Field

from plantroom.equipment.schemas import EquipmentReference
from plantroom.pagination import ProjectPageQuery
from plantroom.schemas import LongText, Schema, Timestamp
from plantroom.staff.schemas import StaffReference

MAX_DURATION_DAYS = 90


class MaintenanceWindowCreate(Schema):
    """A window that starts now. Give either `equipmentId` or `buildingId`."""

    id: UUID = Field(default_factory=uuid4)
    equipment_id: UUID | None = None
    building_id: UUID | None = None
    ends_at: Timestamp = Field(description=f"Within the next {MAX_DURATION_DAYS} days.")
    note: LongText = ""


class MaintenanceWindowChange(Schema):
    """The data of the `maintenanceWindow:update` event."""

    id: UUID
    project_id: UUID
    equipment_id: UUID | None
    building_id: UUID | None


class MaintenanceWindowRead(MaintenanceWindowChange):
    equipment: EquipmentReference | None
    building_name: str | None = Field(default=None, validation_alias=AliasPath("building", "name"))
    note: str
    creator: StaffReference
    created_at: datetime
    ends_at: datetime = Field(description="The planned end.")
    ended_at: datetime | None = Field(description="The actual end; null while it is current.")


class MaintenanceWindowQuery(ProjectPageQuery):
    equipment_id: UUID | None = Field(
        default=None, description="Its own windows and those of its building."
    )
    building_id: UUID | None = Field(
        default=None, description="Its own windows and those of its equipment."
    )
    is_current: bool | None = Field(default=None, description="Omit it for current and ended.")

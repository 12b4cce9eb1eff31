from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, AliasPath, Field

from plantroom.projects.models import DEFAULT_ESCALATION_TIMEOUT_SEC
from plantroom.schemas import OMITTED, Name, Schema
from plantroom.versioning import VersionedUpdate

MAX_FLOOR_COUNT = 200
MAX_BASEMENT_FLOOR_COUNT = 20
# The excluded names are files of the system's zone database that clients cannot resolve.
TIME_ZONES = frozenset(available_timezones() - {"localtime", "Factory"})


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError(f"{time_zone!r} is not an IANA time zone")
    return time_zone


Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
FloorArea = Annotated[float, Field(ge=1, le=1e9, description="Square metres.")]
TimeZone = Annotated[Name, AfterValidator(validate_time_zone)]
EscalationTimeout = Annotated[
    int, Field(ge=60, le=86_400, description="Seconds until an unacknowledged alarm is mailed.")
]
FloorCount = Annotated[int, Field(ge=1, le=MAX_FLOOR_COUNT)]
BasementFloorCount = Annotated[int, Field(ge=0, le=MAX_BASEMENT_FLOOR_COUNT)]
Floor = Annotated[int, Field(ge=-MAX_BASEMENT_FLOOR_COUNT, le=MAX_FLOOR_COUNT)]


class ProjectCreate(Schema):
    name: Name
    city: Name
    lat: Latitude
    lng: Longitude
    floor_area: FloorArea
    time_zone: TimeZone = "Asia/Shanghai"
    escalation_timeout_sec: EscalationTimeout = DEFAULT_ESCALATION_TIMEOUT_SEC


class ProjectUpdate(VersionedUpdate):
    name: Name = OMITTED
    city: Name = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED
    floor_area: FloorArea = OMITTED
    time_zone: TimeZone = OMITTED
    escalation_timeout_sec: EscalationTimeout = OMITTED


class ProjectRead(ProjectCreate):
    id: UUID
    version: int
    created_at: datetime


class FloorPlanUpdate(Schema):
    image_id: UUID = Field(description="An image of the building's project, from `POST /images`.")


class FloorPlanRead(Schema):
    image_id: UUID
    width: int = Field(validation_alias=AliasPath("image", "width"))
    height: int = Field(validation_alias=AliasPath("image", "height"))


class BuildingCreate(Schema):
    project_id: UUID
    name: Name
    floors: FloorCount
    basement_floor_count: BasementFloorCount = 0


class BuildingUpdate(VersionedUpdate):
    name: Name = OMITTED
    floors: FloorCount = OMITTED
    basement_floor_count: BasementFloorCount = OMITTED


class BuildingRead(BuildingCreate):
    id: UUID
    version: int
    floor_plans: dict[int, FloorPlanRead] = Field(description="Keyed by floor.")

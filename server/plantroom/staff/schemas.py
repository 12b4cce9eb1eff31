from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, Field

from plantroom.auth.schemas import Email
from plantroom.language import Language
from plantroom.pagination import PageQuery
from plantroom.schemas import OMITTED, Name, Schema, ShortText
from plantroom.staff.models import Role
from plantroom.versioning import VersionedUpdate

ProjectIds = Annotated[set[UUID], Field(max_length=1000)]


class StaffCreate(Schema):
    email: Email
    name: Name
    role: Role
    project_ids: ProjectIds = Field(default_factory=set)
    language: Language = Field(default=Language.EN, description="The language of their mail.")


class StaffUpdate(VersionedUpdate):
    email: Email = OMITTED
    name: Name = OMITTED
    role: Role = OMITTED
    project_ids: ProjectIds = OMITTED
    language: Language = OMITTED
    active: bool = OMITTED


class StaffQuery(PageQuery):
    search: ShortText | None = None


class ProfileUpdate(Schema):
    language: Language = OMITTED
    is_alarm_push_enabled: bool = OMITTED
    is_offline_push_enabled: bool = OMITTED


class StaffReference(Schema):
    """A person as other records show them."""

    user_id: UUID
    name: str


class StaffRead(StaffReference):
    email: str = Field(validation_alias=AliasPath("user", "email"))
    language: Language = Field(validation_alias=AliasPath("user", "language"))
    last_signed_in_at: datetime | None = Field(
        validation_alias=AliasPath("user", "last_signed_in_at")
    )
    role: Role
    project_ids: list[UUID]
    active: bool
    push_tokens: list[str]
    is_alarm_push_enabled: bool
    is_offline_push_enabled: bool
    version: int

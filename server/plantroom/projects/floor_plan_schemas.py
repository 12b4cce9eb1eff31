from uuid import UUID

from pydantic import AliasPath, Field

from plantroom.schemas import Schema


class FloorPlanUpdate(Schema):
    image_id: UUID = Field(description="An image of the building's project, from `POST /images`.")


class FloorPlanRead(Schema):
    image_id: UUID
    width: int = Field(validation_alias=AliasPath("image", "width"))
    height: int = Field(validation_alias=AliasPath("image", "height"))

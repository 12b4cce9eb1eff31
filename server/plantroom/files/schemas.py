from enum import StrEnum
from uuid import UUID

from plantroom.schemas import Schema


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class ImageRead(Schema):
    id: UUID
    width: int
    height: int

from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import ProjectRecord


class Image(ProjectRecord):
    """An uploaded image. Its files are in the upload directory; see `storage`."""

    __tablename__ = "images"
    __table_args__ = (Index(None, "project_id"),)

    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("staff.user_id"))
    width: Mapped[int]
    height: Mapped[int]

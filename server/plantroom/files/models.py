from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import Base, ProjectRecord


class Image(ProjectRecord):
    """An uploaded image. Its files are in the upload directory; see `storage`."""

    __tablename__ = "images"
    __table_args__ = (Index(None, "project_id"),)

    uploaded_by: Mapped[UUID] = mapped_column(ForeignKey("staff.user_id"))
    width: Mapped[int]
    height: Mapped[int]


class PendingFileRemoval(Base):
    """A deleted project whose files are still on disk. The row commits with the deletion.

    Only such a row causes a removal. Inferring it from a missing project would erase every upload
    when the server is started against the wrong database.
    """

    __tablename__ = "pending_file_removals"

    project_id: Mapped[UUID] = mapped_column(primary_key=True)

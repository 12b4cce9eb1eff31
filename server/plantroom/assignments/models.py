from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from plantroom.database import ProjectRecord
from plantroom.projects.models import Project
from plantroom.staff.models import Staff


class AssignableRecord(ProjectRecord):
    """A round or a work order, or the template or plan that gives one its first assignee."""

    __abstract__ = True

    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))

    @declared_attr
    @classmethod
    def assignee(cls) -> Mapped[Staff | None]:
        return relationship(lazy="raise", foreign_keys=lambda: [cls.assignee_id])

    @declared_attr
    @classmethod
    def project(cls) -> Mapped[Project]:
        return relationship(lazy="raise", innerjoin=True)

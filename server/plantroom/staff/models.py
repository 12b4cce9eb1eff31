from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.auth.models import User
from plantroom.database import Base
from plantroom.notifications.models import PushToken
from plantroom.versioning import Versioned


class Role(StrEnum):
    ADMIN = "admin"
    MANAGER = "manager"
    TECHNICIAN = "technician"


class StaffProject(Base):
    __tablename__ = "staff_projects"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("staff.user_id", ondelete="CASCADE"), primary_key=True
    )
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Staff(Base, Versioned):
    __tablename__ = "staff"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    is_alarm_push_enabled: Mapped[bool] = mapped_column(server_default=true())
    is_offline_push_enabled: Mapped[bool] = mapped_column(server_default=true())

    user: Mapped[User] = relationship(lazy="raise")
    memberships: Mapped[list[StaffProject]] = relationship(
        lazy="raise", cascade="all, delete-orphan"
    )
    push_registrations: Mapped[list[PushToken]] = relationship(
        lazy="raise", viewonly=True, order_by=PushToken.token
    )

    @property
    def project_ids(self) -> list[UUID]:
        return [membership.project_id for membership in self.memberships]

    @property
    def push_tokens(self) -> list[str]:
        return [registration.token for registration in self.push_registrations]

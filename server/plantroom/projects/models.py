from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from plantroom.database import IS_UNDELETED, Base, ProjectRecord, Record, SoftDeleted
from plantroom.files.models import Image
from plantroom.versioning import Versioned

DEFAULT_ESCALATION_TIMEOUT_SEC = 900


class Project(Record, Versioned):
    __tablename__ = "projects"

    name: Mapped[str]
    city: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    floor_area: Mapped[float]
    time_zone: Mapped[str]
    escalation_timeout_sec: Mapped[int] = mapped_column(
        server_default=str(DEFAULT_ESCALATION_TIMEOUT_SEC)
    )

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class FloorPlan(Base):
    __tablename__ = "floor_plans"

    building_id: Mapped[UUID] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), primary_key=True
    )
    floor: Mapped[int] = mapped_column(primary_key=True)
    image_id: Mapped[UUID] = mapped_column(ForeignKey("images.id", ondelete="CASCADE"), index=True)

    image: Mapped[Image] = relationship(lazy="raise", innerjoin=True)


class Building(ProjectRecord, Versioned, SoftDeleted):
    __tablename__ = "buildings"
    __table_args__ = (
        Index(None, "project_id"),
        Index(
            "uq_buildings_name", "project_id", "name", unique=True, postgresql_where=IS_UNDELETED
        ),
    )

    name: Mapped[str]
    floors: Mapped[int]
    basement_floor_count: Mapped[int]

    floor_plans: Mapped[dict[int, FloorPlan]] = relationship(
        lazy="raise", collection_class=attribute_keyed_dict("floor"), viewonly=True
    )

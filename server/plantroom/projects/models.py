from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, attribute_keyed_dict, mapped_column, relationship

from plantroom.database import ProjectRecord, Record, SoftDeleted
from plantroom.projects.floor_plan_models import FloorPlan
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


class Building(ProjectRecord, Versioned, SoftDeleted):
    __tablename__ = "buildings"
    __table_args__ = (
        Index(None, "project_id"),
        Index(
            "uq_buildings_name",
            "project_id",
            "name",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    name: Mapped[str]
    floors: Mapped[int]
    basement_floor_count: Mapped[int]

    floor_plans: Mapped[dict[int, FloorPlan]] = relationship(
        lazy="raise", collection_class=attribute_keyed_dict("floor"), viewonly=True
    )

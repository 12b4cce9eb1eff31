from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.database import ProjectRecord, Record, SoftDeleted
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
    __table_args__ = (Index(None, "project_id"),)

    name: Mapped[str]
    floors: Mapped[int]
    basement_floor_count: Mapped[int]

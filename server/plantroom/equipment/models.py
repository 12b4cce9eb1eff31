from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from plantroom.clock import get_current_time
from plantroom.database import IS_UNDELETED, ProjectRecord, Record, SoftDeleted
from plantroom.projects.models import Building
from plantroom.staff.models import Staff
from plantroom.versioning import Versioned


class SystemType(StrEnum):
    HVAC = "hvac"
    POWER = "power"
    WATER = "water"
    LIFT = "lift"
    FIRE = "fire"
    LIGHTING = "lighting"
    SECURITY = "security"
    OTHER = "other"


class EquipmentStatus(StrEnum):
    """Declared in list order, most severe first."""

    ALARM = "alarm"
    OFFLINE = "offline"
    WARNING = "warning"
    NORMAL = "normal"


class PointKind(StrEnum):
    ANALOG = "analog"
    BINARY = "binary"
    METER = "meter"


class EnergyType(StrEnum):
    ELECTRICITY = "electricity"
    WATER = "water"
    GAS = "gas"


class Equipment(ProjectRecord, Versioned, SoftDeleted):
    """The lock on this row also guards the equipment's points, breach timers and alarms."""

    __tablename__ = "equipment"
    __table_args__ = (
        Index(
            "uq_equipment_code", "project_id", "code", unique=True, postgresql_where=IS_UNDELETED
        ),
        Index(None, "project_id", "status", "code", "id"),
        Index(None, "status", "code", "id"),
    )

    building_id: Mapped[UUID] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), index=True
    )
    code: Mapped[str]
    name: Mapped[str]
    system_type: Mapped[SystemType]
    floor: Mapped[int]
    room: Mapped[str]
    plan_x: Mapped[float | None]
    plan_y: Mapped[float | None]
    upstream_equipment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("equipment.id", ondelete="SET NULL"), index=True
    )
    is_monitored: Mapped[bool]
    offline_timeout_sec: Mapped[int]
    # Incremented when the points or the timeout change, to invalidate each process's ingest cache.
    points_version: Mapped[int] = mapped_column(default=1)

    status: Mapped[EquipmentStatus]
    # Not indexed, so that ingest updates it without touching an index (a HOT update).
    last_seen_at: Mapped[datetime | None]
    # Recent readings from this time on are not rolled up. Not indexed, for the same reason.
    rollup_pending_from: Mapped[datetime | None]
    # Silence before this time does not count towards an offline alarm.
    offline_timer_reset_at: Mapped[datetime] = mapped_column(default=get_current_time)

    building: Mapped[Building] = relationship(lazy="raise", innerjoin=True)
    upstream_equipment: Mapped["Equipment | None"] = relationship(
        lazy="raise", remote_side="Equipment.id", viewonly=True
    )


class Point(ProjectRecord, Versioned, SoftDeleted):
    __tablename__ = "points"
    __table_args__ = (
        Index("uq_points_key", "equipment_id", "key", unique=True, postgresql_where=IS_UNDELETED),
        Index(None, "project_id", "kind"),
        Index(None, "key", "series_id"),
    )

    # The key of the point's readings: half the size of `id`, and in creation order.
    series_id: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    equipment_id: Mapped[UUID] = mapped_column(
        ForeignKey("equipment.id", ondelete="CASCADE"), index=True
    )
    key: Mapped[str]
    name: Mapped[str]
    unit: Mapped[str]
    kind: Mapped[PointKind]

    energy_type: Mapped[EnergyType | None]
    multiplier: Mapped[float]
    parent_point_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("points.id", ondelete="SET NULL"), index=True
    )

    warn_low: Mapped[float | None]
    warn_high: Mapped[float | None]
    alarm_low: Mapped[float | None]
    alarm_high: Mapped[float | None]
    delay_sec: Mapped[int]
    hysteresis: Mapped[float]

    equipment: Mapped[Equipment] = relationship(lazy="raise", innerjoin=True)
    # Loaded by `latest_readings.add_latest_reading`; None otherwise.
    last_value: Mapped[float | None] = query_expression()
    last_at: Mapped[datetime | None] = query_expression()


class ThresholdChange(Record):
    """One edit of a point's thresholds. Both JSON columns hold the fields of `Thresholds`."""

    __tablename__ = "threshold_changes"
    __table_args__ = (UniqueConstraint("point_id", "point_version"),)

    point_id: Mapped[UUID] = mapped_column(ForeignKey("points.id", ondelete="CASCADE"))
    # The version that the edit produced, which orders a point's changes.
    point_version: Mapped[int]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    old_thresholds: Mapped[dict[str, float | None]] = mapped_column(JSONB)
    new_thresholds: Mapped[dict[str, float | None]] = mapped_column(JSONB)

    actor: Mapped[Staff | None] = relationship(lazy="raise")

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, desc, false, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plantroom.alarms.transitions import AlarmCode, AlarmSource, Severity
from plantroom.database import Base, ProjectRecord, Record
from plantroom.equipment.models import Equipment, Point
from plantroom.projects.models import Building, Project
from plantroom.staff.models import Staff

IS_UNRESOLVED = text("resolved_at IS NULL")


class AlarmState(StrEnum):
    ACTIVE = "active"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class AlarmEventKind(StrEnum):
    RAISED = "raised"
    SEVERITY_RAISED = "severity_raised"
    RECOVERED = "recovered"
    REPEATED = "repeated"
    ESCALATED = "escalated"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class EscalationLevel(StrEnum):
    MANAGERS = "managers"
    ADMINS = "admins"


class Alarm(ProjectRecord):
    __tablename__ = "alarms"
    __table_args__ = (
        Index("uq_alarms_point", "point_id", unique=True, postgresql_where=IS_UNRESOLVED),
        Index(
            "uq_alarms_offline",
            "equipment_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL AND point_id IS NULL"),
        ),
        Index(
            "ix_alarms_unresolved",
            "project_id",
            "severity",
            desc("last_breach_started_at"),
            postgresql_where=IS_UNRESOLVED,
        ),
        Index(
            "ix_alarms_unresolved_all_projects",
            "severity",
            desc("last_breach_started_at"),
            postgresql_where=IS_UNRESOLVED,
        ),
        Index(None, "project_id", "resolved_at"),
        Index(None, "equipment_id", "resolved_at"),
    )

    equipment_id: Mapped[UUID] = mapped_column(ForeignKey("equipment.id", ondelete="CASCADE"))
    point_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("points.id", ondelete="CASCADE"), index=True
    )
    # The peak severity. The code, limit and value are those of the latest breach.
    severity: Mapped[Severity]
    code: Mapped[AlarmCode]
    limit: Mapped[float | None]
    value: Mapped[float | None]
    state: Mapped[AlarmState]

    started_at: Mapped[datetime]
    last_breach_started_at: Mapped[datetime]
    occurrence_count: Mapped[int]
    recovered_at: Mapped[datetime | None]
    ack_by: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    ack_at: Mapped[datetime | None]
    # None for an alarm that the system resolved, because its point or equipment was deleted.
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)
    resolve_note: Mapped[str | None]
    # The latest work order raised for this alarm. The work order service sets both.
    work_order_id: Mapped[UUID | None]
    work_order_number: Mapped[str | None]

    # Whether a maintenance window covers the latest breach, or did when that breach ended.
    is_planned: Mapped[bool] = mapped_column(default=False, server_default=false())
    # The server time at which the latest breach reached severity alarm or offline, or outlasted
    # its maintenance window. None while that breach is only a warning.
    alerted_at: Mapped[datetime | None]
    # Who was last mailed about the latest breach, and when.
    escalation_level: Mapped[EscalationLevel | None]
    escalated_at: Mapped[datetime | None]

    project: Mapped[Project] = relationship(lazy="raise", innerjoin=True, viewonly=True)
    equipment: Mapped[Equipment] = relationship(lazy="raise", innerjoin=True)
    point: Mapped[Point | None] = relationship(lazy="raise")
    timeline: Mapped[list["AlarmEvent"]] = relationship(lazy="raise", passive_deletes=True)

    @property
    def source(self) -> AlarmSource:
        return AlarmSource(self.project_id, self.equipment_id, self.point_id)


IS_FAULTY = Alarm.resolved_at.is_(None) & Alarm.recovered_at.is_(None)
NEEDS_ATTENTION = IS_FAULTY & (Alarm.state == AlarmState.ACTIVE) & Alarm.alerted_at.is_not(None)


class AlarmEvent(Base):
    """An entry of an alarm's timeline."""

    __tablename__ = "alarm_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("alarms.id", ondelete="CASCADE"), index=True)
    kind: Mapped[AlarmEventKind]
    occurred_at: Mapped[datetime]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    # The `user_id` and `name` of each person whom an escalation was mailed to.
    recipients: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")

    actor: Mapped[Staff | None] = relationship(lazy="raise")


class AlarmPush(Record):
    """A push, written in its alarm's transaction. A sent row is kept while it throttles repeats."""

    __tablename__ = "push_outbox"

    alarm_id: Mapped[UUID] = mapped_column(ForeignKey("alarms.id", ondelete="CASCADE"), index=True)
    is_repeat: Mapped[bool]
    sent_at: Mapped[datetime | None] = mapped_column(index=True)

    # Makes a flush insert a new alarm before its push.
    alarm: Mapped[Alarm] = relationship(lazy="raise")


class MaintenanceWindow(ProjectRecord):
    """Planned work on either one equipment or one building, from `created_at` on."""

    __tablename__ = "maintenance_windows"
    __table_args__ = (
        Index(None, "project_id", "created_at"),
        Index(None, "created_at"),
        Index(None, "ends_at", postgresql_where=text("ended_at IS NULL")),
    )

    equipment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("equipment.id", ondelete="CASCADE"), index=True
    )
    building_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("buildings.id", ondelete="CASCADE"), index=True
    )
    note: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("staff.user_id"))
    ends_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]

    equipment: Mapped[Equipment | None] = relationship(lazy="raise")
    building: Mapped[Building | None] = relationship(lazy="raise")
    creator: Mapped[Staff] = relationship(lazy="raise", innerjoin=True)


class PointBreach(Base):
    """The delay timers of a point. A point that is inside both of its bands has no row."""

    __tablename__ = "point_breaches"

    point_id: Mapped[UUID] = mapped_column(
        ForeignKey("points.id", ondelete="CASCADE"), primary_key=True
    )
    equipment_id: Mapped[UUID] = mapped_column(index=True)

    warning_started_at: Mapped[datetime | None]
    warning_due_at: Mapped[datetime | None]
    warning_has_expired: Mapped[bool]
    alarm_started_at: Mapped[datetime | None]
    alarm_due_at: Mapped[datetime | None]
    alarm_has_expired: Mapped[bool]
    # Set when the alarm is resolved during the breach. A new alarm follows one delay later.
    next_alarm_at: Mapped[datetime | None]


class ServerHeartbeat(Base):
    """One row, which shows whether any server process has been running."""

    __tablename__ = "server_heartbeat"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    recorded_at: Mapped[datetime]
    resumed_at: Mapped[datetime | None]

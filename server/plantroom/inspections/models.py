from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from plantroom.assignments.models import AssignableRecord
from plantroom.database import Base, SoftDeleted
from plantroom.equipment.models import Equipment
from plantroom.staff.models import Staff
from plantroom.versioning import Versioned

IS_PENDING = text("submitted_at IS NULL AND withdrawn_at IS NULL")


class Frequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"


class RoundState(StrEnum):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    SUBMITTED = "submitted"
    OVERDUE = "overdue"


class InspectionTemplate(AssignableRecord, Versioned, SoftDeleted):
    __tablename__ = "inspection_templates"
    __table_args__ = (Index(None, "project_id", "name", "id"), Index(None, "assignee_id"))

    name: Mapped[str]
    frequency: Mapped[Frequency]
    # A list of `schemas.CheckItem`.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    equipment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # The first local date that no generated round covers.
    next_round_date: Mapped[date]


class InspectionRound(AssignableRecord):
    """One period of a template. The name, items and stops are copies made at generation."""

    __tablename__ = "inspection_rounds"
    __table_args__ = (
        UniqueConstraint("template_id", "start_date", "frequency"),
        Index(None, "template_id", "submitted_at"),
        Index(None, "project_id", "due_date"),
        Index(None, "project_id", "submitted_at"),
        Index(None, "assignee_id", "submitted_at"),
        Index("ix_inspection_rounds_pending", "project_id", "state", postgresql_where=IS_PENDING),
    )

    template_id: Mapped[UUID] = mapped_column(
        ForeignKey("inspection_templates.id", ondelete="CASCADE")
    )
    name: Mapped[str]
    frequency: Mapped[Frequency]
    start_date: Mapped[date]
    due_date: Mapped[date] = mapped_column(index=True)
    # A list of `schemas.CheckItem`.
    items: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    stop_count: Mapped[int]

    state: Mapped[RoundState]
    has_assignee_changed: Mapped[bool] = mapped_column(default=False)
    # Set when the template is deleted before the round is started. The round is then no longer
    # due, but still takes a submission from a device that was offline.
    withdrawn_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    # When the round was performed, which can be long before the server received it.
    submitted_at: Mapped[datetime | None] = mapped_column(index=True)
    # The project's local date at `submitted_at`.
    submitted_date: Mapped[date | None]
    submitted_by: Mapped[UUID | None] = mapped_column(ForeignKey("staff.user_id"))
    # A list of `schemas.RoundResult`.
    results: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    flag_count: Mapped[int] = mapped_column(default=0)

    template: Mapped[InspectionTemplate] = relationship(lazy="raise")
    submitter: Mapped[Staff | None] = relationship(lazy="raise", foreign_keys=submitted_by)
    stops: Mapped[list["RoundStop"]] = relationship(
        lazy="raise", order_by="RoundStop.position", passive_deletes=True
    )
    # Loaded by the queries of `round_queries` that need them; None otherwise.
    previous_results: Mapped[list[dict[str, Any]] | None] = query_expression()
    stop_flag_count: Mapped[int | None] = query_expression()

    @property
    def is_late(self) -> bool:
        return self.submitted_date is not None and self.submitted_date > self.due_date


class RoundStop(Base):
    __tablename__ = "round_stops"

    round_id: Mapped[UUID] = mapped_column(
        ForeignKey("inspection_rounds.id", ondelete="CASCADE"), primary_key=True
    )
    equipment_id: Mapped[UUID] = mapped_column(
        ForeignKey("equipment.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]
    scanned_at: Mapped[datetime | None]
    unreachable_reason: Mapped[str | None]
    flag_count: Mapped[int] = mapped_column(default=0)

    equipment: Mapped[Equipment] = relationship(lazy="raise", innerjoin=True)

    @property
    def is_required(self) -> bool:
        return self.equipment.deleted_at is None

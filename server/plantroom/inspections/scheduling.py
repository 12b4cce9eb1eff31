"""Generates rounds when their period starts, and marks them overdue when it ends."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.assignments.service import lock_records
from plantroom.filters import match_any
from plantroom.inspections.models import InspectionRound, InspectionTemplate, RoundState, RoundStop
from plantroom.inspections.periods import Period, list_periods
from plantroom.inspections.round_actions import publish_round_change
from plantroom.inspections.round_queries import IS_PENDING_ROUND
from plantroom.local_time import get_local_day
from plantroom.projects.local_dates import build_today_column, lock_next_due_project
from plantroom.projects.models import Project


def build_round(template: InspectionTemplate, period: Period) -> InspectionRound:
    return InspectionRound(
        id=uuid4(),
        project_id=template.project_id,
        template_id=template.id,
        assignee_id=template.assignee_id,
        name=template.name,
        frequency=template.frequency,
        start_date=period.start_date,
        due_date=period.due_date,
        state=RoundState.SCHEDULED,
        items=template.items,
        stop_count=len(template.equipment_ids),
        stops=[
            RoundStop(equipment_id=equipment_id, position=position)
            for position, equipment_id in enumerate(template.equipment_ids)
        ],
    )


async def generate_rounds(
    session: AsyncSession, templates: Sequence[InspectionTemplate], *, today: date
) -> None:
    """Add the missing rounds of `templates` up to `today`. The caller holds their locks."""
    # A period already has a round if the template returns to a frequency that it had earlier.
    result = await session.execute(
        select(InspectionRound.template_id, InspectionRound.start_date)
        .join(InspectionRound.template)
        .where(
            match_any(InspectionTemplate.id, [template.id for template in templates]),
            InspectionRound.frequency == InspectionTemplate.frequency,
            InspectionRound.due_date >= InspectionTemplate.next_round_date,
        )
    )
    existing_keys = set(result.tuples())
    for template in templates:
        periods = list_periods(template.frequency, first_date=template.next_round_date, today=today)
        for period in periods:
            template.next_round_date = period.next_start_date
            if template.equipment_ids and (template.id, period.start_date) not in existing_keys:
                inspection_round = build_round(template, period)
                if period.due_date < today:
                    inspection_round.state = RoundState.OVERDUE
                session.add(inspection_round)
                publish_round_change(session, inspection_round)


async def generate_due_rounds(session: AsyncSession, now: datetime) -> bool:
    """Generate the rounds of one project, and return whether there was such a project."""
    project = await lock_next_due_project(session, InspectionTemplate.next_round_date, now)
    if project is None:
        return False
    today = get_local_day(now, project.zone)
    templates = await lock_records(
        session,
        InspectionTemplate,
        InspectionTemplate.project_id == project.id,
        InspectionTemplate.deleted_at.is_(None),
        InspectionTemplate.next_round_date <= today,
    )
    await generate_rounds(session, templates, today=today)
    return True


async def mark_overdue_rounds(session: AsyncSession, now: datetime) -> None:
    rounds = await lock_records(
        session,
        InspectionRound,
        IS_PENDING_ROUND,
        InspectionRound.state.in_([RoundState.SCHEDULED, RoundState.IN_PROGRESS]),
        InspectionRound.project_id == Project.id,
        InspectionRound.due_date < await build_today_column(session, now),
    )
    for inspection_round in rounds:
        inspection_round.state = RoundState.OVERDUE
        publish_round_change(session, inspection_round)

"""Each project's local date, in SQL."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, case, exists, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from plantroom.local_time import get_local_day
from plantroom.projects.models import Project


async def build_today_column(session: AsyncSession, now: datetime) -> ColumnElement[date]:
    """Return the local date of `Project` at `now`, for a statement that includes that table.

    The dates are computed here because PostgreSQL may lack a zone that a project uses.
    """
    time_zones = await session.scalars(select(Project.time_zone).distinct())
    dates = {time_zone: get_local_day(now, ZoneInfo(time_zone)) for time_zone in time_zones}
    return case(dates, value=Project.time_zone) if dates else literal(now.date())


async def lock_next_due_project(
    session: AsyncSession, date_column: InstrumentedAttribute[date], now: datetime
) -> Project | None:
    """Lock one project with an undeleted record whose `date_column` is today or earlier."""
    model = date_column.class_
    today = await build_today_column(session, now)
    has_due_record = exists().where(
        model.project_id == Project.id, model.deleted_at.is_(None), date_column <= today
    )
    projects = await session.scalars(
        select(Project)
        .where(has_due_record)
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    return projects.first()

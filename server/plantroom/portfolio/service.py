from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.models import Alarm
from plantroom.alarms.schemas import AlarmCounts, AlarmRead
from plantroom.alarms.service import list_latest_alarms, select_alarm_counts
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, match_scope, select_scoped
from plantroom.equipment.models import Equipment, EquipmentStatus, SystemType
from plantroom.pagination import Page, PageQuery, SortKey, fetch_page
from plantroom.portfolio.schemas import (
    BuildingSummary,
    Dashboard,
    ProjectSummary,
    StatusCounts,
    SystemSummary,
)
from plantroom.projects.models import Building, Project
from plantroom.projects.schemas import ProjectRead

LATEST_ALARM_COUNT = 5


def select_status_counts(principal: Principal, project_id: UUID | None = None) -> Select[Any]:
    """Select the fields of `StatusCounts`."""
    return select(
        *(
            func.count().filter(Equipment.status == status).label(status)
            for status in EquipmentStatus
        ),
        func.count().filter(Equipment.is_monitored).label("monitored"),
        func.count().label("total"),
    ).where(match_scope(principal, Equipment, project_id))


async def list_project_summaries(
    session: AsyncSession, principal: Principal, *, query: PageQuery
) -> Page[ProjectSummary]:
    order = [SortKey(Project.name), SortKey(Project.id)]
    page = await fetch_page(session, select_scoped(principal, Project), order=order, page=query)
    status_rows = await session.execute(
        select_status_counts(principal)
        .add_columns(Equipment.project_id)
        .group_by(Equipment.project_id)
    )
    alarm_rows = await session.execute(
        select_alarm_counts(principal).add_columns(Alarm.project_id).group_by(Alarm.project_id)
    )
    status_counts = {row.project_id: StatusCounts.model_validate(row) for row in status_rows}
    alarm_counts = {row.project_id: AlarmCounts.model_validate(row) for row in alarm_rows}
    summaries = [
        build_project_summary(
            project,
            status_counts.get(project.id, StatusCounts()),
            alarm_counts.get(project.id, AlarmCounts()),
        )
        for project in page.items
    ]
    return Page[ProjectSummary](items=summaries, next_cursor=page.next_cursor)


def build_project_summary(
    project: Project, status_counts: StatusCounts, alarm_counts: AlarmCounts
) -> ProjectSummary:
    return ProjectSummary(
        **ProjectRead.model_validate(project).model_dump(),
        equipment_count=status_counts.total,
        online_count=status_counts.monitored - status_counts.offline,
        open_alarm_count=alarm_counts.total,
        status_counts=status_counts,
        alarm_counts=alarm_counts,
    )


async def get_dashboard(
    session: AsyncSession, principal: Principal, *, project_id: UUID
) -> Dashboard:
    await get_scoped(session, principal, Project, project_id)
    # ROLLUP adds a row per building with a null system type, and one with both columns null.
    rows = await session.execute(
        select_status_counts(principal, project_id)
        .add_columns(Equipment.building_id, Equipment.system_type)
        .group_by(func.rollup(Equipment.building_id, Equipment.system_type))
    )
    counts = {(row.building_id, row.system_type): StatusCounts.model_validate(row) for row in rows}
    buildings = await session.scalars(
        select_scoped(principal, Building, project_id).order_by(Building.created_at, Building.id)
    )
    alarms = await list_latest_alarms(
        session, principal, project_id=project_id, limit=LATEST_ALARM_COUNT
    )
    return Dashboard(
        status_counts=counts[None, None],
        buildings=[
            BuildingSummary(
                id=building.id,
                name=building.name,
                status_counts=counts.get((building.id, None), StatusCounts()),
                systems=[
                    SystemSummary(system_type=system, status_counts=counts[building.id, system])
                    for system in SystemType
                    if (building.id, system) in counts
                ],
            )
            for building in buildings
        ],
        latest_alarms=[AlarmRead.model_validate(alarm) for alarm in alarms],
    )

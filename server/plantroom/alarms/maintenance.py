"""Maintenance windows, and the planned tag that they put on alarms."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload
from sqlalchemy.sql.base import ExecutableOption

from plantroom.alarms import lifecycle
from plantroom.alarms.maintenance_filters import (
    match_current_windows,
    match_equipment_under_maintenance,
)
from plantroom.alarms.maintenance_schemas import (
    MAX_DURATION_DAYS,
    MaintenanceWindowChange,
    MaintenanceWindowCreate,
    MaintenanceWindowQuery,
)
from plantroom.alarms.models import IS_FAULTY, Alarm, AlarmPush, MaintenanceWindow
from plantroom.alarms.recording import publish_alarm_change
from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, lock_owning_project, select_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment
from plantroom.equipment.service import lock_equipment
from plantroom.errors import ConflictError, InvalidInputError, flush_unique
from plantroom.filters import match_any
from plantroom.pagination import RowPage, SortKey, fetch_page
from plantroom.projects.models import Building, Project
from plantroom.realtime.events import publish_project_event

ORDER = [SortKey(MaintenanceWindow.created_at, is_descending=True), SortKey(MaintenanceWindow.id)]


def build_read_options() -> list[ExecutableOption]:
    return [
        joinedload(MaintenanceWindow.equipment).joinedload(Equipment.building),
        joinedload(MaintenanceWindow.building),
        joinedload(MaintenanceWindow.creator),
    ]


async def list_windows(
    session: AsyncSession, principal: Principal, *, query: MaintenanceWindowQuery
) -> RowPage[MaintenanceWindow]:
    statement = select_scoped(principal, MaintenanceWindow, query.project_id)
    if query.equipment_id:
        equipment = await get_scoped(session, principal, Equipment, query.equipment_id)
        statement = statement.where(
            (MaintenanceWindow.equipment_id == equipment.id)
            | (MaintenanceWindow.building_id == equipment.building_id)
        )
    if query.building_id:
        building = await get_scoped(session, principal, Building, query.building_id)
        statement = statement.where(
            MaintenanceWindow.project_id == building.project_id,
            (MaintenanceWindow.building_id == building.id)
            | MaintenanceWindow.equipment.has(building_id=building.id),
        )
    if query.is_current is not None:
        is_current = match_current_windows(get_current_time())
        statement = statement.where(is_current if query.is_current else ~is_current)
    statement = statement.options(*build_read_options())
    return await fetch_page(session, statement, order=ORDER, page=query)


async def get_window(
    session: AsyncSession, principal: Principal, *, window_id: UUID
) -> MaintenanceWindow:
    options = build_read_options()
    return await get_scoped(session, principal, MaintenanceWindow, window_id, options=options)


async def create_window(
    session: AsyncSession, principal: Principal, *, values: MaintenanceWindowCreate
) -> None:
    now = get_current_time()
    validate_end_time(values.ends_at, now)
    target = await get_target(session, principal, values)
    await get_scoped(session, principal, Project, target.project_id, lock=True)
    window = MaintenanceWindow(
        **values.model_dump(), project_id=target.project_id, created_by=principal.user_id
    )
    session.add(window)
    error = ConflictError("duplicate_id", f"id {values.id} is in use", field="id")
    await flush_unique(session, index_name="pk_maintenance_windows", error=error)
    publish_window_change(session, window)
    await refresh_planned_tags(session, Equipment.project_id == window.project_id, now)


def validate_end_time(ends_at: datetime, now: datetime) -> None:
    if ends_at <= now:
        message = f"endsAt {ends_at.isoformat()} is not in the future"
        raise InvalidInputError("window_end_in_past", message, field="endsAt")
    if ends_at > now + timedelta(days=MAX_DURATION_DAYS):
        message = f"endsAt {ends_at.isoformat()} is more than {MAX_DURATION_DAYS} days ahead"
        raise InvalidInputError("window_too_long", message, field="endsAt")


async def get_target(
    session: AsyncSession, principal: Principal, values: MaintenanceWindowCreate
) -> Equipment | Building:
    if values.equipment_id and not values.building_id:
        return await get_scoped(session, principal, Equipment, values.equipment_id)
    if values.building_id and not values.equipment_id:
        return await get_scoped(session, principal, Building, values.building_id)
    message = "Exactly one of equipmentId and buildingId is required"
    raise InvalidInputError("invalid_window_target", message, field="equipmentId")


async def end_window(session: AsyncSession, principal: Principal, *, window_id: UUID) -> None:
    await lock_owning_project(session, principal, MaintenanceWindow, window_id)
    window = await get_scoped(session, principal, MaintenanceWindow, window_id, lock=True)
    now = get_current_time()
    if window.ended_at or window.ends_at <= now:
        raise ConflictError("window_already_ended", f"MaintenanceWindow {window_id} has ended")
    window.ended_at = now
    publish_window_change(session, window)
    await refresh_planned_tags(session, Equipment.project_id == window.project_id, now)


async def expire_windows(session: AsyncSession, now: datetime) -> None:
    """End the windows whose end time has passed, or whose equipment or building was deleted."""
    windows = await session.scalars(
        select(MaintenanceWindow)
        .where(
            MaintenanceWindow.ended_at.is_(None),
            (MaintenanceWindow.ends_at <= now)
            | MaintenanceWindow.equipment.has(Equipment.deleted_at.is_not(None))
            | MaintenanceWindow.building.has(Building.deleted_at.is_not(None)),
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    for window in windows:
        window.ended_at = min(window.ends_at, now)
        publish_window_change(session, window)


async def refresh_all_planned_tags(session: AsyncSession, now: datetime) -> None:
    """Cover what no request announces: an expired window, or equipment in another building."""
    await refresh_planned_tags(session, true(), now)


async def refresh_planned_tags(
    session: AsyncSession, equipment_condition: ColumnElement[bool], now: datetime
) -> None:
    """Tag the faulty alarms that a window covers, and alert for those that none covers any more.

    An alarm that has recovered keeps its tag, so that history shows it as planned.
    """
    outdated_alarms = select(Alarm).where(
        Alarm.equipment_id == Equipment.id,
        equipment_condition,
        IS_FAULTY,
        Alarm.is_planned != match_equipment_under_maintenance(now),
    )
    equipment_ids = set(await session.scalars(outdated_alarms.with_only_columns(Equipment.id)))
    if not equipment_ids:
        return
    is_locked = match_any(Equipment.id, equipment_ids)
    await lock_equipment(session, is_locked)
    for alarm in await session.scalars(outdated_alarms.where(is_locked)):
        alarm.is_planned = not alarm.is_planned
        if alarm.alerted_at and not alarm.is_planned:
            lifecycle.restart_escalation(alarm, alerted_at=now)
            session.add(AlarmPush(alarm_id=alarm.id, is_repeat=False))
        publish_alarm_change(session, alarm)


def publish_window_change(session: AsyncSession, window: MaintenanceWindow) -> None:
    data = MaintenanceWindowChange.model_validate(window)
    publish_project_event(
        session, project_id=window.project_id, name="maintenanceWindow:update", data=data
    )

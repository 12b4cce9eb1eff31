from typing import Annotated

from fastapi import Query

from plantroom.alarms import actions, service
from plantroom.alarms.lifecycle import can_change_state
from plantroom.alarms.maintenance_routes import router as maintenance_router
from plantroom.alarms.models import AlarmState
from plantroom.alarms.schemas import (
    AlarmCounts,
    AlarmDetail,
    AlarmPage,
    AlarmQuery,
    AlarmResolution,
    AlarmSelection,
    AlarmSelectionResolution,
    AlarmSelectionResult,
)
from plantroom.auth.dependencies import AnyStaff
from plantroom.routing import PathId, ProjectFilter, RequestSession, create_router

router = create_router("alarms")
router.include_router(maintenance_router)


@router.get("/alarms")
async def list_alarms(
    query: Annotated[AlarmQuery, Query()], principal: AnyStaff, session: RequestSession
) -> AlarmPage:
    """List unresolved alarms by severity and latest breach, or resolved ones by resolution."""
    return await service.list_alarms(session, principal, query=query)


@router.get("/alarms/counts")
async def count_alarms(
    principal: AnyStaff, session: RequestSession, project_id: ProjectFilter = None
) -> AlarmCounts:
    return await service.count_alarms(session, principal, project_id=project_id)


@router.post("/alarms/acknowledge")
async def acknowledge_alarms(
    body: AlarmSelection, principal: AnyStaff, session: RequestSession
) -> AlarmSelectionResult:
    selection = await actions.lock_alarms(session, principal, alarm_ids=body.alarm_ids)
    alarms = [alarm for alarm in selection if can_change_state(alarm, AlarmState.ACKNOWLEDGED)]
    actions.acknowledge_alarms(session, alarms, actor_id=principal.user_id)
    return AlarmSelectionResult(changed_count=len(alarms))


@router.post("/alarms/resolve")
async def resolve_alarms(
    body: AlarmSelectionResolution, principal: AnyStaff, session: RequestSession
) -> AlarmSelectionResult:
    selection = await actions.lock_alarms(session, principal, alarm_ids=body.alarm_ids)
    alarms = [alarm for alarm in selection if can_change_state(alarm, AlarmState.RESOLVED)]
    await actions.resolve_alarms(session, alarms, note=body.note, actor_id=principal.user_id)
    return AlarmSelectionResult(changed_count=len(alarms))


@router.get("/alarms/{id}")
async def get_alarm(alarm_id: PathId, principal: AnyStaff, session: RequestSession) -> AlarmDetail:
    return await service.get_alarm_detail(session, principal, alarm_id=alarm_id)


@router.post("/alarms/{id}/acknowledge")
async def acknowledge_alarm(
    alarm_id: PathId, principal: AnyStaff, session: RequestSession
) -> AlarmDetail:
    alarms = await actions.lock_alarms(session, principal, alarm_ids=[alarm_id])
    actions.acknowledge_alarms(session, alarms, actor_id=principal.user_id)
    return await service.get_alarm_detail(session, principal, alarm_id=alarm_id)


@router.post("/alarms/{id}/resolve")
async def resolve_alarm(
    alarm_id: PathId, body: AlarmResolution, principal: AnyStaff, session: RequestSession
) -> AlarmDetail:
    alarms = await actions.lock_alarms(session, principal, alarm_ids=[alarm_id])
    await actions.resolve_alarms(session, alarms, note=body.note, actor_id=principal.user_id)
    return await service.get_alarm_detail(session, principal, alarm_id=alarm_id)

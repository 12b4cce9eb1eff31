from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import AnyStaff
from plantroom.early_warnings import service
from plantroom.early_warnings.periods import list_periods
from plantroom.early_warnings.schemas import (
    EarlyWarningPeriod,
    EarlyWarningQuery,
    EarlyWarningRead,
    PeriodQuery,
)
from plantroom.pagination import Page
from plantroom.routing import PathId, RequestSession, create_router

router = create_router("early_warnings")


@router.get("/early-warnings")
async def list_early_warnings(
    query: Annotated[EarlyWarningQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[EarlyWarningRead]:
    """List the warnings that are neither ended nor dismissed, newest first."""
    page = await service.list_open_warnings(session, principal, query=query)
    return Page[EarlyWarningRead].model_validate(page)


@router.get("/early-warnings/{id}")
async def get_early_warning(
    warning_id: PathId, principal: AnyStaff, session: RequestSession
) -> EarlyWarningRead:
    warning = await service.get_warning(session, principal, warning_id=warning_id)
    return EarlyWarningRead.model_validate(warning)


@router.post("/early-warnings/{id}/dismiss")
async def dismiss_early_warning(
    warning_id: PathId, principal: AnyStaff, session: RequestSession
) -> EarlyWarningRead:
    """Hide a warning from everyone for the rest of its episode. Repeating it changes nothing."""
    warning = await service.dismiss_warning(session, principal, warning_id=warning_id)
    return EarlyWarningRead.model_validate(warning)


@router.get("/points/{id}/early-warnings")
async def list_early_warning_periods(
    point_id: PathId,
    query: Annotated[PeriodQuery, Query()],
    principal: AnyStaff,
    session: RequestSession,
) -> Page[EarlyWarningPeriod]:
    """List, in one page, the episodes of stored history that overlap the range, oldest first."""
    periods = await list_periods(session, principal, point_id=point_id, query=query)
    return Page(items=periods, next_cursor=None)

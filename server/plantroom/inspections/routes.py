from typing import Annotated

from fastapi import Query

from plantroom.assignments.device_time import DeviceAction
from plantroom.assignments.schemas import Assignment
from plantroom.auth.dependencies import Admin, AnyStaff, Manager
from plantroom.inspections import round_actions, round_queries, template_service
from plantroom.inspections.schemas import (
    RoundDetail,
    RoundQuery,
    RoundRead,
    RoundSubmission,
    TemplateCreate,
    TemplateDetail,
    TemplateRead,
    TemplateUpdate,
)
from plantroom.pagination import Page, ProjectPageQuery
from plantroom.routing import PathId, RequestSession, create_router

router = create_router("inspections")


@router.get("/templates")
async def list_templates(
    query: Annotated[ProjectPageQuery, Query()], principal: Manager, session: RequestSession
) -> Page[TemplateRead]:
    page = await template_service.list_templates(session, principal, query=query)
    return Page[TemplateRead].model_validate(page)


@router.post("/templates", status_code=201)
async def create_template(
    body: TemplateCreate, principal: Admin, session: RequestSession
) -> TemplateDetail:
    """Create a template and the round of the current period."""
    template = await template_service.create_template(session, principal, values=body)
    return await get_template(template.id, principal, session)


@router.get("/templates/{id}")
async def get_template(
    template_id: PathId, principal: Manager, session: RequestSession
) -> TemplateDetail:
    return await template_service.get_template_detail(session, principal, template_id=template_id)


@router.patch("/templates/{id}")
async def update_template(
    template_id: PathId, body: TemplateUpdate, principal: Admin, session: RequestSession
) -> TemplateDetail:
    """Existing rounds do not change. A new frequency generates its current round at once."""
    await template_service.update_template(session, principal, template_id=template_id, update=body)
    return await get_template(template_id, principal, session)


@router.delete("/templates/{id}", status_code=204)
async def delete_template(template_id: PathId, principal: Admin, session: RequestSession) -> None:
    """Its rounds stay readable. Those that nobody has started are withdrawn."""
    await template_service.delete_template(session, principal, template_id=template_id)


@router.get("/rounds")
async def list_rounds(
    query: Annotated[RoundQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[RoundRead]:
    """List due rounds by earliest due date; overdue, submitted or all rounds latest first."""
    return await round_queries.list_rounds(session, principal, query=query)


@router.get("/rounds/{id}")
async def get_round(round_id: PathId, principal: AnyStaff, session: RequestSession) -> RoundDetail:
    return await round_queries.get_round_detail(session, principal, round_id=round_id)


@router.post("/rounds/{id}/assign")
async def assign_round(
    round_id: PathId, body: Assignment, principal: AnyStaff, session: RequestSession
) -> RoundDetail:
    """Assign or claim a round. 409: `round_already_assigned`, `round_already_submitted`."""
    await round_actions.assign_round(
        session, principal, round_id=round_id, assignee_id=body.assignee_id
    )
    return await get_round(round_id, principal, session)


@router.post("/rounds/{id}/start")
async def start_round(
    round_id: PathId, principal: AnyStaff, session: RequestSession, body: DeviceAction | None = None
) -> RoundDetail:
    """Start a round, and claim it if it has no assignee. An overdue round stays overdue.

    It succeeds on a started or reassigned round, so it is safe to queue before a submission.
    403: `not_assignee`. 409: `round_already_submitted`.
    """
    await round_actions.start_round(
        session, principal, round_id=round_id, performed_at=body.performed_at if body else None
    )
    return await get_round(round_id, principal, session)


@router.post("/rounds/{id}/submit")
async def submit_round(
    round_id: PathId, body: RoundSubmission, principal: AnyStaff, session: RequestSession
) -> RoundDetail:
    """Submit a round, started or not. The server computes the flags.

    403: `not_assignee`. 409: `round_already_submitted`. 422: `invalid_answer`, `unknown_image`,
    and `round_incomplete`, with a field error `results.{equipmentId}.{itemId}` per missing answer.
    """
    await round_actions.submit_round(session, principal, round_id=round_id, submission=body)
    return await get_round(round_id, principal, session)

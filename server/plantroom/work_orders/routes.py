from typing import Annotated
from uuid import UUID

from fastapi import Path, Query

from plantroom.assignments.device_time import DeviceAction
from plantroom.auth.dependencies import Admin, AnyStaff, Manager
from plantroom.pagination import Page, PageQuery, ProjectPageQuery
from plantroom.routing import PathId, PathUserId, ProjectFilter, RequestSession, create_router
from plantroom.staff.schemas import StaffUpdate
from plantroom.work_orders import actions, creation, my_work, queries, workload
from plantroom.work_orders.schemas import (
    AssignmentCounts,
    MyWork,
    StaffWorkload,
    WorkOrderAssignment,
    WorkOrderCancellation,
    WorkOrderCompletion,
    WorkOrderCreate,
    WorkOrderDetail,
    WorkOrderPause,
    WorkOrderPhotos,
    WorkOrderQuery,
    WorkOrderRead,
    WorkOrderUpdate,
    WorkSummary,
)
from plantroom.workflows import staff_changes

router = create_router("work_orders")


@router.get("/work-orders")
async def list_work_orders(
    query: Annotated[WorkOrderQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[WorkOrderRead]:
    """List unfinished orders by priority and due time; finished or all orders latest first."""
    page = await queries.list_work_orders(session, principal, query=query)
    return Page[WorkOrderRead].model_validate(page)


@router.post("/work-orders", status_code=201)
async def create_work_order(
    body: WorkOrderCreate, principal: AnyStaff, session: RequestSession
) -> WorkOrderDetail:
    """Create an order.

    If `alarmId` already has an unfinished order, the response is that order, whose id differs from
    the request's. It gains the request's photos, and its assignee if it has none.
    """
    work_order = await creation.create_work_order(session, principal, values=body)
    return await get_work_order(work_order.id, principal, session)


@router.get("/work-orders/{id}")
async def get_work_order(
    work_order_id: PathId, principal: AnyStaff, session: RequestSession
) -> WorkOrderDetail:
    return await queries.get_work_order_detail(session, principal, work_order_id=work_order_id)


@router.patch("/work-orders/{id}")
async def update_work_order(
    work_order_id: PathId, body: WorkOrderUpdate, principal: AnyStaff, session: RequestSession
) -> WorkOrderDetail:
    """Edit an unfinished order as a manager, its assignee or its creator."""
    await actions.update_work_order(session, principal, work_order_id=work_order_id, update=body)
    return await get_work_order(work_order_id, principal, session)


@router.post("/work-orders/{id}/assign")
async def assign_work_order(
    work_order_id: PathId, body: WorkOrderAssignment, principal: AnyStaff, session: RequestSession
) -> WorkOrderDetail:
    """Assign or claim an order, which stops its timer. 409: `work_order_already_assigned`."""
    await actions.assign_work_order(session, principal, work_order_id=work_order_id, values=body)
    return await get_work_order(work_order_id, principal, session)


@router.post("/work-orders/{id}/start")
async def start_work_order(
    work_order_id: PathId,
    principal: AnyStaff,
    session: RequestSession,
    body: DeviceAction | None = None,
) -> WorkOrderDetail:
    """Start or resume an order.

    403: `not_assignee`. 409: `work_order_unassigned`, `work_order_already_started`.
    """
    values = body or DeviceAction()
    await actions.start_work_order(session, principal, work_order_id=work_order_id, values=values)
    return await get_work_order(work_order_id, principal, session)


@router.post("/work-orders/{id}/pause")
async def pause_work_order(
    work_order_id: PathId, body: WorkOrderPause, principal: AnyStaff, session: RequestSession
) -> WorkOrderDetail:
    """403: `not_assignee`. 409: `work_order_not_started`, `work_order_already_paused`."""
    await actions.pause_work_order(session, principal, work_order_id=work_order_id, values=body)
    return await get_work_order(work_order_id, principal, session)


@router.post("/work-orders/{id}/complete")
async def complete_work_order(
    work_order_id: PathId, body: WorkOrderCompletion, principal: AnyStaff, session: RequestSession
) -> WorkOrderDetail:
    """Complete an order. 403: `not_assignee`.

    Like any change to a finished order, it can be a 409: `work_order_already_done`, after which
    the order's `completer` names who completed it, or `work_order_already_cancelled`.
    """
    await actions.complete_work_order(session, principal, work_order_id=work_order_id, values=body)
    return await get_work_order(work_order_id, principal, session)


@router.post("/work-orders/{id}/cancel")
async def cancel_work_order(
    work_order_id: PathId,
    principal: Manager,
    session: RequestSession,
    body: WorkOrderCancellation | None = None,
) -> WorkOrderDetail:
    values = body or WorkOrderCancellation()
    await actions.cancel_work_order(session, principal, work_order_id=work_order_id, values=values)
    return await get_work_order(work_order_id, principal, session)


@router.post("/work-orders/{id}/photos")
async def add_work_order_photos(
    work_order_id: PathId, body: WorkOrderPhotos, principal: AnyStaff, session: RequestSession
) -> WorkOrderDetail:
    """Add uploaded images to an unfinished order. 422: `unknown_image`, `too_many_photos`."""
    await actions.add_photos(session, principal, work_order_id=work_order_id, image_ids=body.photos)
    return await get_work_order(work_order_id, principal, session)


@router.delete("/work-orders/{id}/photos/{imageId}")
async def remove_work_order_photo(
    work_order_id: PathId,
    image_id: Annotated[UUID, Path(alias="imageId")],
    principal: AnyStaff,
    session: RequestSession,
) -> WorkOrderDetail:
    """Remove a photo from an unfinished order as a manager, its assignee or the uploader."""
    await actions.remove_photo(session, principal, work_order_id=work_order_id, image_id=image_id)
    return await get_work_order(work_order_id, principal, session)


@router.get("/me/work")
async def get_my_work(principal: AnyStaff, session: RequestSession) -> MyWork:
    """Return the caller's unfinished work, and work that they can claim, for use offline.

    Orders in progress come first, then the most urgent. Rounds are sorted by due date.
    """
    return await my_work.get_my_work(session, principal)


@router.get("/work-summary")
async def get_work_summary(
    principal: AnyStaff, session: RequestSession, project_id: ProjectFilter = None
) -> WorkSummary:
    return await workload.get_work_summary(session, principal, project_id=project_id)


@router.get("/workloads")
async def list_workloads(
    query: Annotated[ProjectPageQuery, Query()], principal: Manager, session: RequestSession
) -> Page[StaffWorkload]:
    """List the active technicians of the caller's projects, with their orders in those."""
    return await workload.list_technician_workloads(session, principal, query=query)


@router.get("/projects/{id}/assignees")
async def list_assignees(
    project_id: PathId,
    query: Annotated[PageQuery, Query()],
    principal: AnyStaff,
    session: RequestSession,
) -> Page[StaffWorkload]:
    """List who can be assigned work, technicians first, with their orders in the caller's scope."""
    return await workload.list_assignees(session, principal, project_id=project_id, query=query)


@router.post("/staff/{userId}/unassignment-preview")
async def preview_unassignment(
    user_id: PathUserId, body: StaffUpdate, _principal: Admin, session: RequestSession
) -> AssignmentCounts:
    """Count what `PATCH /staff/{userId}` with this body would unassign. Nothing changes."""
    return await staff_changes.count_lost_assignments(session, user_id=user_id, update=body)

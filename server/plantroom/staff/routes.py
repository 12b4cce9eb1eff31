from typing import Annotated

from fastapi import Depends, Query, Request

from plantroom.auth.dependencies import Admin, AnyStaff
from plantroom.pagination import Page
from plantroom.routing import PathUserId, RequestSession, create_router
from plantroom.staff import service
from plantroom.staff.schemas import ProfileUpdate, StaffCreate, StaffQuery, StaffRead, StaffUpdate
from plantroom.workflows import staff_changes

router = create_router("staff")


async def get_server_url(request: Request) -> str:
    """Return the address at which the caller's app reaches this server."""
    return str(request.base_url).rstrip("/")


ServerUrl = Annotated[str, Depends(get_server_url)]


@router.get("/me")
async def get_profile(principal: AnyStaff, session: RequestSession) -> StaffRead:
    return StaffRead.model_validate(await service.get_staff(session, user_id=principal.user_id))


@router.patch("/me")
async def update_profile(
    body: ProfileUpdate, principal: AnyStaff, session: RequestSession
) -> StaffRead:
    staff = await service.update_profile(session, user_id=principal.user_id, update=body)
    return StaffRead.model_validate(staff)


@router.get("/staff")
async def list_staff(
    query: Annotated[StaffQuery, Query()], _principal: Admin, session: RequestSession
) -> Page[StaffRead]:
    return Page[StaffRead].model_validate(await service.list_staff(session, query=query))


@router.post("/staff", status_code=201)
async def invite_staff(
    body: StaffCreate, _principal: Admin, session: RequestSession, server_url: ServerUrl
) -> StaffRead:
    staff = await service.create_staff(session, values=body)
    service.send_invitation(session, staff=staff, server_url=server_url)
    return StaffRead.model_validate(staff)


@router.get("/staff/{userId}")
async def get_staff(user_id: PathUserId, _principal: Admin, session: RequestSession) -> StaffRead:
    return StaffRead.model_validate(await service.get_staff(session, user_id=user_id))


@router.patch("/staff/{userId}")
async def update_staff(
    user_id: PathUserId, body: StaffUpdate, _principal: Admin, session: RequestSession
) -> StaffRead:
    staff = await staff_changes.update_staff(session, user_id=user_id, update=body)
    return StaffRead.model_validate(staff)


@router.post("/staff/{userId}/invitation")
async def resend_invitation(
    user_id: PathUserId, _principal: Admin, session: RequestSession, server_url: ServerUrl
) -> StaffRead:
    staff = await service.get_staff(session, user_id=user_id)
    service.send_invitation(session, staff=staff, server_url=server_url)
    return StaffRead.model_validate(staff)

from typing import Annotated

from fastapi import Query

from plantroom.auth.dependencies import Admin
from plantroom.gateways import service
from plantroom.gateways.schemas import GatewayCreate, GatewayDetail, GatewayRead, GatewayWithKey
from plantroom.pagination import Page, ProjectPageQuery
from plantroom.routing import PathId, RequestSession, create_router

router = create_router("gateways")


@router.get("/gateways")
async def list_gateways(
    query: Annotated[ProjectPageQuery, Query()], principal: Admin, session: RequestSession
) -> Page[GatewayRead]:
    page = await service.list_gateways(session, principal, query=query)
    return Page[GatewayRead].model_validate(page)


@router.post("/gateways", status_code=201)
async def create_gateway(
    body: GatewayCreate, principal: Admin, session: RequestSession
) -> GatewayWithKey:
    return await service.create_gateway(session, principal, values=body)


@router.get("/gateways/{id}")
async def get_gateway(
    gateway_id: PathId, principal: Admin, session: RequestSession
) -> GatewayDetail:
    return await service.get_gateway_detail(session, principal, gateway_id=gateway_id)


@router.post("/gateways/{id}/revoke")
async def revoke_gateway(
    gateway_id: PathId, principal: Admin, session: RequestSession
) -> GatewayRead:
    gateway = await service.revoke_gateway(session, principal, gateway_id=gateway_id)
    return GatewayRead.model_validate(gateway)

import hashlib
import secrets
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.scope import get_scoped, select_scoped
from plantroom.clock import get_current_time
from plantroom.equipment.models import Equipment, Point
from plantroom.errors import UnauthorizedError
from plantroom.gateways.models import Gateway, GatewayRejection, RejectionReason
from plantroom.gateways.schemas import (
    GatewayCreate,
    GatewayDetail,
    GatewayRejectionRead,
    GatewayWithKey,
)
from plantroom.pagination import ProjectPageQuery, RowPage, SortKey, fetch_page
from plantroom.projects.models import Project

API_KEY_PREFIX = "prg_"
AUTHENTICATE_STATEMENT = select(Gateway).where(
    Gateway.api_key_digest == bindparam("digest"), Gateway.revoked_at.is_(None)
)


def compute_key_digest(api_key: str) -> bytes:
    # A key is 256 random bits, so a fast hash is enough.
    return hashlib.sha256(api_key.encode()).digest()


async def list_gateways(
    session: AsyncSession, principal: Principal, *, query: ProjectPageQuery
) -> RowPage[Gateway]:
    statement = select_scoped(principal, Gateway, query.project_id)
    order = [SortKey(Gateway.created_at), SortKey(Gateway.id)]
    return await fetch_page(session, statement, order=order, page=query)


async def get_gateway_detail(
    session: AsyncSession, principal: Principal, *, gateway_id: UUID
) -> GatewayDetail:
    gateway = await get_scoped(session, principal, Gateway, gateway_id)
    detail = GatewayDetail.model_validate(gateway)
    rejections = await session.execute(select_rejections(gateway))
    detail.rejections = [GatewayRejectionRead.model_validate(row) for row in rejections]
    return detail


def select_rejections(gateway: Gateway) -> Select[Any]:
    """Select the rejections of `gateway`, without the unknown codes and keys that exist by now."""
    has_code = (
        (Equipment.project_id == gateway.project_id)
        & (Equipment.code == GatewayRejection.equipment_code)
        & Equipment.deleted_at.is_(None)
    )
    has_point = exists().where(
        Point.equipment_id == Equipment.id,
        Point.key == GatewayRejection.point_key,
        Point.deleted_at.is_(None),
    )
    return (
        select(*GatewayRejection.__table__.columns, Equipment.id.label("equipment_id"))
        .outerjoin_from(GatewayRejection, Equipment, has_code)
        .where(
            GatewayRejection.gateway_id == gateway.id,
            (GatewayRejection.reason != RejectionReason.UNKNOWN_EQUIPMENT) | Equipment.id.is_(None),
            (GatewayRejection.reason != RejectionReason.UNKNOWN_POINT) | ~has_point,
        )
        .order_by(GatewayRejection.equipment_code, GatewayRejection.point_key)
    )


async def create_gateway(
    session: AsyncSession, principal: Principal, *, values: GatewayCreate
) -> GatewayWithKey:
    await get_scoped(session, principal, Project, values.project_id)
    api_key = API_KEY_PREFIX + secrets.token_urlsafe(32)
    gateway = Gateway(**values.model_dump(), api_key_digest=compute_key_digest(api_key))
    session.add(gateway)
    await session.flush()
    created_gateway = GatewayWithKey.model_validate(gateway)
    created_gateway.api_key = api_key
    return created_gateway


async def revoke_gateway(
    session: AsyncSession, principal: Principal, *, gateway_id: UUID
) -> Gateway:
    gateway = await get_scoped(session, principal, Gateway, gateway_id, lock=True)
    gateway.revoked_at = gateway.revoked_at or get_current_time()
    return gateway


async def authenticate_gateway(session: AsyncSession, *, api_key: str) -> Gateway:
    gateway = await session.scalar(AUTHENTICATE_STATEMENT, {"digest": compute_key_digest(api_key)})
    if gateway is None:
        raise UnauthorizedError("invalid_api_key", "The API key is missing, unknown or revoked")
    return gateway

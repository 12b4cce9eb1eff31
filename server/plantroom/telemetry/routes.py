from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from plantroom.auth.dependencies import AnyStaff
from plantroom.gateways.service import authenticate_gateway
from plantroom.pagination import Page
from plantroom.routing import AppSessionFactory, PathId, RequestSession, create_router
from plantroom.telemetry import service
from plantroom.telemetry.ingest import ingest_readings
from plantroom.telemetry.payload import PAYLOAD_ADAPTER, parse_payload
from plantroom.telemetry.schemas import IngestResult, ReadingQuery, ReadingRead, Trend, TrendRange

# The route parses its raw body, which is faster than FastAPI's parsing, so it declares it here.
PAYLOAD_DECLARATION = {
    "requestBody": {
        "required": True,
        "content": {"application/json": {"schema": PAYLOAD_ADAPTER.json_schema()}},
    }
}

router = create_router("telemetry")
api_key_scheme = HTTPBearer(scheme_name="GatewayKey", auto_error=False)


@router.post("/readings", openapi_extra=PAYLOAD_DECLARATION)
async def send_readings(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(api_key_scheme)],
    session_factory: AppSessionFactory,
) -> IngestResult:
    """Store readings, given as `{equipmentCode: [{ts, values: {pointKey: value}}]}`."""
    # Read first, so that a slow upload holds no database connection.
    body = await request.body()
    async with session_factory() as session:
        api_key = credentials.credentials if credentials else ""
        gateway = await authenticate_gateway(session, api_key=api_key)
        return await ingest_readings(session, gateway, parse_payload(body))


@router.get("/readings")
async def list_readings(
    query: Annotated[ReadingQuery, Query()], principal: AnyStaff, session: RequestSession
) -> Page[ReadingRead]:
    """List the full-detail readings of a point, newest first."""
    page = await service.list_readings(session, principal, query=query)
    return Page[ReadingRead].model_validate(page)


@router.get("/points/{id}/trend")
async def get_trend(
    point_id: PathId,
    principal: AnyStaff,
    session: RequestSession,
    trend_range: Annotated[TrendRange, Query(alias="range")] = TrendRange.DAY,
) -> Trend:
    return await service.get_trend(session, principal, point_id=point_id, trend_range=trend_range)

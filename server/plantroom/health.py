import asyncio
from typing import Literal

from sqlalchemy import select

from plantroom.database import CONNECT_TIMEOUT_SEC
from plantroom.database_errors import DatabaseConnectError
from plantroom.routing import RequestSession, create_router
from plantroom.schemas import Schema

router = create_router("health")


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    """Return 200 when the database answers, and 503 otherwise."""
    try:
        async with asyncio.timeout(CONNECT_TIMEOUT_SEC):
            await session.execute(select(1))
    except TimeoutError:
        raise DatabaseConnectError(f"no reply within {CONNECT_TIMEOUT_SEC} s") from None
    return Health()

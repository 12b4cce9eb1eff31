from typing import Literal

from sqlalchemy import select

from plantroom.routing import RequestSession, create_router
from plantroom.schemas import Schema

router = create_router("health")


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    """Return 200 when the database answers."""
    await session.execute(select(1))
    return Health()

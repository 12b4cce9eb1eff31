"""Detection of server downtime, during which equipment could not have reported."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.models import ServerHeartbeat

HEARTBEAT_ID = 1
MIN_DOWNTIME = timedelta(minutes=1)


async def record_heartbeat(session: AsyncSession, now: datetime) -> datetime | None:
    """Record that the server runs at `now`, and return when its last downtime ended."""
    heartbeat = await session.get(ServerHeartbeat, HEARTBEAT_ID)
    if heartbeat is None:
        session.add(ServerHeartbeat(id=HEARTBEAT_ID, recorded_at=now))
        return None
    if now - heartbeat.recorded_at > MIN_DOWNTIME:
        heartbeat.resumed_at = now
    heartbeat.recorded_at = now
    return heartbeat.resumed_at

"""Sends `point:update` to the clients that watch a point's equipment.

Each process polls the newest readings of the equipment that its clients watch. That coalesces
updates, and spares ingest a NOTIFY, whose commit takes a database-wide lock.
"""

import asyncio
from collections import defaultdict

import structlog
from sqlalchemy import select, true

from plantroom.equipment.latest_readings import LATEST_READING
from plantroom.equipment.models import Point
from plantroom.filters import match_any_parameter
from plantroom.realtime.hub import Hub
from plantroom.realtime.protocol import encode_event
from plantroom.telemetry.schemas import PointValueChange

POLL_INTERVAL_SEC = 0.5
LIVE_VALUES_STATEMENT = (
    select(Point.id.label("point_id"), Point.project_id, Point.equipment_id, LATEST_READING)
    .join_from(Point, LATEST_READING, true())
    .where(match_any_parameter(Point.equipment_id, "equipment_ids"), Point.deleted_at.is_(None))
)

logger = structlog.get_logger()


async def stream_live_values(hub: Hub) -> None:
    while True:
        await asyncio.sleep(POLL_INTERVAL_SEC)
        try:
            await send_point_updates(hub)
        except Exception as error:
            logger.warning("live_value_poll_failed", error=repr(error))


async def send_point_updates(hub: Hub) -> None:
    clients_by_equipment = defaultdict(list)
    for client in hub.clients:
        for equipment_id in client.watched_equipment_ids:
            clients_by_equipment[equipment_id].append(client)
    if not clients_by_equipment:
        return

    async with hub.session_factory() as session:
        parameters = {"equipment_ids": list(clients_by_equipment)}
        rows = await session.execute(LIVE_VALUES_STATEMENT, parameters)
    for row in rows:
        for client in clients_by_equipment[row.equipment_id]:
            is_sent = client.point_timestamps.get(row.point_id) == row.ts
            if not is_sent and client.principal.can_access_project(row.project_id):
                client.point_timestamps[row.point_id] = row.ts
                data = PointValueChange.model_validate(row)
                client.send_packet(encode_event("point:update", data))

"""The LISTEN connection that feeds this process's hub."""

import asyncio

import structlog

from plantroom.database import connect_database
from plantroom.realtime.events import CHANNEL, EVENT_LIST_ADAPTER
from plantroom.realtime.hub import Hub

HEALTH_CHECK_INTERVAL_SEC = 2
COMMAND_TIMEOUT_SEC = 10
RECONNECT_DELAY_SEC = 1

logger = structlog.get_logger()


async def listen_for_events(database_url: str, hub: Hub, *, ready: asyncio.Event) -> None:
    """Dispatch events until cancelled. `ready` is set once the first LISTEN is active."""
    while True:
        try:
            await dispatch_notifications(database_url, hub, ready)
        except Exception as error:
            logger.warning("event_listener_disconnected", error=repr(error))
        hub.close_clients()
        await asyncio.sleep(RECONNECT_DELAY_SEC)


async def dispatch_notifications(database_url: str, hub: Hub, ready: asyncio.Event) -> None:
    payloads: asyncio.Queue[str] = asyncio.Queue()
    connection = await connect_database(
        database_url,
        application_name="plantroom_listener",
        command_timeout_sec=COMMAND_TIMEOUT_SEC,
    )
    try:
        await connection.add_listener(
            CHANNEL, lambda _connection, _pid, _channel, payload: payloads.put_nowait(payload)
        )
        # Clients that connected without a listener missed events. Reconnecting makes them refetch.
        hub.close_clients()
        ready.set()
        logger.info("event_listener_connected")
        while True:
            try:
                async with asyncio.timeout(HEALTH_CHECK_INTERVAL_SEC):
                    payload = await payloads.get()
            except TimeoutError:
                await connection.execute("SELECT 1")
            else:
                for event in EVENT_LIST_ADAPTER.validate_json(payload):
                    await hub.dispatch_event(event)
                    # Every socket sends this event before any sends the next.
                    await asyncio.sleep(0)
    finally:
        connection.terminate()

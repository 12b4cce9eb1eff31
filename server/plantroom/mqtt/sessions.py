"""Assigns the broker's persistent sessions to bridges.

A bridge owns a session while its database connection holds that session's advisory lock. The
lock ends with the process, so another bridge, on any machine, can take the session over.
"""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg

from plantroom.mqtt.models import MqttSession

SUBSCRIPTION_LOCK_KEY = "mqtt_subscription"
LOCK_RETRY_DELAY_SEC = 0.1


async def claim_session(connection: asyncpg.Connection) -> MqttSession:
    """Lock a session that has no owner, or else register a new one."""
    async with connection.transaction():
        # Bridges that start together must agree on one share group.
        await connection.execute("LOCK TABLE mqtt_sessions IN EXCLUSIVE MODE")
        return await lock_orphaned_session(connection) or await register_session(connection)


async def lock_orphaned_session(
    connection: asyncpg.Connection, *, own_client_id: str = ""
) -> MqttSession | None:
    rows = await connection.fetch(
        "SELECT client_id, share_group FROM mqtt_sessions WHERE client_id <> $1", own_client_id
    )
    for client_id, share_group in rows:
        if await try_lock(connection, client_id):
            return MqttSession(client_id=client_id, share_group=share_group)
    return None


async def register_session(connection: asyncpg.Connection) -> MqttSession:
    # Every broker must accept a client id of up to 23 letters and digits.
    client_id = f"plantroom{secrets.token_hex(7)}"
    share_group = await connection.fetchval("SELECT share_group FROM mqtt_sessions") or client_id
    await acquire_lock(connection, client_id)
    await connection.execute(
        "INSERT INTO mqtt_sessions (client_id, share_group) VALUES ($1, $2)", client_id, share_group
    )
    return MqttSession(client_id=client_id, share_group=share_group)


async def delete_session(connection: asyncpg.Connection, *, client_id: str) -> None:
    await connection.execute("DELETE FROM mqtt_sessions WHERE client_id = $1", client_id)
    await release_lock(connection, client_id)


async def has_several_sessions(connection: asyncpg.Connection) -> bool:
    return bool(await connection.fetchval("SELECT count(*) > 1 FROM mqtt_sessions"))


@asynccontextmanager
async def lock_subscriptions(connection: asyncpg.Connection) -> AsyncIterator[None]:
    """Keep other bridges from subscribing. After an error, the lock ends with `connection`."""
    await acquire_lock(connection, SUBSCRIPTION_LOCK_KEY)
    yield
    await release_lock(connection, SUBSCRIPTION_LOCK_KEY)


async def acquire_lock(connection: asyncpg.Connection, key: str) -> None:
    # A blocking statement could exceed the command timeout of `connection`.
    while True:
        if await try_lock(connection, key):
            return
        await asyncio.sleep(LOCK_RETRY_DELAY_SEC)


async def try_lock(connection: asyncpg.Connection, key: str) -> bool:
    statement = "SELECT pg_try_advisory_lock(hashtextextended($1, 0))"
    return bool(await connection.fetchval(statement, key))


async def release_lock(connection: asyncpg.Connection, key: str) -> None:
    await connection.execute("SELECT pg_advisory_unlock(hashtextextended($1, 0))", key)

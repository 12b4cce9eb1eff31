"""Assigns the broker's persistent sessions to bridges.

A bridge owns a session while its database connection holds that session's advisory lock. The
lock ends with the process, so another bridge, on any machine, can take the session over.
"""

import secrets

import asyncpg

from plantroom.mqtt.models import MqttSession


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
        if await connection.fetchval(
            "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", client_id
        ):
            return MqttSession(client_id=client_id, share_group=share_group)
    return None


async def register_session(connection: asyncpg.Connection) -> MqttSession:
    # Every broker must accept a client id of up to 23 letters and digits.
    client_id = f"plantroom{secrets.token_hex(7)}"
    share_group = await connection.fetchval("SELECT share_group FROM mqtt_sessions") or client_id
    await connection.execute("SELECT pg_advisory_lock(hashtextextended($1, 0))", client_id)
    await connection.execute(
        "INSERT INTO mqtt_sessions (client_id, share_group) VALUES ($1, $2)", client_id, share_group
    )
    return MqttSession(client_id=client_id, share_group=share_group)


async def delete_session(connection: asyncpg.Connection, *, client_id: str) -> None:
    await connection.execute("DELETE FROM mqtt_sessions WHERE client_id = $1", client_id)
    await connection.execute("SELECT pg_advisory_unlock(hashtextextended($1, 0))", client_id)

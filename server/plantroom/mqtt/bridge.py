"""The bridge's life cycle.

Every failure has the same remedy: close the connections and start again. The broker then
redelivers whatever was not acknowledged.
"""

import asyncio
from dataclasses import dataclass, field

import asyncpg
import structlog

from plantroom.config import BridgeSettings
from plantroom.database import SessionFactory, connect_database
from plantroom.logs import log_failure
from plantroom.mqtt.connection import BrokerConnection, BrokerError, connect_broker
from plantroom.mqtt.consumer import Consumer
from plantroom.mqtt.models import TOPIC_FILTER, MqttSession
from plantroom.mqtt.sessions import (
    claim_session,
    delete_session,
    has_several_sessions,
    lock_orphaned_session,
    lock_subscriptions,
)
from plantroom.tasks import run_until_first_exit

RECONNECT_DELAY_SEC = 0.5
SESSION_CHECK_INTERVAL_SEC = 2
COMMAND_TIMEOUT_SEC = 10

logger = structlog.get_logger()


@dataclass
class Bridge:
    settings: BridgeSettings
    session_factory: SessionFactory
    subscribed: asyncio.Event = field(default_factory=asyncio.Event)

    async def run_forever(self) -> None:
        """An error before the first subscription is raised, since it points to a wrong setting."""
        while True:
            try:
                await self.run_until_failure()
            except Exception as error:
                if not self.subscribed.is_set():
                    raise
                if isinstance(error, BrokerError):
                    logger.warning("mqtt_bridge_interrupted", error=str(error))
                else:
                    log_failure("mqtt_bridge_interrupted", error)
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def run_until_failure(self) -> None:
        lock_connection = await connect_database(
            self.settings.database_url,
            application_name="plantroom_bridge",
            command_timeout_sec=COMMAND_TIMEOUT_SEC,
        )
        try:
            session = await claim_session(lock_connection)
            async with connect_broker(self.settings.mqtt_url, session.client_id) as broker:
                # The subscription's reply follows the backlog, so the consumer must already run.
                await run_until_first_exit(
                    Consumer(broker, self.session_factory).consume_messages(),
                    self.maintain_subscription(lock_connection, broker, session),
                )
        finally:
            lock_connection.terminate()

    async def maintain_subscription(
        self, lock_connection: asyncpg.Connection, broker: BrokerConnection, session: MqttSession
    ) -> None:
        """Share the subscription only while there are several sessions.

        Mosquitto forgets shared subscriptions when it restarts, and then discards messages. An
        unshared one receives every message, so no other bridge may subscribe while it exists.
        """
        shared_filter = session.shared_topic_filter
        while True:
            async with lock_subscriptions(lock_connection):
                if not await has_several_sessions(lock_connection):
                    await broker.replace_subscription(old=shared_filter, new=TOPIC_FILTER)
                    self.report_subscription(session, is_shared=False)
                    await wait_for_another_session(lock_connection)
                await broker.replace_subscription(old=TOPIC_FILTER, new=shared_filter)
                self.report_subscription(session, is_shared=True)
            while await has_several_sessions(lock_connection):
                await asyncio.sleep(SESSION_CHECK_INTERVAL_SEC)
                await self.drain_orphaned_session(lock_connection, own_client_id=session.client_id)

    def report_subscription(self, session: MqttSession, *, is_shared: bool) -> None:
        logger.info("mqtt_bridge_subscribed", client_id=session.client_id, is_shared=is_shared)
        self.subscribed.set()

    async def drain_orphaned_session(
        self, lock_connection: asyncpg.Connection, *, own_client_id: str
    ) -> None:
        """Mosquitto gives a disconnected session its share of the messages until it expires."""
        orphan = await lock_orphaned_session(lock_connection, own_client_id=own_client_id)
        if orphan is None:
            return
        async with connect_broker(self.settings.mqtt_url, orphan.client_id) as broker:
            await run_until_first_exit(
                Consumer(broker, self.session_factory).consume_messages(),
                broker.drain_subscriptions([TOPIC_FILTER, orphan.shared_topic_filter]),
            )
        await delete_session(lock_connection, client_id=orphan.client_id)
        logger.info("mqtt_session_drained", client_id=orphan.client_id)


async def wait_for_another_session(lock_connection: asyncpg.Connection) -> None:
    while True:
        await asyncio.sleep(SESSION_CHECK_INTERVAL_SEC)
        if await has_several_sessions(lock_connection):
            return

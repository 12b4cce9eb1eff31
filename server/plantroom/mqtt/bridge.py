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
from plantroom.mqtt.models import MqttSession
from plantroom.mqtt.sessions import claim_session, delete_session, lock_orphaned_session
from plantroom.tasks import run_until_first_exit

RECONNECT_DELAY_SEC = 0.5
ORPHAN_CHECK_INTERVAL_SEC = 2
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
                    self.maintain_share_group(lock_connection, broker, session),
                )
        finally:
            lock_connection.terminate()

    async def maintain_share_group(
        self, lock_connection: asyncpg.Connection, broker: BrokerConnection, session: MqttSession
    ) -> None:
        """Join the share group, then keep removing the sessions of stopped bridges from it.

        Mosquitto gives a disconnected session its share of the messages until the session expires.
        """
        await broker.add_subscription(session.topic_filter)
        logger.info("mqtt_bridge_subscribed", client_id=session.client_id)
        self.subscribed.set()
        while True:
            await asyncio.sleep(ORPHAN_CHECK_INTERVAL_SEC)
            orphan = await lock_orphaned_session(lock_connection, own_client_id=session.client_id)
            if orphan:
                await self.drain_session(orphan)
                await delete_session(lock_connection, client_id=orphan.client_id)
                logger.info("mqtt_session_drained", client_id=orphan.client_id)

    async def drain_session(self, session: MqttSession) -> None:
        async with connect_broker(self.settings.mqtt_url, session.client_id) as broker:
            await run_until_first_exit(
                Consumer(broker, self.session_factory).consume_messages(),
                broker.drain_subscription(session.topic_filter),
            )

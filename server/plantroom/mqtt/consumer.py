"""Moves the messages of one broker connection into the database."""

import asyncio
from uuid import UUID

from plantroom.clock import get_current_time
from plantroom.database import SessionFactory
from plantroom.mqtt.batching import BatchQueue, parse_message
from plantroom.mqtt.connection import BrokerConnection
from plantroom.mqtt.storage import report_dropped_messages, store_messages
from plantroom.tasks import run_until_first_exit

CONCURRENT_BATCH_COUNT = 4


class Consumer:
    def __init__(self, broker: BrokerConnection, session_factory: SessionFactory) -> None:
        self.broker = broker
        self.session_factory = session_factory
        self.queue = BatchQueue()
        self.queue_changed = asyncio.Event()

    async def consume_messages(self) -> None:
        """Run until the broker connection or the database fails, and raise that error."""
        await run_until_first_exit(
            self.broker.raise_on_disconnect(),
            self.receive_messages(),
            *(self.store_batches() for _ in range(CONCURRENT_BATCH_COUNT)),
        )

    async def receive_messages(self) -> None:
        while True:
            delivery = await self.broker.receive_delivery()
            topic_id = delivery.message.topic.removeprefix("plantroom/").removesuffix("/telemetry")
            try:
                gateway_id = UUID(topic_id)
            except ValueError:
                report_dropped_messages(topic_id, reason="unknown_gateway", message_count=1)
                self.broker.acknowledge_deliveries([delivery])
            else:
                self.queue.add_message(gateway_id, parse_message(delivery, get_current_time()))
                self.queue_changed.set()

    async def store_batches(self) -> None:
        while True:
            if batch := self.queue.take_batch():
                await store_messages(self.session_factory, batch.gateway_id, batch.messages)
                self.broker.acknowledge_deliveries(message.delivery for message in batch.messages)
                self.queue.finish_batch(batch)
                self.queue_changed.set()
            else:
                self.queue_changed.clear()
                await self.queue_changed.wait()

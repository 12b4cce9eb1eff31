"""One connection to the broker, as an asyncio interface to paho-mqtt's network thread.

It never reconnects: an acknowledgement is valid only on the connection that delivered the message.
"""

import asyncio
import ssl
import threading
from collections import deque
from collections.abc import AsyncIterator, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from urllib.parse import unquote

from paho.mqtt.client import Client, MQTTMessage
from paho.mqtt.enums import CallbackAPIVersion, MQTTProtocolVersion
from paho.mqtt.packettypes import PacketTypes
from paho.mqtt.properties import Properties
from paho.mqtt.reasoncodes import ReasonCode
from paho.mqtt.subscribeoptions import SubscribeOptions
from pydantic import AnyUrl

from plantroom.tasks import run_until_first_exit

DEFAULT_PORTS = {"mqtt": 1883, "mqtts": 8883}
KEEPALIVE_SEC = 30
SESSION_EXPIRY_SEC = 7 * 24 * 3600
DRAIN_IDLE_SEC = 1
MAX_IN_FLIGHT_MESSAGE_COUNT = 1000
MAX_BUFFERED_BYTES = 4 * 1024 * 1024
# Counted for each message beside its payload, so that the limit also bounds their number.
MESSAGE_OVERHEAD_BYTES = 1024

# The library does not annotate this constructor.
create_properties: Callable[[int], Properties] = Properties


class BrokerError(Exception):
    """The broker is unreachable or refused a request. The message is one line."""


@dataclass
class Delivery:
    message: MQTTMessage
    is_handled: bool = False


class ReceiveBuffer:
    """What the network thread hands to the event loop. The `handle_` methods run in that thread."""

    def __init__(self) -> None:
        self.loop = asyncio.get_running_loop()
        self.messages: asyncio.Queue[MQTTMessage] = asyncio.Queue()
        self.replies: asyncio.Queue[ReasonCode] = asyncio.Queue()
        self.disconnected = asyncio.Event()
        self.capacity_changed = threading.Condition()
        self.buffered_bytes = 0
        self.message_count = 0
        self.is_closed = False

    def handle_message(self, _client: Client, _userdata: object, message: MQTTMessage) -> None:
        # Blocking leaves a backlog at the broker. Its own in-flight limit does not cover QoS 0,
        # and Mosquitto 2.0.11 exceeds it.
        with self.capacity_changed:
            self.capacity_changed.wait_for(
                lambda: self.buffered_bytes < MAX_BUFFERED_BYTES or self.is_closed
            )
            self.buffered_bytes += len(message.payload) + MESSAGE_OVERHEAD_BYTES
        self.loop.call_soon_threadsafe(self.enqueue_message, message)

    def handle_reply(
        self,
        _client: Client,
        _userdata: object,
        _flags_or_packet_id: object,
        reasons: ReasonCode | list[ReasonCode],
        _properties: object,
    ) -> None:
        # Reason codes that report a failure are higher than the others.
        reason = max(reasons) if isinstance(reasons, list) else reasons
        self.loop.call_soon_threadsafe(self.replies.put_nowait, reason)

    def handle_disconnect(self, *_arguments: object) -> None:
        self.loop.call_soon_threadsafe(self.disconnected.set)

    def enqueue_message(self, message: MQTTMessage) -> None:
        self.message_count += 1
        self.messages.put_nowait(message)

    def release_message(self, message: MQTTMessage) -> None:
        self.messages.task_done()
        with self.capacity_changed:
            self.buffered_bytes -= len(message.payload) + MESSAGE_OVERHEAD_BYTES
            self.capacity_changed.notify()

    def unblock_thread(self) -> None:
        with self.capacity_changed:
            self.is_closed = True
            self.capacity_changed.notify()


class BrokerConnection:
    def __init__(self, client: Client, buffer: ReceiveBuffer) -> None:
        self.client = client
        self.buffer = buffer
        self.unacknowledged_deliveries: deque[Delivery] = deque()

    async def receive_delivery(self) -> Delivery:
        delivery = Delivery(await self.buffer.messages.get())
        self.unacknowledged_deliveries.append(delivery)
        return delivery

    def acknowledge_deliveries(self, deliveries: Iterable[Delivery]) -> None:
        """MQTT requires acknowledgements in order of receipt, so each waits for earlier ones."""
        for delivery in deliveries:
            delivery.is_handled = True
        while self.unacknowledged_deliveries and self.unacknowledged_deliveries[0].is_handled:
            message = self.unacknowledged_deliveries.popleft().message
            self.client.ack(message.mid, message.qos)
            self.buffer.release_message(message)

    async def replace_subscription(self, *, old: str, new: str) -> None:
        """Subscribe to the topic filter `new`, then end any subscription to `old`."""
        # A retained message was delivered when it was published, and would be stored again.
        options = SubscribeOptions(qos=1, retainHandling=SubscribeOptions.RETAIN_DO_NOT_SEND)
        # Sent together, because a message that is published between the two is delivered twice.
        self.client.subscribe(new, options=options)
        self.client.unsubscribe(old)
        await self.check_reply("the subscription")
        await self.check_reply("to end the subscription")

    async def remove_subscriptions(self, topic_filters: list[str]) -> None:
        self.client.unsubscribe(topic_filters)
        await self.check_reply("to end the subscription")

    async def drain_subscriptions(self, topic_filters: list[str]) -> None:
        """Unsubscribe, and return once every message that the broker queued is acknowledged."""
        await self.remove_subscriptions(topic_filters)
        previous_message_count = None
        while previous_message_count != self.buffer.message_count:
            previous_message_count = self.buffer.message_count
            await self.buffer.messages.join()
            # MQTT has no query for the queue's length. The reply to a repeated request shows that
            # the broker has seen the acknowledgements, and so has sent whatever it still had.
            await self.remove_subscriptions(topic_filters)
            await asyncio.sleep(DRAIN_IDLE_SEC)

    async def check_reply(self, request_name: str) -> None:
        reason = await self.buffer.replies.get()
        if reason.is_failure:
            raise BrokerError(f"the broker at MQTT_URL refused {request_name}: {reason}")

    async def raise_on_disconnect(self) -> None:
        await self.buffer.disconnected.wait()
        raise BrokerError("the connection to MQTT_URL was lost")


def create_client(url: AnyUrl, client_id: str, buffer: ReceiveBuffer) -> Client:
    client = Client(
        CallbackAPIVersion.VERSION2,
        client_id,
        protocol=MQTTProtocolVersion.MQTTv5,
        reconnect_on_failure=False,
        manual_ack=True,
    )
    if url.username:
        client.username_pw_set(unquote(url.username), unquote(url.password or ""))
    if url.scheme == "mqtts":
        client.tls_set_context(ssl.create_default_context())
    client.on_message = buffer.handle_message
    client.on_connect = client.on_subscribe = client.on_unsubscribe = buffer.handle_reply
    client.on_disconnect = buffer.handle_disconnect
    return client


def open_socket(client: Client, url: AnyUrl) -> None:
    properties = create_properties(PacketTypes.CONNECT)
    properties.SessionExpiryInterval = SESSION_EXPIRY_SEC
    properties.ReceiveMaximum = MAX_IN_FLIGHT_MESSAGE_COUNT
    host, port = (url.host or "").strip("[]"), url.port or DEFAULT_PORTS[url.scheme]
    try:
        client.connect(host, port, KEEPALIVE_SEC, clean_start=False, properties=properties)
    except OSError as error:
        raise BrokerError(f"cannot connect to MQTT_URL: {error}") from None


@asynccontextmanager
async def connect_broker(url: AnyUrl, client_id: str) -> AsyncIterator[BrokerConnection]:
    """Resume the persistent session `client_id`, or start it."""
    buffer = ReceiveBuffer()
    client = create_client(url, client_id, buffer)
    broker = BrokerConnection(client, buffer)
    await asyncio.to_thread(open_socket, client, url)
    client.loop_start()
    try:
        await run_until_first_exit(
            broker.check_reply("the connection"), broker.raise_on_disconnect()
        )
        yield broker
    finally:
        client.disconnect()
        buffer.unblock_thread()
        await asyncio.to_thread(client.loop_stop)

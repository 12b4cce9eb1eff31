"""The packets of Socket.IO v5 over Engine.IO v4 that this server uses.

It supports the WebSocket transport, the default namespace and text events without
acknowledgements. The first character of a packet is its Engine.IO type; in a message packet
(4), the second is its Socket.IO type.
"""

from typing import Literal
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from pydantic_core import to_json

from plantroom.schemas import Schema

OPEN = "0"
PING = "2"
PONG = "3"
CONNECT = "40"
EVENT = "42"
CONNECT_ERROR = "44"
CLOSE_PACKETS = ("1", "41")

PING_INTERVAL_SEC = 20
PING_TIMEOUT_SEC = 10
MAX_PACKET_BYTES = 16_384
MAX_WATCHED_EQUIPMENT_COUNT = 20


class HandshakeAuth(Schema):
    token: str


class WatchRequest(Schema):
    equipment_ids: set[UUID] = Field(max_length=MAX_WATCHED_EQUIPMENT_COUNT)


WATCH_EVENT_ADAPTER = TypeAdapter(tuple[Literal["equipment:watch"], WatchRequest])


def encode_packet(packet_type: str, content: object) -> str:
    return packet_type + to_json(content, by_alias=True).decode()


def encode_open(socket_id: str) -> str:
    return encode_packet(
        OPEN,
        {
            "sid": socket_id,
            "upgrades": [],
            "pingInterval": PING_INTERVAL_SEC * 1000,
            "pingTimeout": PING_TIMEOUT_SEC * 1000,
            "maxPayload": MAX_PACKET_BYTES,
        },
    )


def encode_event(name: str, data: object) -> str:
    return encode_packet(EVENT, [name, data])


def decode_handshake_token(packet: str) -> str | None:
    try:
        return HandshakeAuth.model_validate_json(packet.removeprefix(CONNECT)).token
    except ValidationError:
        return None


def decode_watch_request(packet: str) -> WatchRequest | None:
    try:
        return WATCH_EVENT_ADAPTER.validate_json(packet.removeprefix(EVENT))[1]
    except ValidationError:
        return None

"""The sockets connected to this process."""

import asyncio
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

import structlog

from plantroom.auth.principal import Principal, load_principal
from plantroom.auth.tokens import InvalidTokenError
from plantroom.database import SessionFactory
from plantroom.realtime.events import ACCESS_UPDATE_EVENT, Event
from plantroom.realtime.protocol import encode_event

MAX_QUEUED_PACKET_COUNT = 5000

logger = structlog.get_logger()


@dataclass(eq=False)
class Client:
    principal: Principal
    watched_equipment_ids: set[UUID] = field(default_factory=set)
    # The timestamp of the last `point:update` sent for each watched point.
    point_timestamps: dict[UUID, datetime] = field(default_factory=dict)
    packets: asyncio.Queue[str] = field(default_factory=asyncio.Queue)
    closed: asyncio.Event = field(default_factory=asyncio.Event)

    def send_packet(self, packet: str) -> None:
        """Queue `packet`. A client that is too far behind is closed; it refetches on reconnect."""
        if self.closed.is_set():
            return
        if self.packets.qsize() < MAX_QUEUED_PACKET_COUNT:
            self.packets.put_nowait(packet)
        else:
            logger.warning("slow_socket_closed", user_id=str(self.principal.user_id))
            self.closed.set()

    def is_recipient(self, event: Event) -> bool:
        if event.project_id:
            return self.principal.can_access_project(event.project_id)
        return self.principal.user_id == event.user_id


@dataclass
class Hub:
    session_factory: SessionFactory
    clients: set[Client] = field(default_factory=set)

    async def dispatch_event(self, event: Event) -> None:
        packet = encode_event(event.name, event.data)
        for client in [client for client in self.clients if client.is_recipient(event)]:
            if event.name == ACCESS_UPDATE_EVENT:
                await self.reload_principal(client)
            client.send_packet(packet)

    async def fetch_principal(self, auth_session_id: UUID) -> Principal:
        async with self.session_factory() as session:
            return await load_principal(session, auth_session_id=auth_session_id)

    async def reload_principal(self, client: Client) -> None:
        try:
            client.principal = await self.fetch_principal(client.principal.auth_session_id)
        except InvalidTokenError:
            client.closed.set()

    def close_clients(self) -> None:
        for client in self.clients:
            client.closed.set()

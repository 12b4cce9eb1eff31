"""The Socket.IO endpoint."""

import asyncio
import secrets

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from plantroom.auth.tokens import InvalidTokenError, decode_token
from plantroom.config import Settings
from plantroom.logs import log_failure
from plantroom.realtime import protocol
from plantroom.realtime.hub import Client, Hub
from plantroom.routing import AppSettings
from plantroom.tasks import run_until_first_exit

router = APIRouter()


@router.websocket("/socket.io/")
async def connect_socket(websocket: WebSocket, settings: AppSettings) -> None:
    """Serve one client. The ASGI server closes the connection when this returns."""
    hub: Hub = websocket.app.state.hub
    try:
        await websocket.accept()
        if client := await perform_handshake(websocket, hub, settings):
            await serve_client(websocket, hub, client)
    except WebSocketDisconnect:
        pass
    except Exception as error:
        # A client reconnects by itself after a close, but not after a CONNECT_ERROR packet.
        log_failure("socket_failed", error)


async def perform_handshake(websocket: WebSocket, hub: Hub, settings: Settings) -> Client | None:
    socket_id = secrets.token_urlsafe(15)
    await websocket.send_text(protocol.encode_open(socket_id))
    token = protocol.decode_handshake_token(await receive_packet(websocket))
    try:
        principal = await hub.fetch_principal(decode_token(token or "", settings.jwt_secret))
    except InvalidTokenError as error:
        refusal = {"message": error.response.code}
        await websocket.send_text(protocol.encode_packet(protocol.CONNECT_ERROR, refusal))
        return None
    client = Client(principal)
    client.send_packet(protocol.encode_packet(protocol.CONNECT, {"sid": socket_id}))
    return client


async def serve_client(websocket: WebSocket, hub: Hub, client: Client) -> None:
    hub.clients.add(client)
    try:
        await run_until_first_exit(
            read_packets(websocket, client),
            write_packets(websocket, client),
            send_pings(hub, client),
            client.closed.wait(),
        )
    finally:
        hub.clients.remove(client)


async def receive_packet(websocket: WebSocket) -> str:
    """Return the next packet, or raise `WebSocketDisconnect` if the client closed or timed out."""
    try:
        async with asyncio.timeout(protocol.PING_INTERVAL_SEC + protocol.PING_TIMEOUT_SEC):
            packet: str | None = (await websocket.receive()).get("text")
    except TimeoutError:
        packet = None
    if packet is None or packet in protocol.CLOSE_PACKETS:
        raise WebSocketDisconnect
    return packet


async def read_packets(websocket: WebSocket, client: Client) -> None:
    while True:
        packet = await receive_packet(websocket)
        if packet != protocol.PONG and (request := protocol.decode_watch_request(packet)):
            client.watched_equipment_ids = request.equipment_ids
            client.point_timestamps.clear()


async def write_packets(websocket: WebSocket, client: Client) -> None:
    while True:
        await websocket.send_text(await client.packets.get())


async def send_pings(hub: Hub, client: Client) -> None:
    while True:
        await asyncio.sleep(protocol.PING_INTERVAL_SEC)
        client.send_packet(protocol.PING)
        # No event announces the expiry of a token.
        await hub.reload_principal(client)

"""A minimal Socket.IO client."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

TIMEOUT_SEC = 10


class SocketClient:
    def __init__(self, websocket, handshake_reply):
        self.websocket = websocket
        self.handshake_reply = handshake_reply

    async def emit_event(self, name, data):
        await self.websocket.send("42" + json.dumps([name, data]))

    async def receive_event(self, name):
        """Return the data of the next event called `name`, skipping all other packets."""
        async with asyncio.timeout(TIMEOUT_SEC):
            while True:
                packet = await self.websocket.recv()
                if packet.startswith(f'42["{name}"'):
                    return json.loads(packet[2:])[1]

    async def wait_until_closed(self):
        """Return the WebSocket close code."""
        await asyncio.wait_for(self.websocket.wait_closed(), TIMEOUT_SEC)
        return self.websocket.close_code


@asynccontextmanager
async def connect_socket(client):
    """Connect with the token of the `ApiClient` `client`."""
    url = f"ws://127.0.0.1:{client.app.state.port}/socket.io/?EIO=4&transport=websocket"
    async with connect(url, proxy=None) as websocket:
        await websocket.recv()
        await websocket.send("40" + json.dumps({"token": client.token}))
        yield SocketClient(websocket, await websocket.recv())

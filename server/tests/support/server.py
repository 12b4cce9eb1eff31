import asyncio
import socket
from contextlib import asynccontextmanager, nullcontext

import uvicorn


async def wait_until(predicate, timeout_sec=10, interval_sec=0.02):
    """Poll `predicate`, which may be a coroutine function, and return its first true result."""
    async with asyncio.timeout(timeout_sec):
        while True:
            result = predicate()
            if result := await result if asyncio.iscoroutine(result) else result:
                return result
            await asyncio.sleep(interval_sec)


class EmbeddedServer(uvicorn.Server):
    def capture_signals(self):
        """Leave Ctrl-C to pytest."""
        return nullcontext()


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port in this event loop, and yield the port."""
    server = EmbeddedServer(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            await task

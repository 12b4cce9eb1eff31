"""Real processes on a temporary database of their own."""

import asyncio
import itertools
import json
import time
from contextlib import asynccontextmanager, suppress
from functools import partial
from uuid import uuid4

import httpx
import psutil
from sqlalchemy import text

from dev import processes
from dev.databases import execute_on_server, quote_database_name
from tests.support import server as server_support

# A busy machine only delays a test; the timeout is reached when a test fails.
TIMEOUT_SEC = 120

wait_until = partial(server_support.wait_until, timeout_sec=TIMEOUT_SEC)


class Deployment:
    """`app` is not served and runs no jobs. Fixtures create and read records through it."""

    def __init__(self, app, environment, log_directory, exit_stack):
        self.app = app
        self.environment = environment
        self.log_directory = log_directory
        self.exit_stack = exit_stack

    def create_log_path(self):
        return self.log_directory / f"{uuid4().hex}.log"

    def read_logs(self):
        return "".join(path.read_text() for path in self.log_directory.glob("*.log"))

    async def wait_for_log(self, event):
        await wait_until(lambda: json.dumps(event) in self.read_logs())

    async def start_server(self, **options):
        """Start `run-server`, and point `connect_socket` at it."""
        log_file = self.exit_stack.enter_context(self.create_log_path().open("wb"))
        server = await self.exit_stack.enter_async_context(
            processes.start_server(self.environment, log_file=log_file, **options)
        )
        self.app.state.port = server.port
        return server

    async def start_bridge(self):
        return await self.exit_stack.enter_async_context(
            processes.start_bridge(self.environment, log_path=self.create_log_path())
        )

    async def open_client(self, url, user):
        """Return a client with the credentials of `user`, which opens a connection per request."""
        client = httpx.AsyncClient(
            base_url=url,
            headers={"Connection": "close", "Authorization": f"Bearer {user.token}"},
            timeout=TIMEOUT_SEC,
            trust_env=False,
        )
        return await self.exit_stack.enter_async_context(client)

    async def fetch_column(self, statement):
        async with self.app.state.session_factory() as session:
            return list(await session.scalars(text(statement)))

    async def fetch_values(self):
        return await self.fetch_column("SELECT value FROM readings ORDER BY ts")

    @asynccontextmanager
    async def block_ingest(self):
        """Lock `readings`. Yield a function that waits until an uncommitted ingest is blocked."""
        statement = (
            "SELECT pid FROM pg_stat_activity WHERE datname = current_database()"
            " AND wait_event_type = 'Lock' AND query ~* '(INSERT INTO|COPY) \"?readings'"
        )
        async with self.app.state.session_factory() as session:
            await session.execute(text("LOCK TABLE readings IN SHARE MODE"))
            yield lambda: wait_until(lambda: self.fetch_column(statement))

    @asynccontextmanager
    async def disconnect_database(self):
        """End every connection to this deployment's database, and refuse new ones."""
        database_url = self.environment["DATABASE_URL"]
        name = quote_database_name(database_url)
        [database_oid] = await self.fetch_column(
            "SELECT oid FROM pg_database WHERE datname = current_database()"
        )
        await execute_on_server(database_url, f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        await execute_on_server(
            database_url,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            f" WHERE datid = {database_oid} AND backend_type = 'client backend'",
        )
        yield
        await execute_on_server(database_url, f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def kill_workers(server):
    for child in psutil.Process(server.process.pid).children():
        if "--multiprocessing-fork" in child.cmdline():
            child.kill()


class Sender:
    """Posts readings above the alarm limit from concurrent tasks, and never repeats one."""

    def __init__(self, client):
        self.client = client
        self.values = itertools.count(100)
        self.first_timestamp = int(time.time() * 1000)
        self.acknowledged_values = set()
        self.status_codes = set()
        self.is_running = True

    async def send_readings(self):
        while self.is_running:
            value = next(self.values)
            entry = {"ts": self.first_timestamp + value, "values": {"temperature": value}}
            with suppress(httpx.TransportError):
                response = await self.client.post("/readings", json={"CH-01": [entry]})
                self.status_codes.add(response.status_code)
                if response.is_success:
                    self.acknowledged_values.add(value)

    async def wait_for_acknowledgements(self):
        expected_count = len(self.acknowledged_values) + 10
        await wait_until(lambda: len(self.acknowledged_values) >= expected_count)


@asynccontextmanager
async def run_sender(client):
    sender = Sender(client)
    tasks = [asyncio.create_task(sender.send_readings()) for _ in range(3)]
    try:
        await sender.wait_for_acknowledgements()
        yield sender
    finally:
        sender.is_running = False
        await asyncio.gather(*tasks)

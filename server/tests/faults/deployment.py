"""Real processes on a temporary database of their own."""

from contextlib import asynccontextmanager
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

wait_until = partial(server_support.wait_until, timeout_sec=TIMEOUT_SEC, interval_sec=0.1)


class Deployment:
    """`app` is not served and runs no jobs. Fixtures create and read records through it."""

    def __init__(self, app, environment, log_directory):
        self.app = app
        self.environment = environment
        self.log_directory = log_directory

    def create_log_path(self):
        return self.log_directory / f"{uuid4().hex}.log"

    def read_log_lines(self):
        """Return the lines of every process, without one that is still being written."""
        paths = self.log_directory.glob("*.log")
        return [line for path in paths for line in path.read_text().split("\n")[:-1]]

    def count_log_lines(self, substring):
        return sum(substring in line for line in self.read_log_lines())

    @asynccontextmanager
    async def expect_log_lines(self, substring, line_count=1):
        """On exit, wait until `line_count` lines with `substring` are logged after entry."""
        expected_count = self.count_log_lines(substring) + line_count
        yield
        await wait_until(lambda: self.count_log_lines(substring) >= expected_count)

    @asynccontextmanager
    async def start_server(self, *, worker_count=1, **settings):
        with self.create_log_path().open("wb") as log_file:
            async with processes.start_server(
                self.environment | settings, worker_count=worker_count, log_file=log_file
            ) as server:
                yield server

    def start_bridge(self, mqtt_url):
        environment = self.environment | {"MQTT_URL": mqtt_url}
        return processes.start_bridge(environment, log_path=self.create_log_path())

    async def fetch_column(self, statement, **parameters):
        async with self.app.state.session_factory() as session:
            return list(await session.scalars(text(statement), parameters))

    async def fetch_values(self, point):
        return await self.fetch_column(
            "SELECT value FROM readings JOIN points USING (series_id) WHERE id = :id ORDER BY ts",
            id=point["id"],
        )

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


def create_client(server, user):
    """Return a client with the credentials of `user`, which keeps no connection open."""
    return httpx.AsyncClient(
        base_url=server.url,
        headers={"Connection": "close", "Authorization": f"Bearer {user.token}"},
        timeout=TIMEOUT_SEC,
        trust_env=False,
    )


def kill_workers(server):
    for child in psutil.Process(server.process.pid).children():
        if "--multiprocessing-fork" in child.cmdline():
            child.kill()

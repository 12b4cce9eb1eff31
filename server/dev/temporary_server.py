"""A server on a temporary database, for the end-to-end tests: `python -m dev.temporary_server`.

It prints its settings as one line of JSON. It then runs each line of standard input, a JSON string,
as SQL, and answers with one line. At the end of the input it stops and drops the database.
"""

import asyncio
import json
import sys
import tempfile
from contextlib import AsyncExitStack
from pathlib import Path

import asyncpg
import typer

from dev.databases import create_temporary_database
from dev.processes import (
    ServerProcess,
    build_environment,
    find_free_port,
    start_module,
    wait_until_healthy,
)


async def serve_until_end_of_input(*, smtp_port: int, is_demo: bool) -> None:
    async with AsyncExitStack() as stack:
        database_url = await stack.enter_async_context(create_temporary_database())
        upload_directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        environment = build_environment(
            database_url=database_url, upload_directory=upload_directory, smtp_port=smtp_port
        )

        async def start_process(*arguments: str) -> asyncio.subprocess.Process:
            return await stack.enter_async_context(
                start_module(*arguments, environment=environment)
            )

        if is_demo and await (await start_process("dev.seed")).wait() != 0:
            raise RuntimeError("dev.seed failed")
        port = find_free_port()
        server = ServerProcess(
            f"http://127.0.0.1:{port}", port, await start_process("dev.server", f"--port={port}")
        )
        await wait_until_healthy(server)
        if is_demo:
            await start_process("dev.simulator", server.url)

        print(json.dumps({"url": server.url, "environment": environment}), flush=True)
        await execute_input_statements(database_url)


async def execute_input_statements(database_url: str) -> None:
    async with asyncpg.create_pool(database_url, min_size=1, max_size=1) as pool:
        while line := await asyncio.to_thread(sys.stdin.readline):
            try:
                reply = {"status": await pool.execute(json.loads(line))}
            except asyncpg.PostgresError as error:
                reply = {"error": str(error)}
            print(json.dumps(reply), flush=True)


def run_temporary_server(smtp_port: int, demo: bool = False) -> None:
    asyncio.run(serve_until_end_of_input(smtp_port=smtp_port, is_demo=demo))


if __name__ == "__main__":
    typer.run(run_temporary_server)

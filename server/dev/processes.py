"""Runs real server, bridge and broker processes, for benchmarks and tests."""

import asyncio
import os
import secrets
import shutil
import socket
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import httpx

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SEC = 120
MOSQUITTO_PATH = shutil.which("mosquitto") or shutil.which("mosquitto", path="/usr/sbin")


@dataclass(frozen=True)
class ServerProcess:
    url: str
    port: int
    process: asyncio.subprocess.Process


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def build_environment(
    *, database_url: str, upload_directory: Path, smtp_port: int
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": secrets.token_urlsafe(32),
        "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
        "MAIL_FROM": "Plantroom <plantroom@example.com>",
        "UPLOAD_DIRECTORY": str(upload_directory),
    }


@asynccontextmanager
async def start_module(
    *arguments: str, environment: Mapping[str, str], log_file: IO[bytes] | None = None
) -> AsyncIterator[asyncio.subprocess.Process]:
    """Run `python -m` with `arguments`, and stop the process on exit."""
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", *arguments),
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment},
        stderr=log_file,
    )
    try:
        yield process
    finally:
        await stop_process(process)


async def stop_process(process: asyncio.subprocess.Process) -> None:
    with suppress(ProcessLookupError):
        process.terminate()
    await process.wait()


@asynccontextmanager
async def start_server(
    environment: Mapping[str, str],
    *,
    port: int | None = None,
    worker_count: int = 1,
    log_file: IO[bytes] | None = None,
) -> AsyncIterator[ServerProcess]:
    port = port or find_free_port()
    arguments = ("plantroom", "run-server", f"--port={port}", f"--workers={worker_count}")
    async with start_module(*arguments, environment=environment, log_file=log_file) as process:
        server = ServerProcess(f"http://127.0.0.1:{port}", port, process)
        await wait_until_healthy(server)
        yield server


async def wait_until_healthy(server: ServerProcess) -> None:
    async with asyncio.timeout(STARTUP_TIMEOUT_SEC), httpx.AsyncClient(trust_env=False) as client:
        while server.process.returncode is None:
            with suppress(httpx.TransportError):
                if (await client.get(f"{server.url}/health")).is_success:
                    return
            await asyncio.sleep(0.1)
    raise RuntimeError(f"run-server exited with code {server.process.returncode}")


@asynccontextmanager
async def start_bridge(
    environment: Mapping[str, str], *, log_path: Path
) -> AsyncIterator[asyncio.subprocess.Process]:
    """Run `run-mqtt-bridge`, and yield once it has subscribed."""
    with log_path.open("wb") as log_file:
        arguments = ("plantroom", "run-mqtt-bridge")
        async with start_module(*arguments, environment=environment, log_file=log_file) as process:
            await wait_until_logged(process, log_path, "mqtt_bridge_subscribed")
            yield process


@asynccontextmanager
async def start_mosquitto(directory: Path) -> AsyncIterator[asyncio.subprocess.Process]:
    """Run Mosquitto on the `mosquitto.conf` of `directory`, and yield once it listens."""
    log_path = directory / "mosquitto.log"
    with log_path.open("wb") as log_file:
        process = await asyncio.create_subprocess_exec(
            MOSQUITTO_PATH or "mosquitto", "-c", "mosquitto.conf", cwd=directory, stderr=log_file
        )
    try:
        await wait_until_logged(process, log_path, " running\n")
        yield process
    finally:
        await stop_process(process)


async def wait_until_logged(process: asyncio.subprocess.Process, log_path: Path, text: str) -> None:
    async with asyncio.timeout(STARTUP_TIMEOUT_SEC):
        while text not in (log := await asyncio.to_thread(log_path.read_text)):
            if process.returncode is not None:
                raise RuntimeError(f"the process exited with code {process.returncode}: {log}")
            await asyncio.sleep(0.02)

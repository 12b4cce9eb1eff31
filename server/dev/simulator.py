"""Sends the demo's live readings through POST /readings: `python -m dev.simulator SERVER_URL`.

It reads the demo's creation time from DATABASE_URL, so that its counters continue the seeded ones.
"""

import asyncio
import time
from datetime import datetime

import httpx
import numpy as np
import typer

from dev.databases import get_database_url
from dev.demo.counters import load_creation_time
from dev.demo.readings import build_entries
from dev.demo.sites import SITES, Site, list_equipment
from plantroom.database import open_database

SEND_INTERVAL_SEC = 10
RETRY_DELAY_SEC = 1


def send_current_readings(
    client: httpx.Client, site: Site, *, started_at: float, created_at: datetime
) -> None:
    timestamps = np.array([time.time()])
    payload = {
        code: [{"ts": ts, "values": values}]
        for equipment in list_equipment(site)
        for code, ts, values in build_entries(
            equipment, timestamps, started_at=started_at, created_at=created_at
        )
    }
    headers = {"Authorization": f"Bearer {site.api_key}"}
    response = client.post("/readings", json=payload, headers=headers)
    if response.is_error:
        typer.echo(f"POST /readings for {site.key} returned {response.status_code}", err=True)


async def fetch_creation_time() -> datetime:
    async with open_database(get_database_url()) as session_factory, session_factory() as session:
        return await load_creation_time(session)


def run_simulator(server_url: str) -> None:
    created_at = asyncio.run(fetch_creation_time())
    started_at = time.time()
    with httpx.Client(base_url=server_url, trust_env=False) as client:
        while True:
            try:
                for site in SITES:
                    send_current_readings(
                        client, site, started_at=started_at, created_at=created_at
                    )
            except httpx.TransportError:  # The server is starting or restarting.
                time.sleep(RETRY_DELAY_SEC)
            else:
                time.sleep(SEND_INTERVAL_SEC)


if __name__ == "__main__":
    typer.run(run_simulator)

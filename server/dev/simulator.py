"""Sends the demo's live readings through POST /readings: `python -m dev.simulator SERVER_URL`."""

import time

import httpx
import numpy as np
import typer

from dev.demo.readings import build_entries
from dev.demo.sites import SITES, Site, list_equipment

SEND_INTERVAL_SEC = 10
RETRY_DELAY_SEC = 1


def send_current_readings(client: httpx.Client, site: Site, *, started_at: float) -> None:
    timestamps = np.array([time.time()])
    payload = {
        code: [{"ts": ts, "values": values}]
        for equipment in list_equipment(site)
        for code, ts, values in build_entries(equipment, timestamps, started_at=started_at)
    }
    headers = {"Authorization": f"Bearer {site.api_key}"}
    response = client.post("/readings", json=payload, headers=headers)
    if response.is_error:
        typer.echo(f"POST /readings for {site.key} returned {response.status_code}", err=True)


def run_simulator(server_url: str) -> None:
    started_at = time.time()
    with httpx.Client(base_url=server_url, trust_env=False) as client:
        while True:
            try:
                for site in SITES:
                    send_current_readings(client, site, started_at=started_at)
            except httpx.TransportError:  # The server is starting or restarting.
                time.sleep(RETRY_DELAY_SEC)
            else:
                time.sleep(SEND_INTERVAL_SEC)


if __name__ == "__main__":
    typer.run(run_simulator)

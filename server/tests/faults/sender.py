import asyncio
import itertools
import time
from contextlib import asynccontextmanager, suppress

import httpx

from tests.faults.deployment import wait_until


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

import asyncio
import signal

import typer

from plantroom.config import BridgeSettings, load_settings
from plantroom.database import open_database
from plantroom.garbage_collection import tune_garbage_collector
from plantroom.logs import configure_logging
from plantroom.metrics import serve_metrics
from plantroom.mqtt.bridge import Bridge
from plantroom.preflight import check_database
from plantroom.tasks import run_until_first_exit

commands = typer.Typer()


@commands.command()
def run_mqtt_bridge() -> None:
    """Store the readings that gateways publish to the broker at MQTT_URL."""
    settings = load_settings(BridgeSettings)
    asyncio.run(check_database(settings.database_url))
    configure_logging()
    tune_garbage_collector()
    with serve_metrics(settings):
        asyncio.run(run_until_signal(settings))


async def run_until_signal(settings: BridgeSettings) -> None:
    loop = asyncio.get_running_loop()
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: loop.call_soon_threadsafe(stop_requested.set))
    async with open_database(settings.database_url) as session_factory:
        bridge = Bridge(settings, session_factory)
        await run_until_first_exit(bridge.run_forever(), stop_requested.wait())

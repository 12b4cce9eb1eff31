"""Mosquitto on a loopback port, with the configuration files of deploy/mosquitto."""

import asyncio
import getpass
import json
import shutil
import subprocess
from pathlib import Path
from urllib.parse import quote

from paho.mqtt import publish
from paho.mqtt.enums import MQTTProtocolVersion

from dev.processes import SERVER_DIRECTORY, find_free_port

BRIDGE_USERNAME = "plantroom-bridge"
PASSWORD = "pass/word@1"


class Broker:
    def __init__(self, directory: Path, *gateway_ids: str) -> None:
        self.directory = directory
        self.port = find_free_port()
        self.url = f"mqtt://{BRIDGE_USERNAME}:{quote(PASSWORD, safe='')}@127.0.0.1:{self.port}"
        shutil.copytree(SERVER_DIRECTORY / "deploy/mosquitto", directory)
        (directory / "conf.d").mkdir()
        # Started as root, Mosquitto would change to a user who cannot write to `directory`.
        (directory / "conf.d/listener.conf").write_text(
            f"user {getpass.getuser()}\nlistener {self.port} 127.0.0.1\n"
        )
        password_path = directory / "passwords"
        password_path.touch(0o600)
        usernames = [BRIDGE_USERNAME, *gateway_ids]
        password_path.write_text("".join(f"{username}:{PASSWORD}\n" for username in usernames))
        subprocess.run(["mosquitto_passwd", "-U", password_path], check=True)

    async def publish_payloads(
        self, gateway_id: str, *payloads: object, username: str | None = None
    ) -> None:
        """Publish at QoS 1, and return once the broker has answered every message."""
        messages: publish.MessagesList = [
            {
                "topic": f"plantroom/{gateway_id}/telemetry",
                "payload": payload if isinstance(payload, bytes) else json.dumps(payload),
                "qos": 1,
            }
            for payload in payloads
        ]
        await asyncio.to_thread(
            publish.multiple,
            messages,
            "127.0.0.1",
            self.port,
            auth={"username": username or gateway_id, "password": PASSWORD},
            protocol=MQTTProtocolVersion.MQTTv311,
        )

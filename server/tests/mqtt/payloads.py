import json
import time

from paho.mqtt.client import MQTTMessage

from plantroom.mqtt.batching import parse_message
from plantroom.mqtt.connection import Delivery


def build_payloads(values):
    """Return one payload for CH-01's temperature per value, a millisecond apart, ending now."""
    first_timestamp = int(time.time() * 1000) - len(values)
    return [
        {"CH-01": [{"ts": first_timestamp + index, "values": {"temperature": value}}]}
        for index, value in enumerate(values)
    ]


def build_parsed_message(payload, now):
    message = MQTTMessage()
    message.payload = payload if isinstance(payload, bytes) else json.dumps(payload).encode()
    return parse_message(Delivery(message), now)

import pytest

from dev.processes import MOSQUITTO_PATH

requires_mosquitto = pytest.mark.skipif(
    MOSQUITTO_PATH is None, reason="mosquitto is neither on PATH nor in /usr/sbin"
)

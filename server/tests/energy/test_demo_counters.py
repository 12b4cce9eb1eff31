from datetime import UTC, datetime

import numpy as np
import pytest

from dev.demo.counters import compute_counter
from dev.demo.sites import RIVERSIDE, list_meters

CREATED_AT = datetime(2026, 6, 10, tzinfo=UTC)


@pytest.mark.parametrize("meter", list_meters(RIVERSIDE), ids=lambda meter: meter.code)
def test_simulator_and_seed_compute_the_same_counter(meter):
    timestamps = CREATED_AT.timestamp() + np.array([0, 10, 3600, 90 * 86_400])
    simulated_values = [
        compute_counter(meter, np.array([timestamp]), created_at=CREATED_AT)[0]
        for timestamp in timestamps
    ]
    assert simulated_values == compute_counter(meter, timestamps, created_at=CREATED_AT).tolist()

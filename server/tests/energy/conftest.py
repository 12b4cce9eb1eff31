from functools import partial

import pytest

from plantroom.telemetry.retention import MIN_IDLE_TIME
from tests.energy.support import create_meter, fetch_report


@pytest.fixture
async def meter(clock, admin, equipment):
    return await create_meter(admin, equipment)


@pytest.fixture
def get_report(manager, project, meter):
    return partial(fetch_report, manager, project)


@pytest.fixture
def compact_history(clock, run_job):
    async def run_history_jobs():
        clock.shift(MIN_IDLE_TIME)
        for name in ("refresh_meters", "roll_up_readings", "compact_readings"):
            await run_job(name)

    return run_history_jobs

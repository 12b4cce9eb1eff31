from plantroom.config import Settings
from plantroom.energy.refresh import refresh_meters
from plantroom.jobs.runner import Job
from plantroom.telemetry.retention import compact_readings, delete_orphaned_history
from plantroom.telemetry.rollups import roll_up_readings

ENERGY_JOB = Job("refresh_meters", 1, refresh_meters)
ROLLUP_JOB = Job("roll_up_readings", 2, roll_up_readings)


def build_history_jobs(settings: Settings) -> list[Job]:
    return [
        ENERGY_JOB,
        ROLLUP_JOB,
        Job("compact_readings", 600, compact_readings),
        Job("delete_orphaned_history", 86_400, delete_orphaned_history),
    ]

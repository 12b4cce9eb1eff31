from plantroom.config import Settings
from plantroom.jobs.runner import Job
from plantroom.telemetry.retention import compact_readings, delete_orphaned_history
from plantroom.telemetry.rollups import roll_up_readings

ROLLUP_JOB = Job("roll_up_readings", 2, roll_up_readings)


def build_history_jobs(settings: Settings) -> list[Job]:
    return [
        ROLLUP_JOB,
        Job("compact_readings", 600, compact_readings),
        Job("delete_orphaned_history", 86_400, delete_orphaned_history),
    ]

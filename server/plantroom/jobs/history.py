from plantroom.config import Settings
from plantroom.jobs.runner import Job


def build_history_jobs(settings: Settings) -> list[Job]:
    return []

from plantroom.config import Settings
from plantroom.jobs.runner import Job


def build_alerting_jobs(settings: Settings) -> list[Job]:
    return []

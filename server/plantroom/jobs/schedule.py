"""Every scheduled job, with its interval."""

from functools import partial

from plantroom.alarms.breaches import expire_delays
from plantroom.alarms.offline import detect_offline_equipment
from plantroom.auth.service import delete_expired_credentials
from plantroom.config import Settings
from plantroom.early_warnings.checks import check_early_warnings
from plantroom.idempotency.service import delete_expired_keys
from plantroom.jobs.alerting import build_alerting_jobs
from plantroom.jobs.history import build_history_jobs
from plantroom.jobs.runner import Job
from plantroom.jobs.work import build_work_jobs
from plantroom.mail.service import deliver_next_mail

EARLY_WARNING_JOB = Job("check_early_warnings", 5, check_early_warnings)


def build_jobs(settings: Settings) -> list[Job]:
    return [
        Job("delete_expired_credentials", 60, delete_expired_credentials),
        Job("delete_expired_keys", 3600, delete_expired_keys),
        Job("deliver_mail", 1, partial(deliver_next_mail, settings=settings)),
        Job("detect_offline_equipment", 3, detect_offline_equipment),
        Job("expire_delays", 1, expire_delays),
        EARLY_WARNING_JOB,
        *build_alerting_jobs(settings),
        *build_history_jobs(settings),
        *build_work_jobs(settings),
    ]

"""Every scheduled job, with its interval."""

from functools import partial

from plantroom.alarms.breaches import expire_delays
from plantroom.alarms.escalation import escalate_alarms
from plantroom.alarms.maintenance import expire_windows, refresh_all_planned_tags
from plantroom.alarms.offline import detect_offline_equipment
from plantroom.alarms.pushes import dispatch_pushes
from plantroom.auth.service import delete_expired_credentials
from plantroom.config import Settings
from plantroom.early_warnings.checks import check_early_warnings
from plantroom.energy.refresh import refresh_meters
from plantroom.files.cleanup import remove_deleted_project_files
from plantroom.idempotency.service import delete_expired_keys
from plantroom.inspections.scheduling import generate_due_rounds, mark_overdue_rounds
from plantroom.jobs.runner import Job
from plantroom.mail.service import deliver_next_mail
from plantroom.maintenance_plans.scheduling import raise_due_planned_orders
from plantroom.notifications.relay import deliver_relay_pushes
from plantroom.telemetry.retention import compact_readings, delete_orphaned_history
from plantroom.telemetry.rollups import roll_up_readings

# The demo seed also runs these.
ENERGY_JOB = Job("refresh_meters", 1, refresh_meters)
ROLLUP_JOB = Job("roll_up_readings", 2, roll_up_readings)
EARLY_WARNING_JOB = Job("check_early_warnings", 5, check_early_warnings)


def build_jobs(settings: Settings) -> list[Job]:
    relay_url = settings.push_relay_url
    remove_files = partial(remove_deleted_project_files, upload_directory=settings.upload_directory)
    jobs = [
        Job("expire_delays", 1, expire_delays),
        Job("detect_offline_equipment", 3, detect_offline_equipment),
        Job("dispatch_pushes", 1, partial(dispatch_pushes, has_relay=relay_url is not None)),
        Job("escalate_alarms", 5, escalate_alarms),
        Job("expire_maintenance_windows", 3, expire_windows),
        Job("refresh_planned_tags", 3, refresh_all_planned_tags),
        Job("deliver_mail", 1, partial(deliver_next_mail, settings=settings)),
        ENERGY_JOB,
        ROLLUP_JOB,
        EARLY_WARNING_JOB,
        Job("generate_due_rounds", 10, generate_due_rounds),
        Job("mark_overdue_rounds", 10, mark_overdue_rounds),
        Job("raise_due_planned_orders", 60, raise_due_planned_orders),
        Job("compact_readings", 600, compact_readings),
        Job("delete_orphaned_history", 86_400, delete_orphaned_history),
        Job("delete_expired_credentials", 60, delete_expired_credentials),
        Job("delete_expired_keys", 3600, delete_expired_keys),
        Job("remove_deleted_project_files", 60, remove_files),
    ]
    if relay_url:
        deliver_pushes = partial(deliver_relay_pushes, relay_url=str(relay_url))
        jobs.append(Job("deliver_relay_pushes", 1, deliver_pushes))
    return jobs

"""The jobs of push, escalation and maintenance windows."""

from functools import partial

from plantroom.alarms.escalation import escalate_alarms
from plantroom.alarms.maintenance import expire_windows, refresh_all_planned_tags
from plantroom.alarms.pushes import dispatch_pushes
from plantroom.config import Settings
from plantroom.jobs.runner import Job
from plantroom.notifications.relay import deliver_relay_pushes


def build_alerting_jobs(settings: Settings) -> list[Job]:
    relay_url = settings.push_relay_url
    jobs = [
        Job("dispatch_pushes", 1, partial(dispatch_pushes, has_relay=relay_url is not None)),
        Job("escalate_alarms", 5, escalate_alarms),
        Job("expire_maintenance_windows", 3, expire_windows),
        Job("refresh_planned_tags", 3, refresh_all_planned_tags),
    ]
    if relay_url:
        deliver_pushes = partial(deliver_relay_pushes, relay_url=str(relay_url))
        jobs.append(Job("deliver_relay_pushes", 1, deliver_pushes))
    return jobs

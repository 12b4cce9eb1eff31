from functools import partial

from plantroom.config import Settings
from plantroom.files.cleanup import remove_deleted_project_files
from plantroom.inspections.scheduling import generate_due_rounds, mark_overdue_rounds
from plantroom.jobs.runner import Job
from plantroom.maintenance_plans.scheduling import raise_due_planned_orders


def build_work_jobs(settings: Settings) -> list[Job]:
    remove_files = partial(remove_deleted_project_files, upload_directory=settings.upload_directory)
    return [
        Job("generate_due_rounds", 10, generate_due_rounds),
        Job("mark_overdue_rounds", 10, mark_overdue_rounds),
        Job("raise_due_planned_orders", 60, raise_due_planned_orders),
        Job("remove_deleted_project_files", 60, remove_files),
    ]

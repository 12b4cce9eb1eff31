"""Runs jobs. Every process schedules every job, and an advisory lock admits one at a time."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.clock import get_current_time
from plantroom.database import SessionFactory
from plantroom.logs import log_failure
from plantroom.metrics import JOB_DURATION, JOB_FAILURES

LOCK_STATEMENT = text("SELECT pg_try_advisory_xact_lock(hashtext(:key))")
SCHEDULE_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class Job:
    """`run_batch` finds its own work in the database, so repeating it changes nothing.

    It runs in one transaction, and returns True to be called again at once in a new one.
    """

    name: str
    interval_sec: int
    run_batch: Callable[[AsyncSession, datetime], Awaitable[bool | None]]


async def run_job(job: Job, session_factory: SessionFactory) -> None:
    has_more_work: bool | None = True
    while has_more_work:
        async with session_factory.begin() as session:
            if not await session.scalar(LOCK_STATEMENT, {"key": f"job:{job.name}"}):
                return
            with JOB_DURATION.labels(job.name).time():
                has_more_work = await job.run_batch(session, get_current_time())


async def run_job_with_logging(job: Job, session_factory: SessionFactory) -> None:
    try:
        await run_job(job, session_factory)
    except Exception as error:
        JOB_FAILURES.labels(job.name).inc()
        log_failure("job_failed", error, job=job.name)


@asynccontextmanager
async def schedule_jobs(
    jobs: Sequence[Job], session_factory: SessionFactory
) -> AsyncIterator[None]:
    # APScheduler cannot await its running jobs at shutdown, so their tasks are tracked here.
    tasks: dict[str, asyncio.Task[None]] = {}

    async def start_job(job: Job) -> None:
        if job.name not in tasks or tasks[job.name].done():
            tasks[job.name] = asyncio.create_task(run_job_with_logging(job, session_factory))

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for index, job in enumerate(jobs):
        await start_job(job)
        # A job is due at the same instant in every process, so that the lock skips all runs but
        # one. Different jobs are spread over the second, to avoid a burst that delays requests.
        start_date = SCHEDULE_ORIGIN + timedelta(seconds=index / len(jobs))
        scheduler.add_job(
            start_job, "interval", [job], seconds=job.interval_sec, start_date=start_date
        )
    scheduler.start()
    try:
        yield
    finally:
        # APScheduler logs an error if the shutdown cancels a `start_job` call that is already due.
        scheduler.pause()
        await asyncio.sleep(0)
        scheduler.shutdown(wait=False)
        for task in tasks.values():
            task.cancel()
        await asyncio.gather(*tasks.values(), return_exceptions=True)

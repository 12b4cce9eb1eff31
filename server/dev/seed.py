"""Creates, migrates and seeds the database of DATABASE_URL: `python -m dev.seed`.

A rerun keeps everything that exists, and only brings the readings up to date.
"""

import asyncio
import sys

from asyncpg import PostgresError

from dev.databases import prepare_database
from dev.demo.early_warnings import delete_drift_history
from dev.demo.floor_plans import seed_floor_plans
from dev.demo.history import seed_history
from dev.demo.maintenance_windows import seed_maintenance_windows
from dev.demo.readings import seed_recent_readings
from dev.demo.staff import ADMIN, seed_staff
from dev.demo.structure import seed_structure
from dev.demo.work import seed_work
from plantroom.clock import get_current_time
from plantroom.config import Settings, load_settings
from plantroom.database import open_database
from plantroom.jobs.runner import run_job
from plantroom.jobs.schedule import EARLY_WARNING_JOB
from plantroom.staff.models import Staff


async def seed_demo(settings: Settings) -> None:
    now = get_current_time()
    async with open_database(settings.database_url) as session_factory:
        async with session_factory.begin() as session:
            is_first_run = await session.get(Staff, ADMIN.id) is None
            if is_first_run:
                await seed_structure(session)
                await seed_staff(session)
                await session.flush()
                await seed_floor_plans(session, settings)
        await delete_drift_history(session_factory)
        await seed_history(session_factory, now)
        await seed_recent_readings(session_factory, now)
        await run_job(EARLY_WARNING_JOB, session_factory)
        if is_first_run:
            async with session_factory.begin() as session:
                await seed_maintenance_windows(session, now)
                await seed_work(session, settings, now)


async def main() -> None:
    settings = load_settings(Settings)
    try:
        await prepare_database(settings.database_url)
    except (OSError, PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL ({str(error).splitlines()[0]}). Start it, and set DATABASE_URL "
            "to postgresql://USER:PASSWORD@HOST/plantroom_dev with a role that has CREATEDB."
        )
    await seed_demo(settings)


if __name__ == "__main__":
    asyncio.run(main())

"""Seeds two months of finished work, and the work that is due now."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.work_backlog import seed_recent_orders
from dev.demo.work_history import seed_finished_orders
from dev.demo.work_rounds import seed_rounds
from plantroom.config import Settings


async def seed_work(session: AsyncSession, settings: Settings, now: datetime) -> None:
    await seed_rounds(session, settings, now)
    await seed_finished_orders(session, now)
    await seed_recent_orders(session, now)

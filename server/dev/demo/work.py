from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.config import Settings


async def seed_work(session: AsyncSession, settings: Settings, now: datetime) -> None:
    """Seed work."""

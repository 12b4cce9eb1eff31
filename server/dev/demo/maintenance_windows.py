from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession


async def seed_maintenance_windows(session: AsyncSession, now: datetime) -> None:
    """Seed maintenance windows."""

from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.config import Settings


async def seed_floor_plans(session: AsyncSession, settings: Settings) -> None:
    """Seed floor plans."""

from datetime import datetime

from plantroom.database import SessionFactory


async def seed_history(session_factory: SessionFactory, now: datetime) -> None:
    """Seed history."""

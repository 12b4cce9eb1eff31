"""Fixed-window rate limits, counted in the database so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.models import RateLimitWindow
from plantroom.clock import get_current_time
from plantroom.errors import RateLimitError

WINDOW_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempt_count: int


async def count_attempt(session: AsyncSession, *limits: RateLimit) -> None:
    """Count one attempt against each of `limits`, or raise `RateLimitError`."""
    now = get_current_time()
    for limit in limits:
        await session.execute(
            delete(RateLimitWindow).where(
                RateLimitWindow.key == limit.key, RateLimitWindow.expires_at <= now
            )
        )
        result = await session.execute(
            insert(RateLimitWindow)
            .values(key=limit.key, attempt_count=1, expires_at=now + WINDOW_DURATION)
            .on_conflict_do_update(
                index_elements=[RateLimitWindow.key],
                set_={"attempt_count": RateLimitWindow.attempt_count + 1},
            )
            .returning(RateLimitWindow.attempt_count, RateLimitWindow.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > limit.max_attempt_count:
            raise RateLimitError(math.ceil((expires_at - now).total_seconds()))


async def revert_attempt(session: AsyncSession, *limits: RateLimit) -> None:
    """Undo `count_attempt`, for limits that apply to failed attempts only."""
    for limit in limits:
        await session.execute(
            update(RateLimitWindow)
            .where(RateLimitWindow.key == limit.key)
            .values(attempt_count=RateLimitWindow.attempt_count - 1)
        )

"""Delivery to PUSH_RELAY_URL. It is a job of its own, so that it cannot delay a socket push."""

import asyncio
import logging
import ssl
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache

import httpx
import structlog
from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.clock import get_current_time
from plantroom.notifications.models import PushToken, RelayPush
from plantroom.notifications.schemas import RelayRequest
from plantroom.notifications.service import IS_PUSH_RECIPIENT
from plantroom.outbox import schedule_retry, select_due_records
from plantroom.staff.models import Staff, StaffProject

BATCH_SIZE = 20
TIMEOUT_SEC = 10
PUSH_LIFETIME = timedelta(hours=1)

logger = structlog.get_logger()
# httpx logs each URL at level INFO, and the relay's URL can contain credentials.
logging.getLogger("httpx").setLevel(logging.WARNING)


async def deliver_relay_pushes(session: AsyncSession, now: datetime, *, relay_url: str) -> bool:
    """Post one batch of due pushes, new ones before retries. Return whether more may remain."""
    await delete_undeliverable_pushes(session, now)
    requests_by_push = await load_due_requests(session, now)
    if not requests_by_push:
        return False

    results = await post_requests(relay_url, list(requests_by_push.values()))
    for push, is_accepted in zip(requests_by_push, results, strict=True):
        if is_accepted:
            await session.delete(push)
        else:
            schedule_retry(push, get_current_time())
    return any(results)


async def delete_undeliverable_pushes(session: AsyncSession, now: datetime) -> None:
    has_recipient = exists().where(
        StaffProject.user_id == RelayPush.user_id,
        StaffProject.project_id == RelayPush.project_id,
        Staff.user_id == StaffProject.user_id,
        IS_PUSH_RECIPIENT,
    )
    is_expired = RelayPush.created_at <= now - PUSH_LIFETIME
    await session.execute(delete(RelayPush).where(is_expired | ~has_recipient))


async def load_due_requests(session: AsyncSession, now: datetime) -> dict[RelayPush, RelayRequest]:
    # Read at each attempt, so that a retry never reaches a device that has changed its user.
    user_tokens = select(func.array_agg(PushToken.token)).where(
        PushToken.user_id == RelayPush.user_id
    )
    rows = await session.execute(
        select_due_records(RelayPush, now)
        .add_columns(user_tokens.scalar_subquery())
        .limit(BATCH_SIZE)
    )
    return {
        push: RelayRequest(**push.message, user_id=push.user_id, tokens=sorted(tokens or ()))
        for push, tokens in rows
    }


async def post_requests(relay_url: str, requests: Sequence[RelayRequest]) -> list[bool]:
    async with httpx.AsyncClient(
        verify=load_ssl_context(), follow_redirects=False, trust_env=False, timeout=None
    ) as client:
        return await asyncio.gather(
            *(post_request(client, relay_url, request) for request in requests)
        )


async def post_request(client: httpx.AsyncClient, relay_url: str, request: RelayRequest) -> bool:
    """Return whether the relay accepted `request`. The response body is never read."""
    body = request.model_dump(mode="json", by_alias=True)
    try:
        # The timeouts of httpx apply to each read, and this one to the whole request.
        async with (
            asyncio.timeout(TIMEOUT_SEC),
            client.stream("POST", relay_url, json=body) as response,
        ):
            if response.is_success:
                return True
            reason = f"status {response.status_code}"
    except (httpx.HTTPError, OSError) as error:  # TimeoutError is a subclass of OSError.
        reason = repr(error)
    logger.warning("push_relay_failed", push_id=str(request.id), error=reason)
    return False


@cache
def load_ssl_context() -> ssl.SSLContext:
    """Cached, because loading the system's certificates blocks the event loop."""
    return ssl.create_default_context()

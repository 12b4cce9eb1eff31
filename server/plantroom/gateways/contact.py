"""Records each gateway's last contact and its recent rejected readings."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.gateways.models import Gateway, GatewayRejection
from plantroom.gateways.schemas import RejectedReading

CONTACT_RESOLUTION = timedelta(seconds=10)
MAX_REJECTION_COUNT = 100
MAX_IDENTIFIER_LENGTH = 120


async def record_contact(
    session: AsyncSession, gateway: Gateway, *, rejections: Sequence[RejectedReading], now: datetime
) -> None:
    # The update locks the row until commit, which serialises the gateway's concurrent requests.
    is_contact_recent = (
        gateway.last_contact_at and now - gateway.last_contact_at < CONTACT_RESOLUTION
    )
    if rejections or not is_contact_recent:
        await session.execute(
            update(Gateway).where(Gateway.id == gateway.id).values(last_contact_at=now)
        )
    if rejections:
        await store_rejections(session, gateway, rejections, now)
        await delete_oldest_rejections(session, gateway)


async def store_rejections(
    session: AsyncSession, gateway: Gateway, rejections: Sequence[RejectedReading], now: datetime
) -> None:
    counts = Counter(
        (sanitize_identifier(item.equipment_code), sanitize_identifier(item.point_key), item.reason)
        for item in rejections
    )
    statement = insert(GatewayRejection).values(
        [
            {
                "gateway_id": gateway.id,
                "equipment_code": equipment_code,
                "point_key": point_key,
                "reason": reason,
                "reading_count": count,
                "last_rejected_at": now,
            }
            for (equipment_code, point_key, reason), count in counts.most_common(
                MAX_REJECTION_COUNT
            )
        ]
    )
    await session.execute(
        statement.on_conflict_do_update(
            constraint="pk_gateway_rejections",
            set_={
                "reading_count": GatewayRejection.reading_count + statement.excluded.reading_count,
                "last_rejected_at": now,
            },
        )
    )


async def delete_oldest_rejections(session: AsyncSession, gateway: Gateway) -> None:
    key_columns = list(GatewayRejection.__table__.primary_key)
    oldest_keys = (
        select(*key_columns)
        .where(GatewayRejection.gateway_id == gateway.id)
        .order_by(GatewayRejection.last_rejected_at.desc())
        .offset(MAX_REJECTION_COUNT)
    )
    await session.execute(delete(GatewayRejection).where(tuple_(*key_columns).in_(oldest_keys)))


def sanitize_identifier(identifier: str) -> str:
    """Return a gateway's equipment code or point key in a form that PostgreSQL can index."""
    return identifier[:MAX_IDENTIFIER_LENGTH].replace("\x00", "\N{REPLACEMENT CHARACTER}")

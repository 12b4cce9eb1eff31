"""Stores messages. They may be acknowledged if, and only if, `store_messages` returns."""

from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy.exc import DBAPIError

from plantroom.clock import get_current_time
from plantroom.database import SessionFactory
from plantroom.database_errors import get_sqlstate, retry_on_conflict, summarize_error
from plantroom.gateways.contact import record_contact
from plantroom.gateways.models import Gateway, RejectionReason
from plantroom.gateways.schemas import RejectedReading
from plantroom.metrics import MQTT_MESSAGES
from plantroom.mqtt.batching import Message
from plantroom.telemetry.ingest import ingest_readings

# Data exception, integrity constraint violation and program limit exceeded.
CONTENT_SQLSTATE_PREFIXES = ("22", "23", "54")
MAX_LOGGED_TEXT_LENGTH = 200
MALFORMED_MESSAGE_REJECTION = RejectedReading(
    equipment_code="", point_key="", reason=RejectionReason.MALFORMED_MESSAGE
)

logger = structlog.get_logger()


async def store_messages(
    session_factory: SessionFactory, gateway_id: UUID, messages: Sequence[Message]
) -> None:
    async with session_factory() as session:
        gateway = await session.get(Gateway, gateway_id)
    if gateway is None or gateway.revoked_at:
        reason = "revoked_gateway" if gateway else "unknown_gateway"
        report_dropped_messages(str(gateway_id), reason=reason, message_count=len(messages))
        return
    if errors := [message.error for message in messages if message.error]:
        await record_malformed_messages(session_factory, gateway, errors)
    if valid_messages := [message for message in messages if not message.error]:
        await ingest_messages(session_factory, gateway, valid_messages)


async def ingest_messages(
    session_factory: SessionFactory, gateway: Gateway, messages: Sequence[Message]
) -> None:
    entries = [entry for message in messages for entry in message.entries]

    async def ingest_entries() -> None:
        async with session_factory() as session:
            await ingest_readings(session, gateway, entries)

    try:
        await retry_on_conflict(ingest_entries)
    except Exception as error:
        if not is_content_error(error):
            raise
        # Redelivery would fail in the same way, and block every later message.
        if len(messages) == 1:
            logger.exception("mqtt_message_failed", gateway_id=str(gateway.id))
            await record_malformed_messages(session_factory, gateway, [summarize_error(error)])
        else:
            for message in messages:
                await ingest_messages(session_factory, gateway, [message])
    else:
        MQTT_MESSAGES.labels("ingested").inc(len(messages))


def is_content_error(error: Exception) -> bool:
    """Return whether the readings caused `error`, as opposed to the state of the database."""
    if isinstance(error, DBAPIError):
        return get_sqlstate(error).startswith(CONTENT_SQLSTATE_PREFIXES)
    return isinstance(error, ValueError | ArithmeticError)


async def record_malformed_messages(
    session_factory: SessionFactory, gateway: Gateway, errors: Sequence[str]
) -> None:
    rejections = [MALFORMED_MESSAGE_REJECTION] * len(errors)
    async with session_factory.begin() as session:
        await record_contact(session, gateway, rejections=rejections, now=get_current_time())
    MQTT_MESSAGES.labels("malformed").inc(len(errors))
    logger.warning(
        "mqtt_messages_malformed",
        gateway_id=str(gateway.id),
        message_count=len(errors),
        first_error=errors[0][:MAX_LOGGED_TEXT_LENGTH],
    )


def report_dropped_messages(gateway_id: str, *, reason: str, message_count: int) -> None:
    MQTT_MESSAGES.labels(reason).inc(message_count)
    logger.warning(
        "mqtt_messages_dropped",
        gateway_id=gateway_id[:MAX_LOGGED_TEXT_LENGTH],
        reason=reason,
        message_count=message_count,
    )

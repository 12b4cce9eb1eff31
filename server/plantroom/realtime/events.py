"""Publishing events. They are sent by NOTIFY when the publishing transaction commits."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import text
from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from plantroom.schemas import Schema

CHANNEL = "plantroom_events"
ACCESS_UPDATE_EVENT = "access:update"
# PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more.
MAX_PAYLOAD_BYTES = 7900
NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class Event(BaseModel):
    """An event for everyone who can access `project_id`, or for the sockets of `user_id`."""

    name: str
    data: dict[str, Any]
    project_id: UUID | None = None
    user_id: UUID | None = None


EVENT_LIST_ADAPTER = TypeAdapter(list[Event])


def publish_project_event(
    session: AsyncSession, *, project_id: UUID, name: str, data: Schema
) -> None:
    """`data` holds ids and short values; clients fetch the rest."""
    add_event(session, Event(name=name, data=data.model_dump(by_alias=True), project_id=project_id))


def publish_user_event(session: AsyncSession, *, user_id: UUID, name: str, data: Schema) -> None:
    add_event(session, Event(name=name, data=data.model_dump(by_alias=True), user_id=user_id))


def publish_access_change(session: AsyncSession, *, user_id: UUID) -> None:
    """Make every process reload the token, role and scope behind the sockets of `user_id`."""
    publish_user_event(session, user_id=user_id, name=ACCESS_UPDATE_EVENT, data=Schema())


def add_event(session: AsyncSession, event: Event) -> None:
    session.info.setdefault(Event, []).append(event)


def discard_events(session: AsyncSession) -> None:
    """Call this before reusing `session` after a rollback."""
    session.info.pop(Event, None)


@listens_for(Session, "before_commit")
def notify_events(session: Session) -> None:
    if events := session.info.pop(Event, None):
        payloads = list(pack_events(events))
        session.execute(NOTIFY_STATEMENT, {"channel": CHANNEL, "payloads": payloads})


def pack_events(events: Sequence[Event]) -> Iterator[str]:
    """Yield JSON arrays of `events`, each within `MAX_PAYLOAD_BYTES`."""
    chunk: list[str] = []
    chunk_bytes = 0
    for event in events:
        encoded_event = event.model_dump_json(exclude_defaults=True)
        event_bytes = len(encoded_event.encode()) + len(",")
        if chunk and chunk_bytes + event_bytes > MAX_PAYLOAD_BYTES:
            yield f"[{','.join(chunk)}]"
            chunk, chunk_bytes = [], 0
        chunk.append(encoded_event)
        chunk_bytes += event_bytes
    yield f"[{','.join(chunk)}]"

"""Sends a push to the staff of its project."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from plantroom.filters import match_any
from plantroom.language import Language
from plantroom.notifications.models import RelayPush
from plantroom.notifications.schemas import PushMessage, PushSeverity
from plantroom.realtime.events import publish_user_event
from plantroom.staff.models import Role, Staff, StaffProject

IS_PUSH_RECIPIENT = Staff.active & Staff.role.in_([Role.MANAGER, Role.TECHNICIAN])


@dataclass(frozen=True)
class PushText:
    title: str
    body: str


@dataclass(frozen=True)
class Push:
    project_id: UUID
    # The alarm that the push opens.
    alarm_id: UUID
    alarm_count: int
    severity: PushSeverity
    texts: Mapping[Language, PushText]


async def send_pushes(
    session: AsyncSession, pushes: Sequence[Push], now: datetime, *, has_relay: bool
) -> None:
    """Publish `pushes` to their recipients' sockets, and queue them for the relay."""
    recipients_by_project = await load_recipients(session, {push.project_id for push in pushes})
    for push in pushes:
        for staff in recipients_by_project[push.project_id]:
            if not is_push_enabled(staff, push.severity):
                continue
            message = build_message(push, staff.user.language)
            publish_user_event(session, user_id=staff.user_id, name="push", data=message)
            if has_relay:
                session.add(build_relay_push(message, user_id=staff.user_id, now=now))


async def load_recipients(
    session: AsyncSession, project_ids: Collection[UUID]
) -> defaultdict[UUID, list[Staff]]:
    rows = await session.execute(
        select(Staff, StaffProject.project_id)
        .join(Staff.memberships)
        .where(match_any(StaffProject.project_id, project_ids), IS_PUSH_RECIPIENT)
        .options(joinedload(Staff.user))
    )
    recipients_by_project = defaultdict(list)
    for staff, project_id in rows:
        recipients_by_project[project_id].append(staff)
    return recipients_by_project


def is_push_enabled(staff: Staff, severity: PushSeverity) -> bool:
    if severity is PushSeverity.OFFLINE:
        return staff.is_offline_push_enabled
    return staff.is_alarm_push_enabled


def build_message(push: Push, language: Language) -> PushMessage:
    return PushMessage(
        id=uuid4(),
        title=push.texts[language].title,
        body=push.texts[language].body,
        alarm_id=push.alarm_id,
        project_id=push.project_id,
        severity=push.severity,
        alarm_count=push.alarm_count,
    )


def build_relay_push(message: PushMessage, *, user_id: UUID, now: datetime) -> RelayPush:
    return RelayPush(
        id=message.id,
        user_id=user_id,
        project_id=message.project_id,
        message=message.model_dump(mode="json"),
        next_attempt_at=now,
    )

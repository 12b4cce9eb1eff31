"""Mails unacknowledged alarms to the project's managers, and one timeout later to the admins."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from plantroom.alarms import lifecycle
from plantroom.alarms.escalation_mail import render_escalation_mail
from plantroom.alarms.groups import load_groups
from plantroom.alarms.models import NEEDS_ATTENTION, Alarm, EscalationLevel
from plantroom.alarms.recording import publish_alarm_change
from plantroom.alarms.schemas import AlarmGroup
from plantroom.alarms.service import select_alarms
from plantroom.equipment.models import Equipment
from plantroom.equipment.service import lock_equipment
from plantroom.filters import match_any
from plantroom.mail.service import enqueue_mail
from plantroom.projects.models import Project
from plantroom.staff.models import Role, Staff
from plantroom.staff.service import select_staff

CAN_ESCALATE = (
    NEEDS_ATTENTION
    & ~Alarm.is_planned
    & Alarm.escalation_level.is_distinct_from(EscalationLevel.ADMINS)
)


def match_due_alarms(now: datetime) -> ColumnElement[bool]:
    timeout = Project.escalation_timeout_sec * literal(timedelta(seconds=1))
    return func.coalesce(Alarm.escalated_at, Alarm.alerted_at) <= literal(now) - timeout


async def escalate_alarms(session: AsyncSession, now: datetime) -> bool:
    """Escalate the due alarms of one building. Return whether more may remain."""
    building_id = await session.scalar(
        select(Equipment.building_id)
        .join_from(Alarm, Alarm.equipment)
        .join(Alarm.project)
        .where(CAN_ESCALATE, match_due_alarms(now))
        .limit(1)
    )
    if building_id is None:
        return False

    is_due_by_alarm = await lock_candidates(session, building_id, now)
    alarms = list(is_due_by_alarm)
    groups = await load_groups(session, alarms)
    groups_by_alarm_id = {alarm_id: group for group in groups for alarm_id in group.alarm_ids}
    alarms_by_mail = defaultdict(list)
    for alarm in alarms:
        group = groups_by_alarm_id.get(alarm.id)
        alarms_by_mail[group.id if group else alarm.id, alarm.escalation_level].append(alarm)
    for related_alarms in alarms_by_mail.values():
        # The alarms that are not due yet are included, or each would cause a mail of its own.
        if any(is_due_by_alarm[alarm] for alarm in related_alarms):
            group = groups_by_alarm_id.get(related_alarms[0].id)
            await send_escalation(session, related_alarms, group, now)
    return any(is_due_by_alarm.values())


async def lock_candidates(
    session: AsyncSession, building_id: UUID, now: datetime
) -> dict[Alarm, bool]:
    """Return the building's alarms that can escalate, earliest first, and whether each is due."""
    has_candidate = Equipment.id.in_(select(Alarm.equipment_id).where(CAN_ESCALATE))
    equipment_ids = await lock_equipment(
        session, (Equipment.building_id == building_id) & has_candidate
    )
    rows = await session.execute(
        select_alarms()
        .add_columns(match_due_alarms(now))
        .join(Alarm.project)
        .where(match_any(Alarm.equipment_id, equipment_ids), CAN_ESCALATE)
        .options(contains_eager(Alarm.project))
        .order_by(Alarm.last_breach_started_at, Alarm.id)
    )
    return dict(rows.tuples().all())


async def send_escalation(
    session: AsyncSession, alarms: Sequence[Alarm], group: AlarmGroup | None, now: datetime
) -> None:
    """Send one mail about `alarms`, which share a project and a level, to each recipient."""
    level, recipients = await find_next_recipients(session, alarms[0])
    for staff in recipients:
        content = render_escalation_mail(alarms, group, staff.user.language)
        enqueue_mail(session, recipient=staff.user.email, content=content)
    for alarm in alarms:
        session.add(lifecycle.escalate_alarm(alarm, level=level, recipients=recipients, now=now))
        publish_alarm_change(session, alarm)


async def find_next_recipients(
    session: AsyncSession, alarm: Alarm
) -> tuple[EscalationLevel, Sequence[Staff]]:
    active_staff = select_staff().where(Staff.active).order_by(Staff.name, Staff.user_id)
    if alarm.escalation_level is None:
        managers = await session.scalars(
            active_staff.where(
                Staff.role == Role.MANAGER, Staff.memberships.any(project_id=alarm.project_id)
            )
        )
        if recipients := managers.all():
            return EscalationLevel.MANAGERS, recipients
    admins = await session.scalars(active_staff.where(Staff.role == Role.ADMIN))
    return EscalationLevel.ADMINS, admins.all()

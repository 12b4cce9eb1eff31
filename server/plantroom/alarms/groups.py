"""Loads common-cause groups. They are derived from the unresolved alarms on each read."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.alarms.common_cause import GroupMember, find_likely_source, group_alarms
from plantroom.alarms.models import Alarm
from plantroom.alarms.schemas import AlarmGroup, AlarmSummary
from plantroom.equipment.hierarchy import load_parent_links
from plantroom.equipment.models import Equipment
from plantroom.filters import match_any

MAX_SUPPLIED_NAME_COUNT = 2


async def load_groups(session: AsyncSession, alarms: Sequence[Alarm]) -> list[AlarmGroup]:
    """Return the groups that contain any of `alarms`, which are loaded with their buildings."""
    building_names = {
        alarm.equipment.building_id: alarm.equipment.building.name
        for alarm in alarms
        if alarm.resolved_at is None
    }
    if not building_names:
        return []
    rows = await session.execute(
        select(
            Alarm.id,
            Alarm.last_breach_started_at,
            Alarm.severity,
            Alarm.state,
            Alarm.recovered_at,
            Alarm.equipment_id,
            Equipment.name,
            Equipment.building_id,
            Alarm.project_id,
        )
        .join(Alarm.equipment)
        .where(
            match_any(Alarm.project_id, {alarm.project_id for alarm in alarms}),
            match_any(Equipment.building_id, building_names),
            Alarm.resolved_at.is_(None),
        )
    )
    alarm_ids = {alarm.id for alarm in alarms}
    groups = [
        group
        for group in group_alarms(GroupMember(*row) for row in rows)
        if any(member.alarm_id in alarm_ids for member in group)
    ]
    if not groups:
        return []

    equipment_ids = {member.equipment_id for group in groups for member in group}
    upstream_ids = await load_parent_links(session, Equipment.upstream_equipment_id, equipment_ids)
    summaries = []
    for group in groups:
        source, supplied_alarms = find_likely_source(group, upstream_ids)
        summaries.append(
            AlarmGroup(
                id=group[0].alarm_id,
                building_name=building_names[source.building_id],
                alarms=[build_alarm_summary(member) for member in group],
                span_sec=round((group[-1].started_at - group[0].started_at).total_seconds()),
                source_alarm_id=source.alarm_id,
                source_equipment_name=source.equipment_name,
                supplied_equipment_count=len(supplied_alarms),
                supplied_equipment_names=[
                    member.equipment_name for member in supplied_alarms[:MAX_SUPPLIED_NAME_COUNT]
                ],
            )
        )
    return summaries


def build_alarm_summary(member: GroupMember) -> AlarmSummary:
    return AlarmSummary(
        id=member.alarm_id,
        project_id=member.project_id,
        severity=member.severity,
        state=member.state,
        recovered_at=member.recovered_at,
    )

"""The rules that group alarms by a likely common cause, and choose the likely source."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from plantroom.alarms.models import AlarmState
from plantroom.alarms.transitions import Severity
from plantroom.equipment.hierarchy import find_ancestors

GROUP_WINDOW = timedelta(minutes=10)


class GroupMember(NamedTuple):
    alarm_id: UUID
    started_at: datetime
    severity: Severity
    state: AlarmState
    recovered_at: datetime | None
    equipment_id: UUID
    equipment_name: str
    building_id: UUID
    project_id: UUID


def group_alarms(alarms: Iterable[GroupMember]) -> list[list[GroupMember]]:
    """Return the groups of two or more alarms, each with its earliest alarm first."""
    groups: list[list[GroupMember]] = []
    latest_group_by_building: dict[UUID, list[GroupMember]] = {}
    for alarm in sorted(alarms, key=lambda alarm: (alarm.started_at, alarm.alarm_id)):
        group = latest_group_by_building.get(alarm.building_id)
        if group is None or alarm.started_at - group[0].started_at > GROUP_WINDOW:
            group = latest_group_by_building[alarm.building_id] = []
            groups.append(group)
        group.append(alarm)
    return [group for group in groups if len(group) > 1]


def find_likely_source(
    group: Sequence[GroupMember], upstream_ids: Mapping[UUID, UUID | None]
) -> tuple[GroupMember, list[GroupMember]]:
    """Return the likely source of `group`, and one alarm of each equipment that it supplies.

    The source is upstream of most of the other equipment, or else is the earliest alarm.
    """
    alarms_by_equipment = {alarm.equipment_id: alarm for alarm in group}
    ancestors = {
        equipment_id: find_ancestors(equipment_id, upstream_ids)
        for equipment_id in alarms_by_equipment
    }
    supplied_counts = Counter(ancestor for ids in ancestors.values() for ancestor in ids)
    source = max(group, key=lambda alarm: supplied_counts[alarm.equipment_id])
    if 2 * supplied_counts[source.equipment_id] <= len(alarms_by_equipment) - 1:
        source = group[0]
    supplied_alarms = [
        alarm
        for equipment_id, alarm in alarms_by_equipment.items()
        if source.equipment_id in ancestors[equipment_id]
    ]
    return source, supplied_alarms

import type { LocalAlarm } from './alarmActions';
import type { AlarmGroup, Severity } from '../types/api';

const COLLAPSED_ALARM_COUNT = 4;

/** A group, with the severity of its most severe listed alarm. */
export type ListedGroup = AlarmGroup & { severity: Severity };

export type AlarmListRow =
  | { type: 'alarm'; key: string; alarm: LocalAlarm; group?: ListedGroup }
  | { type: 'groupHeader' | 'groupExpander'; key: string; group: ListedGroup };

/** Gathers each group at the position of its first alarm, with the likely source on top. */
export function buildAlarmListRows(
  alarms: readonly LocalAlarm[],
  groups: readonly AlarmGroup[],
  expandedGroupIds: readonly string[],
): AlarmListRow[] {
  const groupsByAlarmId = new Map(
    groups.flatMap((group) => group.alarms.map(({ id }) => [id, group] as const)),
  );
  const entries = new Map<string, { first: LocalAlarm; members: LocalAlarm[] }>();
  for (const alarm of alarms) {
    const group = groupsByAlarmId.get(alarm.id);
    const key = group?.id ?? alarm.id;
    const entry = entries.get(key) ?? { first: alarm, members: [] };
    if (alarm.id === group?.sourceAlarmId) entry.members.unshift(alarm);
    else entry.members.push(alarm);
    entries.set(key, entry);
  }

  return [...entries.values()].flatMap(({ first, members }): AlarmListRow[] => {
    const group = groupsByAlarmId.get(first.id);
    if (!group) return [{ type: 'alarm', key: first.id, alarm: first }];
    return buildGroupRows(
      { ...group, severity: first.severity },
      members,
      expandedGroupIds.includes(group.id),
    );
  });
}

function buildGroupRows(
  group: ListedGroup,
  members: readonly LocalAlarm[],
  isExpanded: boolean,
): AlarmListRow[] {
  // An expander in place of a single alarm would save nothing.
  const isCollapsed = !isExpanded && members.length > COLLAPSED_ALARM_COUNT + 1;
  const shownMembers = isCollapsed ? members.slice(0, COLLAPSED_ALARM_COUNT) : members;
  const rows: AlarmListRow[] = [
    { type: 'groupHeader', key: `header/${group.id}`, group },
    ...shownMembers.map((alarm) => ({ type: 'alarm' as const, key: alarm.id, alarm, group })),
  ];
  return isCollapsed
    ? [...rows, { type: 'groupExpander', key: `expander/${group.id}`, group }]
    : rows;
}

import type { LocalAlarm } from './alarmActions';
import { isLikelySource, isRecovered } from './alarms';
import type { AlarmGroup, Severity } from '../types/api';

const COLLAPSED_ALARM_COUNT = 4;

/** A group, with the severity of its most severe listed alarm. */
export type ListedGroup = AlarmGroup & { severity: Severity };

export type AlarmListRow =
  | { type: 'alarm'; key: string; alarm: LocalAlarm; group?: ListedGroup }
  | { type: 'groupHeader' | 'groupExpander'; key: string; group: ListedGroup };

/** Gathers each group at the position of its first alarm. */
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
    entry.members.push(alarm);
    entries.set(key, entry);
  }

  return [...entries.values()].flatMap(({ first, members }): AlarmListRow[] => {
    const group = groupsByAlarmId.get(first.id);
    if (!group) return [{ type: 'alarm', key: first.id, alarm: first }];
    return buildGroupRows(
      { ...group, severity: first.severity },
      sortMembers(members, group),
      expandedGroupIds.includes(group.id),
    );
  });
}

/** Returns the ids of `alarms` in the order of their rows. */
export function listAlarmIdsByRow(
  alarms: readonly LocalAlarm[],
  groups: readonly AlarmGroup[],
): string[] {
  const groupIds = groups.map(({ id }) => id);
  return buildAlarmListRows(alarms, groups, groupIds).flatMap((row) =>
    row.type === 'alarm' ? row.alarm.id : [],
  );
}

/** Puts the likely source first, and then the faults that remain, which a collapsed group shows. */
function sortMembers(members: readonly LocalAlarm[], group: AlarmGroup): LocalAlarm[] {
  function getRank(alarm: LocalAlarm): number {
    if (isLikelySource(alarm.id, group)) return 0;
    return isRecovered(alarm) ? 2 : 1;
  }
  return [...members].sort((first, second) => getRank(first) - getRank(second));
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

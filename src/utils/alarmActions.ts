// Applies the user's queued actions to alarms and their counts.
import type { AlarmCounts, AlarmRead, AlarmSummary } from '../types/api';
import type { PendingAction } from '../types/queue';

/** An alarm as the user's queued actions leave it. */
export type LocalAlarm<Alarm extends AlarmSummary = AlarmRead> = Alarm & { isPending?: boolean };

/** What an action subtracts from the alarm counts, by project id. */
export type CountReductions = Record<string, AlarmCounts>;

interface StateChange {
  alarmIds: string[];
  state: 'acknowledged' | 'resolved';
}

const ZERO_COUNTS: AlarmCounts = { alarm: 0, offline: 0, warning: 0, unacknowledged: 0, total: 0 };
const COUNT_NAMES = Object.keys(ZERO_COUNTS) as (keyof AlarmCounts)[];

function getStateChange(action: PendingAction): StateChange | undefined {
  switch (action.kind) {
    case 'acknowledgeAlarms':
      return { alarmIds: action.recordIds, state: 'acknowledged' };
    case 'resolveAlarm':
    case 'resolveAlarms':
      return { alarmIds: action.recordIds, state: 'resolved' };
    case 'completeWorkOrder': {
      const { body, display } = action.payload;
      return body.resolveAlarm && display?.alarmId
        ? { alarmIds: [display.alarmId], state: 'resolved' }
        : undefined;
    }
    default:
      return undefined;
  }
}

export function applyAlarmActions<Alarm extends AlarmSummary>(
  alarms: readonly Alarm[],
  actions: readonly PendingAction[],
): LocalAlarm<Alarm>[] {
  const alarmsById = new Map<string, LocalAlarm<Alarm>>(alarms.map((alarm) => [alarm.id, alarm]));
  for (const action of actions) {
    const change = getStateChange(action);
    change?.alarmIds.forEach((id) => {
      const alarm = alarmsById.get(id);
      if (!alarm || alarm.state === 'resolved' || alarm.state === change.state) return;
      alarmsById.set(id, { ...alarm, state: change.state, isPending: action.status === 'pending' });
    });
  }
  return [...alarmsById.values()];
}

/** A resolved alarm stays among the open ones, marked "To send", until the server has it. */
export function isListedAsOpen({ state, isPending }: LocalAlarm<AlarmSummary>): boolean {
  return state !== 'resolved' || isPending === true;
}

export function computeCountReductions(
  alarms: readonly AlarmSummary[],
  nextState: StateChange['state'],
): CountReductions {
  const reductions: CountReductions = {};
  for (const { projectId, severity, state } of alarms) {
    const reduction = (reductions[projectId] ??= { ...ZERO_COUNTS });
    if (state === 'active') reduction.unacknowledged += 1;
    if (state !== 'resolved' && nextState === 'resolved') {
      reduction[severity] += 1;
      reduction.total += 1;
    }
  }
  return reductions;
}

/**
 * `counts` are those of `projectId`, or of all projects. They stop at zero, because they may
 * already include an action whose response was lost.
 */
export function applyCountActions(
  counts: AlarmCounts,
  actions: readonly PendingAction[],
  projectId: string | undefined,
): AlarmCounts {
  const result = { ...counts };
  for (const { payload } of actions) {
    if (!('countReductions' in payload)) continue;
    for (const [id, reduction] of Object.entries(payload.countReductions)) {
      if (projectId !== undefined && id !== projectId) continue;
      for (const name of COUNT_NAMES) result[name] = Math.max(0, result[name] - reduction[name]);
    }
  }
  return result;
}

import { i18n } from '../i18n';
import { Severity, type AlarmGroup, type AlarmRead } from '../types/api';
import type { PendingAction } from '../types/queue';

/** An alarm as the user's queued actions leave it. */
export type LocalAlarm<Alarm extends AlarmRead = AlarmRead> = Alarm & { isPending?: boolean };

export function formatAlarmMessage({
  code,
  pointName,
}: Pick<AlarmRead, 'code' | 'pointName'>): string {
  return i18n.t(`alarms.message.${code}`, { pointName });
}

export function findWorstSeverity(counts: Record<Severity, number>): Severity | undefined {
  return Object.values(Severity).find((severity) => counts[severity] > 0);
}

export function applyAlarmActions<Alarm extends AlarmRead>(
  alarm: Alarm,
  actions: readonly PendingAction[],
): LocalAlarm<Alarm> {
  return actions.reduce<LocalAlarm<Alarm>>((result, action) => {
    const isPending = action.status === 'pending';
    if (
      action.kind === 'acknowledgeAlarms' &&
      result.state === 'active' &&
      action.recordIds.includes(alarm.id)
    ) {
      return { ...result, state: 'acknowledged', isPending };
    }
    const resolveNote = findResolveNote(action, alarm.id);
    if (resolveNote !== undefined && result.state !== 'resolved') {
      return { ...result, state: 'resolved', resolveNote, isPending };
    }
    return result;
  }, alarm);
}

/** Returns the note with which `action` resolves `alarmId`, if it does. */
function findResolveNote(action: PendingAction, alarmId: string): string | undefined {
  switch (action.kind) {
    case 'resolveAlarm':
    case 'resolveAlarms':
      return action.recordIds.includes(alarmId) ? action.payload.body.note : undefined;
    case 'completeWorkOrder': {
      const { body, display } = action.payload;
      return body.resolveAlarm && display?.alarmId === alarmId ? body.note : undefined;
    }
    default:
      return undefined;
  }
}

/** Returns `group` without unacknowledged alarms if one of `actions` covers all of its alarms. */
export function applyGroupActions(
  group: AlarmGroup,
  actions: readonly PendingAction[],
): AlarmGroup {
  const isAcknowledged = actions.some(({ kind, recordIds }) => {
    if (kind !== 'acknowledgeAlarms') return false;
    const acknowledgedIds = new Set(recordIds);
    return group.alarmIds.every((id) => acknowledgedIds.has(id));
  });
  return isAcknowledged ? { ...group, unacknowledgedCount: 0 } : group;
}

/** Without a supply link, the source is the first to fail, which a tie leaves unknown. */
export function hasLikelySource({ suppliedEquipmentCount, spanSec }: AlarmGroup): boolean {
  return suppliedEquipmentCount > 0 || spanSec > 0;
}

export function explainLikelySource(group: AlarmGroup): string {
  if (!hasLikelySource(group)) return i18n.t('alarms.group.simultaneous');
  const {
    sourceEquipmentName: source,
    suppliedEquipmentNames: [first, second],
    suppliedEquipmentCount,
  } = group;
  if (first === undefined) return i18n.t('alarms.group.sourceFirst', { source });

  let supplied = first;
  if (suppliedEquipmentCount === 2) supplied = i18n.t('common.listPair', { first, second });
  if (suppliedEquipmentCount > 2)
    supplied = i18n.t('alarms.group.suppliedMore', { first, count: suppliedEquipmentCount - 1 });
  const hasFailedFirst = group.sourceAlarmId === group.id;
  return i18n.t(
    hasFailedFirst ? 'alarms.group.sourceFirstAndSupplies' : 'alarms.group.sourceSupplies',
    { source, supplied },
  );
}

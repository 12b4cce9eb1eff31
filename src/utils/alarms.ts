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
    if (
      (action.kind === 'resolveAlarm' || action.kind === 'resolveAlarms') &&
      result.state !== 'resolved' &&
      action.recordIds.includes(alarm.id)
    ) {
      return { ...result, state: 'resolved', resolveNote: action.payload.body.note, isPending };
    }
    return result;
  }, alarm);
}

export function explainLikelySource(group: AlarmGroup): string {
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

import { formatRecentTime } from './time';
import { i18n } from '../i18n';
import { Severity, type AlarmGroup, type AlarmRead, type AlarmSummary } from '../types/api';

export function formatAlarmMessage({
  code,
  pointName,
}: Pick<AlarmRead, 'code' | 'pointName'>): string {
  return i18n.t(`alarms.message.${code}`, { pointName });
}

/** Returns when the latest breach started and, for a resolved alarm, when it ended. */
export function formatAlarmPeriod(
  { lastBreachStartedAt, recoveredAt, resolvedAt }: AlarmRead,
  timeZone: string,
): string {
  const start = formatRecentTime(lastBreachStartedAt, timeZone);
  if (resolvedAt === null) return i18n.t('alarms.sinceTime', { time: start });
  return `${start} – ${formatRecentTime(recoveredAt ?? resolvedAt, timeZone)}`;
}

export function isRecovered({ recoveredAt }: AlarmSummary): boolean {
  return recoveredAt !== null;
}

export function findWorstSeverity(counts: Record<Severity, number>): Severity | undefined {
  return Object.values(Severity).find((severity) => counts[severity] > 0);
}

/** Without a supply link, the source is the first to fail, which a tie leaves unknown. */
function hasLikelySource({ suppliedEquipmentCount, spanSec }: AlarmGroup): boolean {
  return suppliedEquipmentCount > 0 || spanSec > 0;
}

export function isLikelySource(alarmId: string, group: AlarmGroup | undefined): boolean {
  return alarmId === group?.sourceAlarmId && hasLikelySource(group);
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

import { useTranslation } from 'react-i18next';

import type { AlarmRead, AlarmSummary } from '../../types/api';
import { computeCountReductions } from '../../utils/alarmActions';
import { formatAlarmMessage } from '../../utils/alarms';
import { joinDetails } from '../../utils/text';
import { useWrites } from '../queue/useQueue';

/** One alarm, or a selection or group of them. */
export type AlarmTarget = AlarmRead | AlarmSummary[];

interface AlarmActions {
  acknowledgeAlarms: (target: AlarmTarget) => Promise<unknown>;
  resolveAlarms: (target: AlarmTarget, note: string) => Promise<unknown>;
}

export function listTargetAlarms(target: AlarmTarget): AlarmSummary[] {
  return Array.isArray(target) ? target : [target];
}

export function useAlarmActions(): AlarmActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  function describeTarget(target: AlarmTarget): { subject: string; recordIds: string[] } {
    const subject = Array.isArray(target)
      ? t('alarms.alarmCount', { count: target.length })
      : joinDetails(formatAlarmMessage(target), target.equipment.name);
    return { subject, recordIds: listTargetAlarms(target).map(({ id }) => id) };
  }

  return {
    acknowledgeAlarms(target) {
      const { subject, recordIds } = describeTarget(target);
      const countReductions = computeCountReductions(listTargetAlarms(target), 'acknowledged');
      const payload = { body: { alarmIds: recordIds }, countReductions };
      return submitAction(
        { kind: 'acknowledgeAlarms', payload, subject, recordIds },
        t('alarms.acknowledged', { count: recordIds.length }),
      );
    },
    resolveAlarms(target, note) {
      const { subject, recordIds } = describeTarget(target);
      const countReductions = computeCountReductions(listTargetAlarms(target), 'resolved');
      const successMessage = t('alarms.resolved', { count: recordIds.length });
      // The route for a selection skips resolved alarms. That for one alarm reports the conflict.
      if (Array.isArray(target)) {
        const payload = { body: { alarmIds: recordIds, note }, countReductions };
        return submitAction({ kind: 'resolveAlarms', payload, subject, recordIds }, successMessage);
      }
      const payload = { path: { id: target.id }, body: { note }, countReductions };
      return submitAction({ kind: 'resolveAlarm', payload, subject, recordIds }, successMessage);
    },
  };
}

import { useTranslation } from 'react-i18next';

import type { AlarmRead } from '../../types/api';
import { formatAlarmMessage } from '../../utils/alarms';
import { joinDetails } from '../../utils/text';
import { useWrites } from '../queue/useQueue';

/** One alarm, or the ids of several. */
export type AlarmTarget = AlarmRead | string[];

interface AlarmActions {
  acknowledgeAlarms: (target: AlarmTarget) => Promise<void>;
  resolveAlarms: (target: AlarmTarget, note: string) => Promise<void>;
}

export function listTargetIds(target: AlarmTarget): string[] {
  return Array.isArray(target) ? target : [target.id];
}

export function useAlarmActions(): AlarmActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  function describeTarget(target: AlarmTarget): { subject: string; recordIds: string[] } {
    const subject = Array.isArray(target)
      ? t('alarms.alarmCount', { count: target.length })
      : joinDetails(formatAlarmMessage(target), target.equipment.name);
    return { subject, recordIds: listTargetIds(target) };
  }

  return {
    async acknowledgeAlarms(target) {
      const alarmIds = listTargetIds(target);
      await submitAction(
        { kind: 'acknowledgeAlarms', payload: { body: { alarmIds } }, ...describeTarget(target) },
        t('alarms.acknowledged', { count: alarmIds.length }),
      );
    },
    async resolveAlarms(target, note) {
      const successMessage = t('alarms.resolved', { count: listTargetIds(target).length });
      // The route for a selection skips resolved alarms. That for one alarm reports the conflict.
      if (Array.isArray(target)) {
        await submitAction(
          {
            kind: 'resolveAlarms',
            payload: { body: { alarmIds: target, note } },
            ...describeTarget(target),
          },
          successMessage,
        );
      } else {
        await submitAction(
          {
            kind: 'resolveAlarm',
            payload: { path: { id: target.id }, body: { note } },
            ...describeTarget(target),
          },
          successMessage,
        );
      }
    },
  };
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlarmActions } from '../../hooks/alarms/useAlarmActions';
import type { AlarmRead } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { Button, isUnavailableError } from '../ui';
import { AlarmWorkOrderButton } from '../workOrders/AlarmWorkOrderButton';

interface Props {
  alarm: AlarmRead;
  onResolve: () => void;
}

export function hasAlarmButtons({ data, error }: QueryState<AlarmRead>): boolean {
  if (!data || isUnavailableError(error)) return false;
  return data.state !== 'resolved' || data.workOrderId !== null;
}

export function AlarmButtons({ alarm, onResolve }: Props): ReactNode {
  const { t } = useTranslation();
  const { acknowledgeAlarms } = useAlarmActions();
  return (
    <>
      {alarm.state === 'active' && (
        <Button
          icon="checkmark"
          label={t('alarms.acknowledge')}
          onPress={() => acknowledgeAlarms(alarm)}
          grow
        />
      )}
      {alarm.state !== 'resolved' && (
        <Button
          variant={alarm.state === 'active' ? 'secondary' : 'primary'}
          label={t('alarms.resolve')}
          onPress={onResolve}
          grow
        />
      )}
      <AlarmWorkOrderButton alarm={alarm} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/session/useProfile';
import type { WorkOrderDetail } from '../../types/api';
import { formatAlarmMessage } from '../../utils/alarms';
import { joinDetails } from '../../utils/text';
import { getPermissions } from '../../utils/workOrders';
import { formatSourceAnswer } from '../../utils/workOrderText';
import { IconTile, ListCard, ListRow } from '../ui';

interface Props {
  workOrder: WorkOrderDetail;
  onAssign: () => void;
}

/** An order's assignee, and the alarm or round that it came from. */
export function WorkOrderLinks({ workOrder, onAssign }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canManage } = getPermissions(workOrder, useProfile());
  const { assignee, alarm, alarmId, round, roundId } = workOrder;

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="person" tone={assignee ? 'info' : 'offline'} />}
        title={assignee?.name ?? t('common.unassigned')}
        subtitle={t('workOrders.assignee')}
        onPress={canManage ? onAssign : undefined}
      />
      {alarmId !== null && (
        <ListRow
          leading={
            <IconTile
              icon="notifications"
              tone={alarm?.state === 'resolved' ? 'normal' : alarm?.severity}
            />
          }
          title={alarm ? formatAlarmMessage(alarm) : t('alarms.alarm')}
          subtitle={joinDetails(
            t('workOrders.detail.fromAlarm'),
            alarm && t(`alarms.state.${alarm.state}`),
          )}
          onPress={() => navigation.navigate('AlarmDetail', { alarmId })}
        />
      )}
      {roundId !== null && (
        <ListRow
          leading={<IconTile icon="clipboard" />}
          title={round?.name ?? t('workOrders.detail.round')}
          subtitle={formatSourceAnswer(workOrder) ?? t('workOrders.detail.fromRound')}
          onPress={() => navigation.navigate('Round', { roundId })}
        />
      )}
    </ListCard>
  );
}

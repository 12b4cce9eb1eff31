import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProject, useTimeZone } from '../../hooks/projects/useProjects';
import { useAlarmWorkOrderId, useWorkOrder } from '../../hooks/workOrders/useWorkOrder';
import { useCreateWorkOrder } from '../../hooks/workOrders/useWorkOrderActions';
import type { AlarmRead, Severity, WorkOrderPriority } from '../../types/api';
import { formatAlarmMessage } from '../../utils/alarms';
import { isFinished } from '../../utils/workOrders';
import { Button } from '../ui';

const SEVERITY_PRIORITIES: Record<Severity, WorkOrderPriority> = {
  alarm: 'urgent',
  offline: 'high',
  warning: 'normal',
};

interface Props {
  alarm: AlarmRead;
}

/** Creates the alarm's work order in one tap, and from then on opens it. */
export function AlarmWorkOrderButton({ alarm }: Props): ReactNode {
  const workOrderId = useAlarmWorkOrderId(alarm);
  return workOrderId === null ? (
    <CreateOrderButton alarm={alarm} />
  ) : (
    <LinkedOrderButtons alarm={alarm} workOrderId={workOrderId} />
  );
}

function CreateOrderButton({ alarm }: Props): ReactNode {
  const { t } = useTranslation();
  const createWorkOrder = useCreateWorkOrder();
  const { id, state, severity, code, pointName, recoveredAt, projectId, equipment } = alarm;
  const projectName = useProject(projectId)?.name ?? '';
  const timeZone = useTimeZone(projectId);
  if (state === 'resolved') return null;

  function createOrder(): Promise<string> {
    const title = t('workOrders.alarmTitle', {
      equipment: equipment.name,
      alarm: formatAlarmMessage(alarm),
    });
    const reference = { id, state, severity, code, pointName, recoveredAt };
    return createWorkOrder(
      { title, priority: SEVERITY_PRIORITIES[severity] },
      { projectId, projectName, timeZone, equipment, assignee: null, alarm: reference },
    );
  }

  return (
    <Button
      variant="secondary"
      icon="construct-outline"
      label={t('workOrders.actions.create')}
      onPress={createOrder}
      grow
    />
  );
}

/** An alarm that outlasts its order can get another one. */
function LinkedOrderButtons({ alarm, workOrderId }: Props & { workOrderId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workOrder = useWorkOrder(workOrderId).data;
  const number = workOrderId === alarm.workOrderId ? alarm.workOrderNumber : workOrder?.number;

  return (
    <>
      <Button
        variant="secondary"
        icon={workOrder?.isPending ? 'cloud-upload-outline' : 'construct-outline'}
        label={
          number ? t('workOrders.buttons.open', { number }) : t('workOrders.buttons.openUnsent')
        }
        onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId })}
        grow
      />
      {workOrder && isFinished(workOrder) && <CreateOrderButton alarm={alarm} />}
    </>
  );
}

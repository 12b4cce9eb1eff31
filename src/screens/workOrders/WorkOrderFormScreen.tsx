import type { ReactNode } from 'react';

import { WorkOrderCreateForm } from '../../components/workOrders/WorkOrderCreateForm';
import { WorkOrderEditForm } from '../../components/workOrders/WorkOrderEditForm';
import type { RouteProps } from '../../navigation/types';

export function WorkOrderFormScreen({ navigation, route }: RouteProps<'WorkOrderForm'>): ReactNode {
  const { workOrderId, flaggedAnswer } = route.params;

  function leaveCreateForm(createdId: string): void {
    // An order that is raised during a round must not interrupt the round.
    if (flaggedAnswer) navigation.goBack();
    else navigation.replace('WorkOrderDetail', { workOrderId: createdId });
  }

  return workOrderId === undefined ? (
    <WorkOrderCreateForm params={route.params} onCreated={leaveCreateForm} />
  ) : (
    <WorkOrderEditForm workOrderId={workOrderId} onSaved={() => navigation.goBack()} />
  );
}

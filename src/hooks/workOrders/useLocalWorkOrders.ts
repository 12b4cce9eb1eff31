import { useMemo } from 'react';

import { useMyWork } from './useMyWork';
import { useWorkOrderConflicts } from './useWorkOrderConflicts';
import type { WorkOrderRead } from '../../types/api';
import { applyWorkOrderActions, isDeliverable } from '../../utils/workOrderActions';
import { listRejectedActionIds } from '../../utils/workOrderConflicts';
import { convertToDetail, type LocalWorkOrder } from '../../utils/workOrders';
import { useQueuedActions, useUnreflectedActions } from '../queue/useQueue';
import { useProfile } from '../session/useProfile';

/** Returns `orders` as the user's queued actions leave them, and the orders that those create. */
export function useLocalWorkOrders(
  orders: readonly WorkOrderRead[] | undefined,
  dataUpdatedAt: number,
): LocalWorkOrder[] {
  const { userId, name } = useProfile();
  const actions = useQueuedActions();
  const unreflectedActions = useUnreflectedActions(dataUpdatedAt);
  const conflicts = useWorkOrderConflicts();

  return useMemo(() => {
    const rejectedIds = listRejectedActionIds(conflicts);
    const applicableActions = actions
      .filter((action) => isDeliverable(action) || unreflectedActions.includes(action))
      .filter(({ id }) => !rejectedIds.includes(id));
    const details = orders?.map(convertToDetail) ?? [];
    return applyWorkOrderActions(details, applicableActions, { userId, name });
  }, [orders, actions, unreflectedActions, conflicts, userId, name]);
}

/** Like `useLocalWorkOrders`, for a list whose `dataUpdatedAt` is 0 until it has loaded. */
export function useListedWorkOrders(
  orders: readonly WorkOrderRead[] | undefined,
  dataUpdatedAt: number,
): LocalWorkOrder[] {
  // Sent actions would otherwise bring back the orders that they once created.
  return useLocalWorkOrders(orders, dataUpdatedAt || Infinity);
}

/** Returns the orders that are always on the device: own, claimable and queued ones. */
export function useOfflineWorkOrders(): LocalWorkOrder[] {
  const { data, dataUpdatedAt } = useMyWork();
  const orders = useMemo(() => data && [...data.workOrders, ...data.claimableWorkOrders], [data]);
  return useListedWorkOrders(orders, dataUpdatedAt);
}

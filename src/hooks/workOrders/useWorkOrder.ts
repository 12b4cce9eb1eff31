import { useQuery } from '@tanstack/react-query';

import { useLocalWorkOrders } from './useLocalWorkOrders';
import { useMyWork } from './useMyWork';
import { useAccount } from '../../context/AccountContext';
import { getWorkOrderOptions } from '../../services/api';
import { listCachedSnapshots, mergeSnapshots } from '../../services/workOrders';
import type { AlarmRead } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { getCreatedId, isDeliverable, listCreateActions } from '../../utils/workOrderActions';
import type { LocalWorkOrder } from '../../utils/workOrders';
import { useQueuedActions } from '../queue/useQueue';

/** Returns an order from the server, the cache or the queue. Its id can differ from `requestedId`. */
export function useWorkOrder(requestedId: string): QueryState<LocalWorkOrder> {
  const { queryClient } = useAccount();
  const creation = listCreateActions(useQueuedActions()).find(
    ({ payload }) => payload.body.id === requestedId,
  );
  const id = creation ? getCreatedId(creation) : requestedId;
  const isQueued = creation !== undefined && isDeliverable(creation);
  const query = useQuery({ ...getWorkOrderOptions({ path: { id } }), enabled: !isQueued });
  const myWork = useMyWork();

  const myOrders = myWork.data?.workOrders.concat(myWork.data.claimableWorkOrders);
  const { data, dataUpdatedAt } = mergeSnapshots([
    ...listCachedSnapshots(queryClient, id),
    { data: myOrders?.find((order) => order.id === id), dataUpdatedAt: myWork.dataUpdatedAt },
    query,
  ]);
  return {
    data: useLocalWorkOrders(data && [data], dataUpdatedAt).find((order) => order.id === id),
    error: isQueued ? null : query.error,
    refetch: isQueued ? myWork.refetch : query.refetch,
  };
}

/** Returns the id of an alarm's latest order, which may exist only in the queue. */
export function useAlarmWorkOrderId(alarm: AlarmRead): string | null {
  const creation = listCreateActions(useQueuedActions())
    .filter(({ payload }) => payload.body.alarmId === alarm.id)
    .at(-1);
  if (!creation) return alarm.workOrderId;
  const isAlarmOutdated = creation.status === 'sent' && alarm.workOrderId === null;
  return isDeliverable(creation) || isAlarmOutdated ? getCreatedId(creation) : alarm.workOrderId;
}

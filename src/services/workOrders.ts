import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { listWorkOrdersInfiniteQueryKey } from './api';
import type { ListWorkOrdersResponse, WorkOrderDetail, WorkOrderRead } from '../types/api';
import { convertToDetail } from '../utils/workOrders';

interface Snapshot<Order> {
  data: Order | undefined;
  dataUpdatedAt: number;
}

/** Returns an order as each cached list has it. */
export function listCachedSnapshots(
  queryClient: QueryClient,
  workOrderId: string,
): Snapshot<WorkOrderRead>[] {
  const lists = queryClient.getQueryCache().findAll({ queryKey: listWorkOrdersInfiniteQueryKey() });
  return lists.map(({ state: { data, dataUpdatedAt } }) => ({
    data: (data as InfiniteData<ListWorkOrdersResponse> | undefined)?.pages
      .flatMap(({ items }) => items)
      .find(({ id }) => id === workOrderId),
    dataUpdatedAt,
  }));
}

/** Takes each field from the newest of `snapshots` that has it. A list has no timeline. */
export function mergeSnapshots(snapshots: Snapshot<WorkOrderRead>[]): Snapshot<WorkOrderDetail> {
  return [...snapshots]
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt)
    .reduce<Snapshot<WorkOrderDetail>>(
      (result, { data, dataUpdatedAt }) =>
        data ? { data: convertToDetail({ ...result.data, ...data }), dataUpdatedAt } : result,
      { data: undefined, dataUpdatedAt: 0 },
    );
}

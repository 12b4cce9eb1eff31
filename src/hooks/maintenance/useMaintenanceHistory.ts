import { useState } from 'react';

import { listRoundsInfiniteOptions, listWorkOrdersInfiniteOptions } from '../../services/api';
import type { ListWorkOrdersResponse } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { mergeHistory, type HistoryRecord } from '../../utils/maintenanceHistory';
import { usePagedList, type PagedListState } from '../common/usePagedList';
import { useListedWorkOrders } from '../workOrders/useLocalWorkOrders';

export const HISTORY_FILTERS = ['all', 'workOrders', 'rounds'] as const;

type HistoryFilter = (typeof HISTORY_FILTERS)[number];

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 10;

interface MaintenanceHistory extends QueryState<HistoryRecord[]> {
  filter: HistoryFilter;
  /** Absent unless the history has both work orders and rounds. */
  setFilter?: (filter: HistoryFilter) => void;
  /** Absent once every record is shown. */
  showMore?: () => void;
  isLoadingMore: boolean;
}

/** Returns the work orders and submitted rounds of `equipmentId`, newest first. */
export function useMaintenanceHistory(equipmentId: string): MaintenanceHistory {
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const workOrders = useEquipmentWorkOrders(equipmentId);
  const rounds = usePagedList(
    listRoundsInfiniteOptions({
      query: { equipmentId, limit: PAGE_SIZE, state: 'submitted', includeResults: false },
    }),
  );

  const lists = { all: [workOrders, rounds], workOrders: [workOrders], rounds: [rounds] }[filter];
  const sources = lists.map(({ data = [], pages }) => ({
    records: data,
    hasNextPage: Boolean(pages?.at(-1)?.nextCursor),
  }));
  const records = mergeHistory(sources);
  const hasMore = records.length > rowCount || sources.some(({ hasNextPage }) => hasNextPage);

  function showMore(): void {
    const nextRowCount = Math.min(rowCount, records.length) + PAGE_SIZE;
    setRowCount(nextRowCount);
    if (records.length < nextRowCount) lists.forEach(({ loadNextPage }) => loadNextPage?.());
  }

  return {
    data: lists.every(({ data }) => data) ? records.slice(0, rowCount) : undefined,
    error: workOrders.error ?? rounds.error,
    refetch: () => Promise.all([workOrders.refetch(), rounds.refetch()]),
    filter,
    setFilter: workOrders.data?.length && rounds.data?.length ? setFilter : undefined,
    showMore: hasMore ? showMore : undefined,
    isLoadingMore: lists.some(({ isFetchingNextPage }) => isFetchingNextPage),
  };
}

function useEquipmentWorkOrders(equipmentId: string): PagedListState<ListWorkOrdersResponse> {
  const query = { equipmentId, limit: PAGE_SIZE };
  const list = usePagedList(listWorkOrdersInfiniteOptions({ query }));
  const orders = useListedWorkOrders(list.data, list.dataUpdatedAt).filter(
    (order) => order.equipmentId === equipmentId,
  );
  return { ...list, data: list.data && orders };
}

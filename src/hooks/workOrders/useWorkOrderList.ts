import { useListedWorkOrders, useOfflineWorkOrders } from './useLocalWorkOrders';
import { useMyWork } from './useMyWork';
import { listWorkOrdersInfiniteOptions } from '../../services/api';
import { useIsOffline } from '../../stores/connectionStore';
import type { ListState } from '../../types/queries';
import { getServerTime } from '../../utils/serverClock';
import { MINUTE_MS } from '../../utils/time';
import {
  getStateGroup,
  selectWorkOrders,
  type WorkOrderFilters,
} from '../../utils/workOrderFilters';
import type { LocalWorkOrder } from '../../utils/workOrders';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useNow } from '../common/useNow';
import { usePagedList } from '../common/usePagedList';

export function useWorkOrderList(filters: WorkOrderFilters): ListState<LocalWorkOrder> {
  const isOffline = useIsOffline();
  const now = useNow(MINUTE_MS);
  const search = useDebouncedValue(filters.search?.trim()) || undefined;
  // Offline, the cached list without filters is filtered on the device.
  const query = isOffline
    ? { projectId: filters.projectId, state: getStateGroup(filters.state) }
    : { ...filters, search };
  const list = usePagedList(listWorkOrdersInfiniteOptions({ query }), { keepsPreviousItems: true });
  const listedOrders = useListedWorkOrders(list.data, list.dataUpdatedAt);

  // These add orders beyond the cached pages, and orders that a queued action moves into the list.
  const otherOrders = useOfflineWorkOrders().filter(({ isPending }) => isOffline || isPending);
  const isListNewer = list.dataUpdatedAt >= useMyWork().dataUpdatedAt;
  const orders = selectWorkOrders(
    isListNewer ? [...otherOrders, ...listedOrders] : [...listedOrders, ...otherOrders],
    { ...filters, search },
    Math.max(now, getServerTime(list.dataUpdatedAt)),
  );
  return { ...list, data: list.dataUpdatedAt > 0 || orders.length > 0 ? orders : undefined };
}

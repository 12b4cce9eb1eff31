import { useQuery } from '@tanstack/react-query';

import { useListedWorkOrders, useOfflineWorkOrders } from './useLocalWorkOrders';
import { useMyWork } from './useMyWork';
import {
  getWorkSummaryOptions,
  listAssigneesOptions,
  listWorkloadsOptions,
  listWorkOrdersInfiniteOptions,
} from '../../services/api';
import { useIsOffline } from '../../stores/connectionStore';
import type { StaffReference, WorkSummary } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { getServerTime } from '../../utils/serverClock';
import { MINUTE_MS } from '../../utils/time';
import {
  getStateGroup,
  selectWorkOrders,
  type LocalWorkOrder,
  type WorkOrderFilters,
} from '../../utils/workOrders';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { useNow } from '../common/useNow';
import { usePagedList } from '../common/usePagedList';
import { useProfile } from '../session/useProfile';

const MAX_FILTER_OPTION_COUNT = 500;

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

export function useWorkSummary(projectId: string | undefined): QueryState<WorkSummary> {
  return useQuery(getWorkSummaryOptions({ query: { projectId } }));
}

/** Returns the people of `projectId`, or for a manager the technicians of all their projects. */
export function useFilterableAssignees(projectId: string | undefined): StaffReference[] {
  const { canManage } = useProfile();
  const query = { limit: MAX_FILTER_OPTION_COUNT };
  const projectStaff = useQuery({
    ...listAssigneesOptions({ path: { id: projectId ?? '' }, query }),
    enabled: projectId !== undefined,
  });
  const technicians = useQuery({
    ...listWorkloadsOptions({ query }),
    enabled: projectId === undefined && canManage,
  });
  return (projectId ? projectStaff : technicians).data?.items ?? [];
}

import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import {
  getStaffOptions,
  listStaffInfiniteOptions,
  listStaffInfiniteQueryKey,
} from '../../services/api';
import { useIsOffline } from '../../stores/connectionStore';
import type { ListStaffResponse } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import type { PendingAction } from '../../types/queue';
import { applyStaffActions, type LocalStaff } from '../../utils/staff';
import { matchesSearch } from '../../utils/text';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { usePagedList } from '../common/usePagedList';
import { useQueuedActions, useUnreflectedActions } from '../queue/useQueue';

export function useStaffList(search: string): ListState<LocalStaff> {
  const isOffline = useIsOffline();
  const debouncedSearch = useDebouncedValue(search.trim());
  // Offline, the cached pages are searched on the device.
  const query = isOffline || !debouncedSearch ? {} : { search: debouncedSearch };
  const localSearch = isOffline ? search : '';
  const list = usePagedList(listStaffInfiniteOptions({ query }), { keepsPreviousItems: true });
  const actions = useUnreflectedActions(list.dataUpdatedAt);

  const data = useMemo(
    () =>
      list.data
        ?.map((staff) => applyStaffActions(staff, actions))
        .filter(({ name, email }) => matchesSearch(localSearch, name, email)),
    [list.data, actions, localSearch],
  );
  return { ...list, data };
}

export function useStaff(userId: string): QueryState<LocalStaff> {
  const { queryClient } = useAccount();
  const query = useQuery(getStaffOptions({ path: { userId } }));
  // A person who is in the list opens at once, and also offline.
  const list = queryClient.getQueryState<InfiniteData<ListStaffResponse>>(
    listStaffInfiniteQueryKey({ query: {} }),
  );
  const staff =
    query.data ??
    list?.data?.pages.flatMap(({ items }) => items).find((item) => item.userId === userId);
  const actions = useUnreflectedActions((query.data ? query : list)?.dataUpdatedAt ?? 0);
  return {
    data: staff && applyStaffActions(staff, actions),
    error: query.error,
    refetch: query.refetch,
  };
}

export function useQueuedInvitations(): PendingAction<'inviteStaff'>[] {
  return useQueuedActions()
    .filter((action) => action.kind === 'inviteStaff')
    .filter(({ status }) => status === 'pending');
}

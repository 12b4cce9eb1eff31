import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { getEarlyWarningOptions, listEarlyWarningsInfiniteOptions } from '../../services/api';
import { findCachedWarning } from '../../services/earlyWarnings';
import type { ListEarlyWarningsData } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { applyWarningActions, type LocalEarlyWarning } from '../../utils/earlyWarnings';
import { usePagedList } from '../common/usePagedList';
import { useUnreflectedActions } from '../queue/useQueue';

export function useEarlyWarningList(
  filters: ListEarlyWarningsData['query'],
): ListState<LocalEarlyWarning> {
  const list = usePagedList(listEarlyWarningsInfiniteOptions({ query: filters }));
  const actions = useUnreflectedActions(list.dataUpdatedAt);
  const warnings = useMemo(
    () =>
      list.data
        ?.map((warning) => applyWarningActions(warning, actions))
        // A dismissed warning stays listed, marked "To send", until the server has the dismissal.
        .filter(({ isDismissed, isPending }) => !isDismissed || isPending),
    [list.data, actions],
  );
  return { ...list, data: warnings };
}

export function useEarlyWarning(warningId: string): QueryState<LocalEarlyWarning> {
  const { queryClient } = useAccount();
  const query = useQuery(getEarlyWarningOptions({ path: { id: warningId } }));
  // A warning that is in a list opens at once, and also offline.
  const source = query.data ? query : findCachedWarning(queryClient, warningId);
  const actions = useUnreflectedActions(source?.dataUpdatedAt ?? 0);
  return {
    data: source?.data && applyWarningActions(source.data, actions),
    error: query.error,
    refetch: query.refetch,
  };
}

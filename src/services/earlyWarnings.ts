import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { listEarlyWarningsInfiniteQueryKey } from './api';
import type { Page } from './api/pagination';
import { findInCachedQueries, type CachedValue } from './cachedQueries';
import type { EarlyWarningRead } from '../types/api';

export function findCachedWarning(
  queryClient: QueryClient,
  warningId: string,
): CachedValue<EarlyWarningRead> | undefined {
  return findInCachedQueries(
    queryClient,
    listEarlyWarningsInfiniteQueryKey(),
    ({ pages }: InfiniteData<Page<EarlyWarningRead>>) =>
      pages.flatMap(({ items }) => items).find(({ id }) => id === warningId),
  );
}

import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';

import type { AccountStorage } from './accountStorage';
import { selectIsOffline, useConnectionStore } from '../../stores/connectionStore';
import { getFailure, isTransientFailure } from '../../utils/errors';
import { DAY_MS, SECOND_MS } from '../../utils/time';
import type { Options, QueryKey } from '../api';

export const CACHE_MAX_AGE_MS = 14 * DAY_MS;
// Restoring a list refetches each of its pages.
const MAX_PERSISTED_PAGE_COUNT = 6;

/** Creates a query client that stores each query under its own key, and restores it on first use. */
export function createQueryClient(storage: AccountStorage): QueryClient {
  const persister = experimental_createQueryPersister({
    storage: { ...storage, entries: storage.listEntries },
    maxAge: CACHE_MAX_AGE_MS,
    // Another release may expect other fields.
    buster: Constants.expoConfig?.version,
    filters: { predicate: (query) => !isSearchQuery(query) },
    serialize: (query) => JSON.stringify(truncatePages(query)),
    refetchOnRestore: 'always',
  });
  persister
    .persisterGc()
    .catch((error: unknown) => console.error('Failed to prune the cache', error));

  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        // Without a network a query must still run, to restore its data or to fail visibly.
        networkMode: 'always',
        staleTime: 30 * SECOND_MS,
        retry: (failureCount, error) =>
          failureCount < 1 &&
          isTransientFailure(getFailure(error)) &&
          !selectIsOffline(useConnectionStore.getState()),
      },
    },
  });
}

export function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Returns the parts of a generated query key: its operation, OpenAPI tags and parameters. */
export function getQueryDescriptor(query: Query): QueryKey<Options>[0] {
  return (query.queryKey as QueryKey<Options>)[0];
}

function isSearchQuery(query: Query): boolean {
  const parameters = getQueryDescriptor(query).query as { search?: string } | undefined;
  return Boolean(parameters?.search);
}

function truncatePages(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  if (!isInfiniteData(data)) return query;
  const pages = data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT);
  const pageParams = data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

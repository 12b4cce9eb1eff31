import type { QueryClient, QueryKey } from '@tanstack/react-query';

export interface CachedValue<Data> {
  data: Data;
  dataUpdatedAt: number;
}

/** Returns the first result of `findValue` among the queries under `queryKey`, newest first. */
export function findInCachedQueries<QueryData, Value>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  findValue: (data: QueryData) => Value | undefined,
): CachedValue<Value> | undefined {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: ({ state }) => state.data !== undefined })
    .map(({ state }) => state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  for (const { data, dataUpdatedAt } of states) {
    const value = findValue(data as QueryData);
    if (value) return { data: value, dataUpdatedAt };
  }
  return undefined;
}

/** What a screen needs from a query. A React Query result satisfies it. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface ListState<Item> extends QueryState<readonly Item[]> {
  isFetchingNextPage?: boolean;
  loadNextPage?: () => void;
}

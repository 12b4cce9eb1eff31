import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page } from '../../services/api/pagination';
import type { ListState } from '../../types/queries';

type Identified = { id: string } | { userId: string };

export interface PagedListState<PageData extends Page<unknown>> extends ListState<
  PageData['items'][number]
> {
  pages: PageData[] | undefined;
  dataUpdatedAt: number;
}

/** Runs generated infinite query options for `PagedList`. An item in two pages is listed once. */
export function usePagedList<PageData extends Page<Identified>, Key extends QueryKey, Cursor>(
  {
    queryKey,
    queryFn,
  }: { queryKey: Key; queryFn?: QueryFunction<PageData, Key, Cursor> | SkipToken },
  { keepsPreviousItems = false } = {},
): PagedListState<PageData> {
  const query = useInfiniteQuery<PageData, Error, InfiniteData<PageData>, Key, Cursor>({
    queryKey,
    queryFn,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    // The generated query function takes a cursor, or request options to merge.
    initialPageParam: {} as Cursor,
    getNextPageParam: (page) => page.nextCursor as Cursor,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => {
    const entries = pages?.flatMap((page) =>
      page.items.map((item) => ['id' in item ? item.id : item.userId, item] as const),
    );
    return entries && [...new Map(entries).values()];
  }, [pages]);

  return {
    data: items,
    pages,
    dataUpdatedAt: query.dataUpdatedAt,
    error: query.error,
    refetch: query.refetch,
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage:
      query.hasNextPage && !query.isFetchingNextPage ? () => void query.fetchNextPage() : undefined,
  };
}

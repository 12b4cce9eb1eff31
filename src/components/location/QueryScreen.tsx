import type { ReactNode } from 'react';

import type { QueryState } from '../../types/queries';
import { Screen, ScreenScroll } from '../shell';
import { ErrorState, isUnavailableError, Skeleton } from '../ui';

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns the whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, for a screen whose header and footer need the data too. */
export function QueryScreen<Data>({ title, query, children }: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !isUnavailableError(error)) return children(data);
  return (
    <Screen title={title}>
      <ScreenScroll>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </ScreenScroll>
    </Screen>
  );
}

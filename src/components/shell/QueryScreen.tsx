import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';
import type { QueryState } from '../../types/queries';
import { ErrorState, isUnavailableError, Skeleton } from '../ui';

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  layout?: 'full' | 'form';
  /** Returns the whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, for a screen whose header and footer need the data too. */
export function QueryScreen<Data>({ title, query, layout, children }: Props<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined && !isUnavailableError(error)) return children(data);
  return (
    <Screen title={title}>
      <ScreenScroll layout={layout}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </ScreenScroll>
    </Screen>
  );
}

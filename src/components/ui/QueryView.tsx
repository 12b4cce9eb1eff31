import type { ReactNode } from 'react';

import { ErrorState, isUnavailableError } from './ErrorState';
import { Skeleton } from './Skeleton';
import type { QueryState } from '../../types/queries';

interface Props<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, error or data. A failed refresh keeps the data, unless it is gone. */
export function QueryView<Data>({
  query: { data, error, refetch },
  skeleton = <Skeleton />,
  children,
}: Props<Data>): ReactNode {
  if (error && (data === undefined || isUnavailableError(error)))
    return <ErrorState error={error} onRetry={refetch} />;
  return data === undefined ? skeleton : children(data);
}

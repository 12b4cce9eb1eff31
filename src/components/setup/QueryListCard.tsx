import type { ReactNode } from 'react';

import type { QueryState } from '../../types/queries';
import { ErrorState, ListCard, Skeleton, type ButtonProps } from '../ui';

interface Props<Item> {
  title: string;
  action: ButtonProps;
  emptyText: string;
  query: QueryState<Item[]>;
  renderItem: (item: Item) => ReactNode;
}

/** A `ListCard` whose header stays in view while its rows load, or fail to. */
export function QueryListCard<Item>({
  query: { data, error, refetch },
  renderItem,
  ...card
}: Props<Item>): ReactNode {
  const placeholder = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton rowCount={1} />
  );
  return <ListCard {...card}>{data ? data.map(renderItem) : placeholder}</ListCard>;
}

import type { ReactNode } from 'react';

import type { QueryState } from '../../types/queries';
import { Screen, ScreenScroll } from '../shell';
import { QueryView } from '../ui';

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a whole screen. */
  children: (data: Data) => ReactNode;
}

/** The loading and error states of a form that needs data before it can start. */
export function FormLoader<Data>({ title, query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen title={title}>
      <ScreenScroll layout="form">
        <QueryView query={query}>{children}</QueryView>
      </ScreenScroll>
    </Screen>
  );
}

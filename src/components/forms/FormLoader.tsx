import type { ReactNode } from 'react';

import type { QueryState } from '../../types/queries';
import { QueryScreen } from '../shell';

interface Props<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Loads the data that a form starts with. No later error unmounts the form and loses its input. */
export function FormLoader<Data>(props: Props<Data>): ReactNode {
  const { data } = props.query;
  return data === undefined ? <QueryScreen {...props} layout="form" /> : props.children(data);
}

import { useQuery } from '@tanstack/react-query';

import { getMyWorkOptions } from '../../services/api';
import type { MyWork } from '../../types/api';
import type { QueryState } from '../../types/queries';

/** Returns the user's unfinished and claimable work in full, as the server last sent it. */
export function useMyWork(): QueryState<MyWork> & { dataUpdatedAt: number } {
  return useQuery(getMyWorkOptions());
}

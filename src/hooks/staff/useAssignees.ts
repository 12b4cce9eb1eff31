import { useQuery } from '@tanstack/react-query';

import { listAssignees, listAssigneesQueryKey } from '../../services/api';
import { fetchAllPages } from '../../services/api/pagination';
import type { StaffWorkload } from '../../types/api';
import type { QueryState } from '../../types/queries';

/** Returns the people to whom work in `projectId` can be assigned. */
export function useAssignees(projectId: string): QueryState<StaffWorkload[]> {
  const path = { id: projectId };
  return useQuery({
    queryKey: listAssigneesQueryKey({ path }),
    queryFn: ({ signal }) => fetchAllPages((query) => listAssignees({ path, query, signal })),
  });
}

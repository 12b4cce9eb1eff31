import { useQuery } from '@tanstack/react-query';

import { listWorkloads, listWorkloadsQueryKey } from '../../services/api';
import { fetchAllPages } from '../../services/api/pagination';
import type { StaffWorkload } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { sortByWorkload } from '../../utils/staff';

interface Workloads extends QueryState<StaffWorkload[]> {
  maxOpenCount: number;
}

/** Returns the technicians of `projectId`, or of all the user's projects, busiest first. */
export function useWorkloads(projectId?: string): Workloads {
  const { data, error, refetch } = useQuery({
    queryKey: listWorkloadsQueryKey({ query: { projectId } }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listWorkloads({ query: { ...page, projectId }, signal })),
    select: sortByWorkload,
  });
  return { data, error, refetch, maxOpenCount: data?.[0]?.workOrders.openCount ?? 0 };
}

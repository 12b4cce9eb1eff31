import { useQuery } from '@tanstack/react-query';

import { listAssigneesOptions, listWorkloadsOptions } from '../../services/api';
import type { StaffReference } from '../../types/api';
import { useProfile } from '../session/useProfile';

const MAX_FILTER_OPTION_COUNT = 500;

/** Returns the people of `projectId`, or for a manager the technicians of all their projects. */
export function useFilterableAssignees(projectId: string | undefined): StaffReference[] {
  const { canManage } = useProfile();
  const query = { limit: MAX_FILTER_OPTION_COUNT };
  const projectStaff = useQuery({
    ...listAssigneesOptions({ path: { id: projectId ?? '' }, query }),
    enabled: projectId !== undefined,
  });
  const technicians = useQuery({
    ...listWorkloadsOptions({ query }),
    enabled: projectId === undefined && canManage,
  });
  return (projectId ? projectStaff : technicians).data?.items ?? [];
}

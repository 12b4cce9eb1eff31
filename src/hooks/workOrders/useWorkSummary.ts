import { useQuery } from '@tanstack/react-query';

import { getWorkSummaryOptions } from '../../services/api';
import type { WorkSummary } from '../../types/api';
import type { QueryState } from '../../types/queries';

export function useWorkSummary(projectId: string | undefined): QueryState<WorkSummary> {
  return useQuery(getWorkSummaryOptions({ query: { projectId } }));
}

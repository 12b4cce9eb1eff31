import { useQuery } from '@tanstack/react-query';

import { getProjectOptions } from '../../services/api';
import type { ProjectRead } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { useProject } from '../projects/useProjects';

/** Starts from the portfolio's copy of the project, and fails once the project is deleted. */
export function useProjectDetails(projectId: string): QueryState<ProjectRead> {
  const summary = useProject(projectId);
  const { data, error, refetch } = useQuery(getProjectOptions({ path: { id: projectId } }));
  return { data: data ?? summary, error, refetch };
}

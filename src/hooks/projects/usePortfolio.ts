import { useQuery } from '@tanstack/react-query';

import { getDashboardOptions } from '../../services/api';
import { allProjectsOptions } from '../../services/projects';
import type { Dashboard, ProjectSummary } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { applyAlarmActions, applyCountActions, isListedAsOpen } from '../../utils/alarmActions';
import { useUnreflectedActions } from '../queue/useQueue';

/** Like `useProjects`, with the alarm counts as the user's queued actions leave them. */
export function usePortfolio(): QueryState<ProjectSummary[]> {
  const { data, dataUpdatedAt, error, refetch } = useQuery(allProjectsOptions);
  const actions = useUnreflectedActions(dataUpdatedAt);
  const projects = data?.map((project) => {
    const alarmCounts = applyCountActions(project.alarmCounts, actions, project.id);
    return { ...project, alarmCounts, openAlarmCount: alarmCounts.total };
  });
  return { data: projects, error, refetch };
}

export function useDashboard(projectId: string): QueryState<Dashboard> {
  const { data, dataUpdatedAt, error, refetch } = useQuery(
    getDashboardOptions({ path: { id: projectId } }),
  );
  const actions = useUnreflectedActions(dataUpdatedAt);
  const latestAlarms = applyAlarmActions(data?.latestAlarms ?? [], actions).filter(isListedAsOpen);
  return { data: data && { ...data, latestAlarms }, error, refetch };
}

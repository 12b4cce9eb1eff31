import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { allBuildingsOptions, allProjectsOptions } from '../../services/projects';
import { useProjectFilterStore } from '../../stores/projectFilterStore';
import type { BuildingRead, ProjectSummary } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { DEFAULT_TIME_ZONE } from '../../utils/time';

export function useProjects(): QueryState<ProjectSummary[]> {
  // Events keep it current. Rows use it too, and must not refetch it as they scroll into view.
  return useQuery({ ...allProjectsOptions, refetchOnMount: false });
}

export function useProject(projectId: string | undefined): ProjectSummary | undefined {
  return useProjects().data?.find(({ id }) => id === projectId);
}

/** Returns the zone in which the times of a project are shown, or that of the user's first one. */
export function useTimeZone(projectId?: string): string {
  const projects = useProjects().data ?? [];
  return (
    (projects.find(({ id }) => id === projectId) ?? projects[0])?.timeZone ?? DEFAULT_TIME_ZONE
  );
}

/** Returns the project that the lists are narrowed to: the chosen one, or the user's only one. */
export function useFilteredProject(): ProjectSummary | undefined {
  const projects = useProjects().data ?? [];
  const projectId = useProjectFilterStore((filter) => filter.projectId);
  return projects.length === 1 ? projects[0] : projects.find(({ id }) => id === projectId);
}

/** Returns the buildings of `projectId`, or of all the user's projects. */
export function useBuildings(projectId?: string): QueryState<BuildingRead[]> {
  const { data, error, refetch } = useQuery(allBuildingsOptions);
  const buildings = useMemo(
    () => data?.filter((building) => !projectId || building.projectId === projectId),
    [data, projectId],
  );
  return { data: buildings, error, refetch };
}

/** Returns a lookup of project names for rows, which finds none while a list shows one project. */
export function useProjectNameLookup(): (projectId: string) => string | undefined {
  const projects = useProjects().data;
  const isFiltered = useFilteredProject() !== undefined;
  return (projectId) =>
    isFiltered ? undefined : projects?.find(({ id }) => id === projectId)?.name;
}

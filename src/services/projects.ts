import { queryOptions } from '@tanstack/react-query';

import { listBuildings, listBuildingsQueryKey, listProjects, listProjectsQueryKey } from './api';
import { fetchAllPages } from './api/pagination';

export const allProjectsOptions = queryOptions({
  queryKey: listProjectsQueryKey(),
  queryFn: ({ signal }) => fetchAllPages((query) => listProjects({ query, signal })),
});

export const allBuildingsOptions = queryOptions({
  queryKey: listBuildingsQueryKey(),
  queryFn: ({ signal }) => fetchAllPages((query) => listBuildings({ query, signal })),
});

import { useQuery } from '@tanstack/react-query';

import {
  listPoints,
  listPointsOptions,
  listPointsQueryKey,
  listThresholdChangesInfiniteOptions,
} from '../../services/api';
import { fetchAllPages } from '../../services/api/pagination';
import type { PointDetail, PointKind, ThresholdChangeRead } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { usePagedList } from '../common/usePagedList';

const OLDEST_POINT_COUNT = 50;

/** Returns every point that matches `filters`. */
export function usePoints(filters: {
  projectId: string;
  kind: PointKind;
  key?: string;
}): QueryState<PointDetail[]> {
  return useQuery({
    queryKey: [...listPointsQueryKey({ query: filters }), 'allPages'],
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listPoints({ query: { ...filters, ...page }, signal })),
    // The result can exceed the size of one stored value.
    persister: undefined,
  });
}

export function useOldestPoints(projectId: string): QueryState<PointDetail[]> {
  return useQuery({
    ...listPointsOptions({ query: { projectId, limit: OLDEST_POINT_COUNT } }),
    select: (page) => page.items,
    staleTime: 0,
  });
}

/** Returns the points of the project's other equipment that can take the thresholds of `point`. */
export function useMatchingPoints(point: PointDetail): QueryState<PointDetail[]> {
  const { projectId, kind, key } = point;
  const { data, error, refetch } = usePoints({ projectId, kind, key });
  const matches = data
    ?.filter(({ id, unit }) => id !== point.id && unit === point.unit)
    .sort((first, second) => (first.equipment.code < second.equipment.code ? -1 : 1));
  return { data: matches, error, refetch };
}

export function useThresholdChanges(pointId: string): ListState<ThresholdChangeRead> {
  return usePagedList(listThresholdChangesInfiniteOptions({ path: { id: pointId } }));
}

import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { getBuilding, getEquipment, getPoint, getProject } from '../../services/api';
import type { BuildingRead, EquipmentDetail, PointDetail, ProjectRead } from '../../types/api';
import type { QueryState } from '../../types/queries';

/**
 * Loads the record that a form edits: from the server, never from the cache, and only once. The
 * version that the form sends is therefore the version of the values that it started with.
 */
function useSnapshot<Data>(
  id: string,
  fetchRecord: (options: { path: { id: string }; signal: AbortSignal }) => Promise<{ data: Data }>,
): QueryState<Data> {
  return useQuery({
    queryKey: [{ _id: 'snapshot', path: { id } }, useId()],
    queryFn: async ({ signal }) => (await fetchRecord({ path: { id }, signal })).data,
    enabled: (query) => query.state.data === undefined,
    persister: undefined,
    gcTime: 0,
  });
}

export function useProjectSnapshot(projectId: string): QueryState<ProjectRead> {
  return useSnapshot(projectId, getProject<true>);
}

export function useBuildingSnapshot(buildingId: string): QueryState<BuildingRead> {
  return useSnapshot(buildingId, getBuilding<true>);
}

export function useEquipmentSnapshot(equipmentId: string): QueryState<EquipmentDetail> {
  return useSnapshot(equipmentId, getEquipment<true>);
}

export function usePointSnapshot(pointId: string): QueryState<PointDetail> {
  return useSnapshot(pointId, getPoint<true>);
}

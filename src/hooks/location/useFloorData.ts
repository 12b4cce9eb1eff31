import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getEquipmentOptions, listEquipmentInfiniteOptions } from '../../services/api';
import { allBuildingsOptions } from '../../services/projects';
import type { EquipmentDetail } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { AppError } from '../../utils/errors';
import {
  applyFloorPlanActions,
  applyPositionActions,
  type LocalBuilding,
  type LocalEquipment,
} from '../../utils/floorPlans';
import { usePagedList } from '../common/usePagedList';
import { useUnreflectedActions } from '../queue/useQueue';

/** A plan shows a whole floor at once, so its lists use the server's largest page. */
export const FLOOR_PAGE_SIZE = 1000;

/** Returns a building with its floor plans, from the list that is kept for offline use. */
export function useBuildingPlans(buildingId: string): QueryState<LocalBuilding> {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery(allBuildingsOptions);
  const actions = useUnreflectedActions(dataUpdatedAt);
  const building = data?.find(({ id }) => id === buildingId);
  const isMissing = data !== undefined && !building && !isFetching;
  return {
    data: building && applyFloorPlanActions(building, actions),
    error: error ?? (isMissing ? new AppError('not_found', 404) : null),
    refetch,
  };
}

export function usePositionedEquipment(
  equipmentId: string,
): QueryState<LocalEquipment<EquipmentDetail>> {
  const { data, dataUpdatedAt, error, refetch } = useQuery(
    getEquipmentOptions({ path: { id: equipmentId } }),
  );
  const actions = useUnreflectedActions(dataUpdatedAt);
  return { data: data && applyPositionActions(data, actions), error, refetch };
}

/** Ordered by code: in the server's order, a change of status would move a row. */
export function useFloorEquipment(buildingId: string, floor: number): ListState<LocalEquipment> {
  const list = usePagedList(
    listEquipmentInfiniteOptions({ query: { buildingId, floor, limit: FLOOR_PAGE_SIZE } }),
  );
  const actions = useUnreflectedActions(list.dataUpdatedAt);
  const data = useMemo(
    () =>
      list.data
        ?.map((equipment) => applyPositionActions(equipment, actions))
        .sort((first, second) => (first.code < second.code ? -1 : 1)),
    [list.data, actions],
  );
  return { ...list, data };
}

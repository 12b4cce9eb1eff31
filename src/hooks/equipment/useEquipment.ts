import { useQuery } from '@tanstack/react-query';

import { getEquipmentOptions, listEquipmentInfiniteOptions } from '../../services/api';
import type { EquipmentDetail, EquipmentRead, EquipmentStatus, SystemType } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { useDebouncedValue } from '../common/useDebouncedValue';
import { usePagedList } from '../common/usePagedList';

export interface EquipmentFilters {
  buildingId?: string;
  systemType?: SystemType;
  floor?: number;
  status?: EquipmentStatus;
}

export function useEquipmentList(
  projectId: string | undefined,
  search: string,
  filters?: EquipmentFilters,
): ListState<EquipmentRead> {
  const query = { projectId, ...filters, search: useDebouncedValue(search.trim()) || undefined };
  return usePagedList(listEquipmentInfiniteOptions({ query }), { keepsPreviousItems: true });
}

export function useEquipment(equipmentId: string): QueryState<EquipmentDetail> {
  return useQuery(getEquipmentOptions({ path: { id: equipmentId } }));
}

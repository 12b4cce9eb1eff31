import { useState } from 'react';

import type { EquipmentFilters } from './useEquipment';
import type { ScreenParams } from '../../navigation/types';
import { useNewParams } from '../navigation/useNewParams';
import { useBuildings, useFilteredProject } from '../projects/useProjects';

interface FilterState {
  search: string;
  filters: EquipmentFilters;
  setSearch: (search: string) => void;
  setFilters: (filters: EquipmentFilters) => void;
  /** Absent while there is nothing to clear. */
  clearFilters?: () => void;
}

/** Holds the search and filters of the equipment list. New `params` replace both. */
export function useEquipmentFilters(params: ScreenParams['Equipment']): FilterState {
  const projectId = useFilteredProject()?.id;
  const [search, setSearch] = useState('');
  const [chosenFilters, setFilters] = useState(params?.filters);

  function resetFilters(nextFilters?: EquipmentFilters): void {
    setSearch('');
    setFilters(nextFilters);
  }

  useNewParams(params, (newParams) => resetFilters(newParams.filters));

  // A building filter lapses when the project filter moves away from its project.
  const building = useBuildings().data?.find(({ id }) => id === chosenFilters?.buildingId);
  const filters = {
    ...chosenFilters,
    buildingId: building?.projectId === projectId ? building?.id : undefined,
  };
  const isFiltered = search !== '' || Object.values(filters).some((value) => value !== undefined);

  return {
    search,
    filters,
    setSearch,
    setFilters,
    clearFilters: isFiltered ? () => resetFilters() : undefined,
  };
}

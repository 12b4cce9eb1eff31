import { useState } from 'react';

import type { ScreenParams } from '../../navigation/types';
import { getStateGroup, type WorkOrderFilters } from '../../utils/workOrderFilters';
import { useNewParams } from '../navigation/useNewParams';
import { useFilteredProject } from '../projects/useProjects';

interface FilterState {
  filters: WorkOrderFilters;
  /** Whether `clearFilters` would change anything. It keeps the project and the state group. */
  isFiltered: boolean;
  changeFilters: (changes: WorkOrderFilters) => void;
  clearFilters: () => void;
}

function parseParams({ filter, assigneeId }: ScreenParams['WorkOrders'] = {}): WorkOrderFilters {
  // An unset filter is undefined, so that the unfiltered list has a single cache key.
  return {
    state: 'unfinished',
    assigneeId,
    isOverdue: filter === 'overdue' || undefined,
    isUnassigned: filter === 'unassigned' || undefined,
  };
}

/** Holds the filters of the order list. They start again from `params` whenever those are set. */
export function useWorkOrderFilters(params: ScreenParams['WorkOrders']): FilterState {
  const projectId = useFilteredProject()?.id;
  const [filters, setFilters] = useState(parseParams(params));
  useNewParams(params, (newParams) => setFilters(parseParams(newParams)));

  const { state, ...otherFilters } = filters;
  return {
    filters: { ...filters, projectId },
    isFiltered: state !== getStateGroup(state) || Object.values(otherFilters).some(Boolean),
    changeFilters: (changes) => setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters({ state: getStateGroup(state) }),
  };
}

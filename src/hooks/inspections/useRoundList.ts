import { useMemo } from 'react';

import { useLocalChanges } from './useRoundDrafts';
import { listRoundsInfiniteOptions } from '../../services/api';
import type { ListRoundsData } from '../../types/api';
import type { ListState } from '../../types/queries';
import { applyLocalChanges, type LocalRound } from '../../utils/rounds';
import { usePagedList } from '../common/usePagedList';

const VIEW_FILTERS = {
  today: { state: 'today' },
  overdue: { state: 'overdue' },
  unassigned: { state: 'unsubmitted', isUnassigned: true },
  submitted: { state: 'submitted' },
} satisfies Record<string, ListRoundsData['query']>;

export type RoundView = keyof typeof VIEW_FILTERS;

export function useRoundList(
  view: RoundView,
  projectId: string | undefined,
): ListState<LocalRound> {
  const query = { projectId, ...VIEW_FILTERS[view], includeResults: false };
  const {
    data,
    dataUpdatedAt: fetchedAt,
    ...list
  } = usePagedList(listRoundsInfiniteOptions({ query }));
  const changes = useLocalChanges();
  const rounds = useMemo(
    () => data?.map((round) => applyLocalChanges({ round, fetchedAt }, changes)),
    [data, fetchedAt, changes],
  );
  return { ...list, data: rounds };
}

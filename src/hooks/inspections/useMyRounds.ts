import { useMemo } from 'react';

import { useLocalChanges, useRoundDrafts } from './useRoundDrafts';
import type { RoundDetail } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { applyLocalChanges, type LocalRound } from '../../utils/rounds';
import { useMyWork } from '../workOrders/useMyWork';

/** Both lists are ordered by due date. */
export interface MyRounds {
  /** Assigned to the user, or with answers on this device. A submitted one stays until it is sent. */
  rounds: LocalRound<RoundDetail>[];
  claimableRounds: LocalRound<RoundDetail>[];
}

export function useMyRounds(): QueryState<MyRounds> {
  const { data: work, dataUpdatedAt, error, refetch } = useMyWork();
  const changes = useLocalChanges();
  const draftSnapshots = useRoundDrafts(({ drafts }) =>
    Object.values(drafts).map(({ snapshot }) => snapshot),
  );

  const data = useMemo(() => {
    if (!work && draftSnapshots.length === 0) return undefined;
    const fetchedRounds = work ? [...work.rounds, ...work.claimableRounds] : [];
    const localRounds = [
      ...fetchedRounds.map((round) => ({ round, fetchedAt: dataUpdatedAt })),
      ...draftSnapshots.filter(({ round }) => !fetchedRounds.some(({ id }) => id === round.id)),
    ]
      .map((snapshot) => applyLocalChanges(snapshot, changes))
      .filter(({ state, completeStopCount }) => state !== 'submitted' || completeStopCount !== null)
      .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
    const isOwn = (round: LocalRound): boolean =>
      round.assigneeId === changes.user.userId || round.completeStopCount !== null;
    return {
      rounds: localRounds.filter(isOwn),
      claimableRounds: localRounds.filter((round) => round.assigneeId === null && !isOwn(round)),
    };
  }, [work, dataUpdatedAt, changes, draftSnapshots]);

  return { data, error, refetch };
}

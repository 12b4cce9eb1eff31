import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useDraftUpdate, useLocalChanges, useRoundDrafts } from './useRoundDrafts';
import { getRoundOptions } from '../../services/api';
import type { RoundDetail } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { applyLocalChanges, type LocalRound, type RoundSnapshot } from '../../utils/rounds';
import { useMyWork } from '../workOrders/useMyWork';

function findLatestSnapshot(
  candidates: (RoundSnapshot<RoundDetail | undefined> | undefined)[],
): RoundSnapshot | undefined {
  return candidates
    .filter((candidate): candidate is RoundSnapshot => candidate?.round !== undefined)
    .sort((first, second) => second.fetchedAt - first.fetchedAt)[0];
}

/** Returns a round from its own query, the user's work or its draft, whichever is most recent. */
export function useRound(roundId: string): QueryState<LocalRound<RoundDetail>> {
  const query = useQuery(getRoundOptions({ path: { id: roundId } }));
  const { data: work, dataUpdatedAt: workFetchedAt } = useMyWork();
  const changes = useLocalChanges();
  const draftSnapshot = useRoundDrafts(({ drafts }) => drafts[roundId]?.snapshot);
  const [isLoaded, loadError, loadDrafts] = useRoundDrafts(
    (state) => [state.isLoaded, state.loadError, state.loadDrafts] as const,
  );

  const snapshot = useMemo(() => {
    const listedRound =
      work && [...work.rounds, ...work.claimableRounds].find(({ id }) => id === roundId);
    return findLatestSnapshot([
      { round: query.data, fetchedAt: query.dataUpdatedAt },
      { round: listedRound, fetchedAt: workFetchedAt },
      draftSnapshot,
    ]);
  }, [query.data, query.dataUpdatedAt, work, workFetchedAt, draftSnapshot, roundId]);
  const round = useMemo(
    () => snapshot && applyLocalChanges(snapshot, changes),
    [snapshot, changes],
  );

  const updateDraft = useDraftUpdate(roundId);
  useEffect(() => {
    if (snapshot && draftSnapshot && snapshot.round !== draftSnapshot.round)
      void updateDraft(() => ({ snapshot }));
  }, [snapshot, draftSnapshot, updateDraft]);

  return {
    // Starting a round before the drafts are loaded would overwrite its stored answers.
    data: isLoaded ? round : undefined,
    // A draft stays readable even if the round is no longer available.
    error: loadError ?? (draftSnapshot ? null : query.error),
    refetch: () => Promise.all([query.refetch(), loadDrafts()]),
  };
}

import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../../context/AccountContext';
import { getRoundDraftStore } from '../../services/rounds';
import type { RoundDraftState } from '../../stores/roundDraftStore';
import { countCompleteStops, listStopProgress } from '../../utils/roundAnswers';
import type { LocalChanges, RoundDraft } from '../../utils/rounds';
import { MINUTE_MS } from '../../utils/time';
import { useNow } from '../common/useNow';
import { useQueuedActions } from '../queue/useQueue';
import { useProfile } from '../session/useProfile';

export function useRoundDrafts<Selection>(
  selector: (state: RoundDraftState) => Selection,
): Selection {
  return useStore(getRoundDraftStore(useAccount()), useShallow(selector));
}

/** Returns what `applyLocalChanges` needs. It changes with a draft's progress, not with each keystroke. */
export function useLocalChanges(): LocalChanges {
  const { userId, name } = useProfile();
  const actions = useQueuedActions();
  const completeStopCounts = useRoundDrafts(selectCompleteStopCounts);
  const now = useNow(MINUTE_MS);
  return useMemo(
    () => ({ user: { userId, name }, actions, completeStopCounts, now }),
    [userId, name, actions, completeStopCounts, now],
  );
}

function selectCompleteStopCounts({ drafts }: RoundDraftState): Record<string, number> {
  return Object.fromEntries(
    Object.values(drafts).map(({ snapshot: { round }, entries }) => [
      round.id,
      countCompleteStops(listStopProgress(round, entries)),
    ]),
  );
}

type DraftUpdate = (draft: RoundDraft) => Partial<RoundDraft>;

/** Returns a function that changes the latest draft of `roundId`, if it still has one, and saves it. */
export function useDraftUpdate(roundId: string): (update: DraftUpdate) => Promise<void> {
  const store = getRoundDraftStore(useAccount());
  return useCallback(
    async (update) => {
      const { drafts, saveDraft } = store.getState();
      const draft = drafts[roundId];
      if (draft) await saveDraft({ ...draft, ...update(draft) });
    },
    [store, roundId],
  );
}

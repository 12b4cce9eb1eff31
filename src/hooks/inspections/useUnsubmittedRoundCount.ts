import { useRoundDrafts } from './useRoundDrafts';
import { selectRoundActions } from '../../utils/rounds';
import { useQueuedActions } from '../queue/useQueue';

/** Counts the rounds that have a draft on this device and no submission in the queue. */
export function useUnsubmittedRoundCount(): number {
  const actions = useQueuedActions();
  const roundIds = useRoundDrafts(({ drafts }) => Object.keys(drafts));
  return roundIds.filter(
    (roundId) => !selectRoundActions(actions, roundId).some(({ kind }) => kind === 'submitRound'),
  ).length;
}

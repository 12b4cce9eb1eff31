// Rounds as the user sees them: the server's data, with queued actions and drafts applied.
import type { Failure } from './errors';
import { selectUnreflectedActions } from './queueRules';
import { evaluateSubmission, type RoundEntries } from './roundAnswers';
import { getLocalDate } from './time';
import type { RoundDetail, RoundRead, StaffReference } from '../types/api';
import type { PendingAction } from '../types/queue';

/** A round as the server sent it at `fetchedAt`. */
export interface RoundSnapshot<Round = RoundDetail> {
  round: Round;
  fetchedAt: number;
}

export interface RoundDraft {
  /** Kept with the entries, because a reassigned round leaves the user's cached work. */
  snapshot: RoundSnapshot;
  entries: RoundEntries;
}

export type LocalRound<Round extends RoundRead = RoundRead> = Round & {
  /** Its submission or assignment is in the queue. */
  isPending: boolean;
  /** Why its submission was not sent. */
  failure: Failure | undefined;
  /** The progress of its draft, or null if this device has none. */
  completeStopCount: number | null;
};

export interface LocalChanges {
  user: StaffReference;
  actions: readonly PendingAction[];
  /** The progress of each draft, by round id. */
  completeStopCounts: Record<string, number>;
  /** In Unix milliseconds. */
  now: number;
}

type RoundAction = PendingAction<'assignRound' | 'startRound' | 'submitRound'>;

export function selectRoundActions(
  actions: readonly PendingAction[],
  roundId: string,
): RoundAction[] {
  return actions
    .filter(
      (action) =>
        action.kind === 'assignRound' ||
        action.kind === 'startRound' ||
        action.kind === 'submitRound',
    )
    .filter(({ payload }) => payload.path.id === roundId);
}

/** Returns whether `round` was submitted elsewhere while this device has answers to it. */
export function hasDraftConflict({ state, completeStopCount, isPending }: LocalRound): boolean {
  return state === 'submitted' && completeStopCount !== null && !isPending;
}

function isRoundDetail(round: RoundRead): round is RoundDetail {
  return 'stops' in round;
}

function applyRoundAction<Round extends RoundRead>(
  round: Round,
  action: RoundAction,
  user: StaffReference,
): Round {
  if (round.state === 'submitted') return round;
  const claim = round.assigneeId === null && { assigneeId: user.userId, assignee: user };
  switch (action.kind) {
    case 'assignRound': {
      const { assignee } = action.payload;
      return { ...round, assignee, assigneeId: assignee?.userId ?? null };
    }
    case 'startRound':
      return {
        ...round,
        ...claim,
        state: round.state === 'scheduled' ? 'in_progress' : round.state,
        startedAt: round.startedAt ?? action.payload.body?.performedAt,
      };
    case 'submitRound':
      return {
        ...round,
        ...claim,
        ...(isRoundDetail(round) && evaluateSubmission(round, action.payload.body)),
        state: 'submitted',
        submittedAt: action.payload.body.performedAt,
        submitter: user,
      };
  }
}

export function applyLocalChanges<Round extends RoundRead>(
  snapshot: RoundSnapshot<Round>,
  { user, actions, completeStopCounts, now }: LocalChanges,
): LocalRound<Round> {
  const { id, dueDate, timeZone } = snapshot.round;
  const unreflectedActions = selectRoundActions(
    selectUnreflectedActions(actions, snapshot.fetchedAt),
    id,
  );
  const round = unreflectedActions.reduce(
    (result, action) => applyRoundAction(result, action, user),
    snapshot.round,
  );
  // Cached data can predate the end of the due date.
  const isOverdue = round.state !== 'submitted' && dueDate < getLocalDate(now, timeZone);
  return {
    ...round,
    state: isOverdue ? 'overdue' : round.state,
    // A queued start is left out, or a half-done round would look submitted.
    isPending: unreflectedActions.some(
      ({ kind, status }) => kind !== 'startRound' && status === 'pending',
    ),
    failure: selectRoundActions(actions, id).find(
      ({ kind, status }) => kind === 'submitRound' && status === 'failed',
    )?.failure,
    completeStopCount: completeStopCounts[id] ?? null,
  };
}

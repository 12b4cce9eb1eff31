// The queue's rules as pure functions of its actions, which are in creation order.
import { isTransientFailure, type Failure } from './errors';
import { SECOND_MS } from './time';
import type { ActionProgress, PendingAction } from '../types/queue';

const MAX_ATTEMPTS = 5;

/** Returns the ids of the pending actions that depend, directly or not, on a failed one. */
export function findBlockedActionIds(actions: readonly PendingAction[]): Set<string> {
  const blockedActionIds = new Set<string>();
  const blockedRecordIds = new Set<string>();
  for (const { id, status, recordIds, imageIds = [] } of actions) {
    const isBlocked =
      status === 'pending' &&
      [...recordIds, ...imageIds].some((recordId) => blockedRecordIds.has(recordId));
    if (isBlocked) blockedActionIds.add(id);
    if (isBlocked || status === 'failed')
      recordIds.forEach((recordId) => blockedRecordIds.add(recordId));
  }
  return blockedActionIds;
}

export function findNextAction(actions: readonly PendingAction[]): PendingAction | undefined {
  const blockedActionIds = findBlockedActionIds(actions);
  return actions.find(({ id, status }) => status === 'pending' && !blockedActionIds.has(id));
}

/** Returns `action` after an attempt that ended in `failure`. */
export function applyFailure(
  action: PendingAction,
  failure: Failure,
  isOffline: boolean,
): PendingAction {
  if (failure.status === 401) return action;
  if (!isTransientFailure(failure)) return { ...action, status: 'failed', failure };
  if (isOffline) return action;
  const attempts = action.attempts + 1;
  return attempts < MAX_ATTEMPTS
    ? { ...action, attempts }
    : { ...action, attempts, status: 'failed', failure };
}

export function getRetryDelayMs({ attempts }: PendingAction): number {
  return 2 * SECOND_MS * 2 ** attempts;
}

/** Returns whether the server kept its own state, so that sending the action again cannot help. */
export function isConflictFailure({ status }: Failure): boolean {
  return status === 403 || status === 409;
}

export function canRetryAction({ failure }: PendingAction): boolean {
  return failure !== undefined && !isConflictFailure(failure);
}

/** Returns the change of id if the server answered the create `action` with another record. */
export function findIdChange(action: PendingAction, result: unknown): ActionProgress['idChange'] {
  const from = (action.payload as { body?: { id?: string } }).body?.id;
  const to = (result as { id?: string } | undefined)?.id;
  return from && to && from !== to ? { from, to } : undefined;
}

export function applyIdChange(
  action: PendingAction,
  idChange: ActionProgress['idChange'],
): PendingAction {
  if (!idChange || !action.recordIds.includes(idChange.from)) return action;
  return JSON.parse(JSON.stringify(action), (_key, value: unknown) =>
    value === idChange.from ? idChange.to : value,
  ) as PendingAction;
}

/** Returns the actions that data fetched at `fetchedAt` may not reflect yet. */
export function selectUnreflectedActions(
  actions: readonly PendingAction[],
  fetchedAt: number,
): PendingAction[] {
  return actions.filter(
    ({ status, sentAt = 0 }) => status === 'pending' || (status === 'sent' && sentAt >= fetchedAt),
  );
}

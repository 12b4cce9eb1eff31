import type { Failure } from './errors';
import { isConflictFailure } from './queueRules';
import { isChangeAction, type ChangeAction } from './workOrderActions';
import type { PendingAction } from '../types/queue';

/** Refusals that mean the order is finished or not the user's, so that later actions fail too. */
const FINAL_FAILURE_CODES = [
  'work_order_already_done',
  'work_order_already_cancelled',
  'work_order_already_assigned',
  'work_order_unassigned',
  'not_assignee',
];

export interface WorkOrderConflict {
  workOrderId: string;
  subject: string;
  failure: Failure;
  /** The actions that will never apply, in queue order. Dismissing the conflict discards them. */
  rejectedActions: ChangeAction[];
  /** Later actions on the order can still apply, once the conflict is dismissed. */
  hasWaitingActions: boolean;
  /** The completion note and the photos of `rejectedActions`. */
  note: string | undefined;
  photos: string[];
}

/** Returns one conflict for each order on which the server refused an action with 403 or 409. */
export function findConflicts(actions: readonly PendingAction[]): WorkOrderConflict[] {
  const unsentActions = actions.filter(isChangeAction).filter(({ status }) => status !== 'sent');
  const conflicts = new Map<string, WorkOrderConflict>();
  for (const [index, action] of unsentActions.entries()) {
    const { failure } = action;
    const { id } = action.payload.path;
    if (conflicts.has(id) || !failure || !isConflictFailure(failure)) continue;
    const laterActions = unsentActions
      .slice(index + 1)
      .filter(({ payload }) => payload.path.id === id);
    conflicts.set(id, buildConflict(action, failure, laterActions));
  }
  return [...conflicts.values()];
}

export function listRejectedActionIds(conflicts: readonly WorkOrderConflict[]): string[] {
  return conflicts.flatMap(({ rejectedActions }) => rejectedActions.map(({ id }) => id));
}

function buildConflict(
  refusedAction: ChangeAction,
  failure: Failure,
  laterActions: ChangeAction[],
): WorkOrderConflict {
  const isFinal = FINAL_FAILURE_CODES.includes(failure.code);
  const rejectedActions = isFinal ? [refusedAction, ...laterActions] : [refusedAction];
  return {
    workOrderId: refusedAction.payload.path.id,
    subject: refusedAction.subject,
    failure,
    rejectedActions,
    hasWaitingActions: !isFinal && laterActions.length > 0,
    note: rejectedActions.find((action) => action.kind === 'completeWorkOrder')?.payload.body.note,
    photos: rejectedActions.flatMap((action) =>
      action.kind === 'addWorkOrderPhotos' ? action.payload.body.photos : [],
    ),
  };
}

// Applies queued actions to work orders as the server will, so that they show before they are sent.
import { isTransientFailure } from './errors';
import { getWorkedSec, isFinished, type LocalWorkOrder } from './workOrders';
import type {
  StaffReference,
  WorkOrderDetail,
  WorkOrderEventRead,
  WorkOrderSource,
  WorkOrderState,
} from '../types/api';
import type { PendingAction } from '../types/queue';

const CHANGE_KINDS = [
  'updateWorkOrder',
  'assignWorkOrder',
  'startWorkOrder',
  'pauseWorkOrder',
  'completeWorkOrder',
  'cancelWorkOrder',
  'addWorkOrderPhotos',
  'removeWorkOrderPhoto',
] as const;

export type CreateAction = PendingAction<'createWorkOrder'>;
export type ChangeAction = PendingAction<(typeof CHANGE_KINDS)[number]>;
type NewEvent = Pick<WorkOrderEventRead, 'kind' | 'occurredAt' | 'actor'> &
  Partial<WorkOrderEventRead>;

export function isChangeAction(action: PendingAction): action is ChangeAction {
  return CHANGE_KINDS.some((kind) => kind === action.kind);
}

/** Returns whether `action` is pending, or has only run out of attempts and can be retried. */
export function isDeliverable({ status, failure }: PendingAction): boolean {
  return failure ? isTransientFailure(failure) : status === 'pending';
}

export function listCreateActions(actions: readonly PendingAction[]): CreateAction[] {
  return actions.filter((action) => action.kind === 'createWorkOrder');
}

/** Returns the client's id, or that of the alarm's existing order if the server answered with it. */
export function getCreatedId({ idChange, payload }: CreateAction): string {
  return idChange?.to ?? payload.body.id;
}

/**
 * Returns `orders` after `actions` by `actor`, followed by the orders that `actions` create. An
 * action that an order already reflects, or that its state does not allow, changes nothing.
 */
export function applyWorkOrderActions(
  orders: readonly WorkOrderDetail[],
  actions: readonly PendingAction[],
  actor: StaffReference,
): LocalWorkOrder[] {
  const ordersById = new Map<string, LocalWorkOrder>(orders.map((order) => [order.id, order]));
  for (const action of actions) {
    const isPending = action.status !== 'sent';
    if (action.kind === 'createWorkOrder') {
      const order = ordersById.get(getCreatedId(action)) ?? buildQueuedOrder(action, actor);
      ordersById.set(order.id, { ...order, isPending });
    } else if (isChangeAction(action)) {
      const order = ordersById.get(action.payload.path.id);
      if (order && !isFinished(order))
        ordersById.set(order.id, { ...applyChange(order, action, actor), isPending });
    }
  }
  return [...ordersById.values()];
}

function getActionTime({ createdAt }: PendingAction): string {
  return new Date(createdAt).toISOString();
}

function getSource({ payload: { body } }: CreateAction): WorkOrderSource {
  if (body.alarmId) return 'alarm';
  return body.roundId ? 'inspection' : 'manual';
}

function buildQueuedOrder(action: CreateAction, actor: StaffReference): WorkOrderDetail {
  const { body, display } = action.payload;
  const origin = { actor, occurredAt: getActionTime(action) };
  const order: WorkOrderDetail = {
    ...display,
    id: getCreatedId(action),
    number: '',
    version: 1,
    state: 'open',
    source: getSource(action),
    equipmentId: body.equipmentId,
    title: body.title,
    description: body.description ?? '',
    priority: body.priority ?? 'normal',
    dueAt: body.dueAt ?? null,
    photos: body.photos ?? [],
    alarmId: body.alarmId ?? null,
    roundId: body.roundId ?? null,
    itemId: body.itemId ?? null,
    answer: body.answer ?? null,
    createdAt: origin.occurredAt,
    createdBy: actor.userId,
    assigneeId: null,
    planId: null,
    round: null,
    item: null,
    workedSec: 0,
    runningSince: null,
    finishedAt: null,
    doneAt: null,
    completer: null,
    completionNote: null,
    timeline: [],
  };
  const openOrder = applyTransition(order, 'open', { ...origin, kind: 'created' });
  return applyAssignment(openOrder, display.assignee, origin);
}

function applyChange(
  order: WorkOrderDetail,
  action: ChangeAction,
  actor: StaffReference,
): WorkOrderDetail {
  const occurredAt = getActionTime(action);
  const origin = { actor, occurredAt };
  switch (action.kind) {
    case 'updateWorkOrder': {
      const { version, ...changes } = action.payload.body;
      return version === order.version ? { ...order, ...changes, version: version + 1 } : order;
    }
    case 'assignWorkOrder':
      return applyAssignment(order, action.payload.display.assignee, origin);
    case 'startWorkOrder': {
      if (order.state !== 'assigned' && order.state !== 'paused') return order;
      const kind = order.state === 'paused' ? 'resumed' : 'started';
      return applyTransition(order, 'in_progress', { ...origin, kind });
    }
    case 'pauseWorkOrder': {
      if (order.state !== 'in_progress') return order;
      const note = action.payload.body.reason;
      return applyTransition(order, 'paused', { ...origin, kind: 'paused', note });
    }
    case 'completeWorkOrder': {
      const { note, resolveAlarm } = action.payload.body;
      const alarm =
        resolveAlarm && order.alarm ? { ...order.alarm, state: 'resolved' as const } : order.alarm;
      const doneOrder = applyTransition(order, 'done', { ...origin, kind: 'completed', note });
      return { ...doneOrder, alarm, doneAt: occurredAt, completer: actor, completionNote: note };
    }
    case 'cancelWorkOrder': {
      const note = action.payload.body?.reason || null;
      return applyTransition(order, 'cancelled', { ...origin, kind: 'cancelled', note });
    }
    case 'addWorkOrderPhotos':
      return { ...order, photos: [...new Set([...order.photos, ...action.payload.body.photos])] };
    case 'removeWorkOrderPhoto':
      return { ...order, photos: order.photos.filter((id) => id !== action.payload.path.imageId) };
  }
}

function applyAssignment(
  order: WorkOrderDetail,
  assignee: StaffReference | null,
  origin: Omit<NewEvent, 'kind'>,
): WorkOrderDetail {
  const assigneeId = assignee?.userId ?? null;
  if (assigneeId === order.assigneeId) return order;
  const changedOrder = assignee
    ? applyTransition(order, 'assigned', { ...origin, kind: 'assigned', assignee })
    : applyTransition(order, 'open', { ...origin, kind: 'unassigned' });
  return { ...changedOrder, assigneeId, assignee };
}

function applyTransition(
  order: WorkOrderDetail,
  state: WorkOrderState,
  event: NewEvent,
): WorkOrderDetail {
  // A negative id cannot collide with one from the server.
  const id = -(order.timeline.length + 1);
  return {
    ...order,
    state,
    workedSec: getWorkedSec(order, Date.parse(event.occurredAt)),
    runningSince: state === 'in_progress' ? event.occurredAt : null,
    finishedAt: isFinished({ state }) ? event.occurredAt : null,
    timeline: [{ id, assignee: null, note: null, ...event }, ...order.timeline],
  };
}

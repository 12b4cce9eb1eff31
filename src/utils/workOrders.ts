import { SECOND_MS } from './time';
import type { WorkOrderDetail, WorkOrderRead } from '../types/api';

/** An order as the user's queued actions leave it. Its `number` is empty until it is sent. */
export type LocalWorkOrder<Order extends WorkOrderRead = WorkOrderDetail> = Order & {
  isPending?: boolean;
};

interface WorkOrderPermissions {
  /** Start, pause, complete and remove photos. */
  canWork: boolean;
  canClaim: boolean;
  /** Assign and cancel. */
  canManage: boolean;
  canEdit: boolean;
  canAddPhotos: boolean;
}

const MAX_PHOTO_COUNT = 100;

export function isFinished({ state }: Pick<WorkOrderRead, 'state'>): boolean {
  return state === 'done' || state === 'cancelled';
}

export function isOverdue(order: WorkOrderRead, now: number): boolean {
  return !isFinished(order) && getDueTime(order) < now;
}

/** Returns `dueAt` in Unix milliseconds, or a time after every other if there is none. */
export function getDueTime({ dueAt }: WorkOrderRead): number {
  return dueAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueAt);
}

export function getWorkedSec({ workedSec, runningSince }: WorkOrderRead, now: number): number {
  const runningMs = runningSince === null ? 0 : Math.max(0, now - Date.parse(runningSince));
  return workedSec + Math.round(runningMs / SECOND_MS);
}

/** Gives an order from a list the fields that only a detail has. */
export function convertToDetail(order: WorkOrderRead): WorkOrderDetail {
  return { alarm: null, round: null, item: null, answer: null, timeline: [], ...order };
}

export function getPermissions(
  order: WorkOrderRead,
  user: { userId: string; canManage: boolean },
): WorkOrderPermissions {
  const isUnfinished = !isFinished(order);
  const canWork = isUnfinished && (user.canManage || order.assigneeId === user.userId);
  return {
    canWork,
    canClaim: order.state === 'open' && !user.canManage,
    canManage: isUnfinished && user.canManage,
    canEdit: canWork || (isUnfinished && order.createdBy === user.userId),
    canAddPhotos: isUnfinished && order.photos.length < MAX_PHOTO_COUNT,
  };
}

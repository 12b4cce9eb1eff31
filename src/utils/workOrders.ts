import { matchesSearch } from './text';
import { formatDateTime, SECOND_MS } from './time';
import { i18n } from '../i18n';
import {
  WorkOrderPriority,
  type ListWorkOrdersData,
  type WorkOrderDetail,
  type WorkOrderRead,
} from '../types/api';

/** An order as the user's queued actions leave it. Its `number` is empty until it is sent. */
export type LocalWorkOrder<Order extends WorkOrderRead = WorkOrderDetail> = Order & {
  isPending?: boolean;
};

export type WorkOrderFilters = Pick<
  NonNullable<ListWorkOrdersData['query']>,
  'projectId' | 'state' | 'assigneeId' | 'isOverdue' | 'isUnassigned' | 'search'
>;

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
const PRIORITY_ORDER = Object.values(WorkOrderPriority);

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

/** The server's order of unfinished work. */
export function compareUrgency(first: WorkOrderRead, second: WorkOrderRead): number {
  return (
    PRIORITY_ORDER.indexOf(first.priority) - PRIORITY_ORDER.indexOf(second.priority) ||
    getDueTime(first) - getDueTime(second) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

function matchesState(
  order: LocalWorkOrder<WorkOrderRead>,
  state: WorkOrderFilters['state'],
): boolean {
  // A finished order stays among the open ones, marked "To send", until the server has it.
  if (state === 'unfinished') return !isFinished(order) || Boolean(order.isPending);
  if (state === 'finished') return isFinished(order);
  return !state || order.state === state;
}

export function matchesFilters(
  order: LocalWorkOrder<WorkOrderRead>,
  filters: WorkOrderFilters,
  now: number,
): boolean {
  const { title, number, equipment } = order;
  return (
    matchesState(order, filters.state) &&
    (!filters.projectId || order.projectId === filters.projectId) &&
    (!filters.assigneeId || order.assigneeId === filters.assigneeId) &&
    (!filters.isUnassigned || order.assigneeId === null) &&
    (!filters.isOverdue || isOverdue(order, now)) &&
    matchesSearch(filters.search ?? '', title, number, equipment.name, equipment.code)
  );
}

export function formatDueTime({ dueAt, timeZone }: WorkOrderRead): string | undefined {
  if (dueAt === null) return undefined;
  // "Today" continues a sentence here. A date starts with a digit, so its month keeps its capital.
  const time = formatDateTime(dueAt, timeZone).replace(/^./, (letter) => letter.toLowerCase());
  return i18n.t('workOrders.dueTime', { time });
}

/** Formats `totalSec` as `HH:MM:SS`. The hours can exceed 24. */
export function formatTimer(totalSec: number): string {
  return [Math.floor(totalSec / 3600), Math.floor(totalSec / 60) % 60, totalSec % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

import { formatFlag } from './roundFlags';
import { formatAnswer } from './roundText';
import { joinDetails, matchesSearch } from './text';
import { formatDate, formatDateTime, formatTime, getLocalDate, SECOND_MS } from './time';
import { i18n } from '../i18n';
import {
  WorkOrderPriority,
  type WorkOrderDetail,
  type WorkOrderRead,
  type WorkOrderState,
} from '../types/api';

/** An order as the user's queued actions leave it. Its `number` is empty until it is sent. */
export type LocalWorkOrder<Order extends WorkOrderRead = WorkOrderDetail> = Order & {
  isPending?: boolean;
};

export interface WorkOrderFilters {
  projectId?: string;
  state?: WorkOrderState | 'unfinished' | 'finished';
  assigneeId?: string;
  isOverdue?: boolean;
  isUnassigned?: boolean;
  search?: string;
}

interface WorkOrderPermissions {
  /** Start, pause, complete and remove photos. */
  canWork: boolean;
  canClaim: boolean;
  /** Assign and cancel. */
  canManage: boolean;
  canEdit: boolean;
  canAddPhotos: boolean;
}

/** The time at which work is due if only its date is given. */
export const END_OF_DAY = '23:59';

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

function compareFinishTime(first: WorkOrderRead, second: WorkOrderRead): number {
  return Date.parse(second.finishedAt ?? '') - Date.parse(first.finishedAt ?? '');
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

function matchesFilters(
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

export function getStateGroup(state: WorkOrderFilters['state']): 'unfinished' | 'finished' {
  return state === 'finished' || state === 'done' || state === 'cancelled'
    ? 'finished'
    : 'unfinished';
}

/** Filters and sorts `orders` as the server does. Of two with the same id, the later one counts. */
export function selectWorkOrders(
  orders: readonly LocalWorkOrder[],
  filters: WorkOrderFilters,
  now: number,
): LocalWorkOrder[] {
  return [...new Map(orders.map((order) => [order.id, order])).values()]
    .filter((order) => matchesFilters(order, filters, now))
    .sort(getStateGroup(filters.state) === 'finished' ? compareFinishTime : compareUrgency);
}

export function formatOrderName({ number, title }: WorkOrderRead): string {
  return joinDetails(number, title);
}

/** Fits "Today" into a phrase. A date starts with a digit, so its month keeps its capital. */
function lowercaseInitial(dateText: string): string {
  return dateText.replace(/^./, (letter) => letter.toLowerCase());
}

export function formatDueTime({ dueAt, timeZone }: WorkOrderRead): string | undefined {
  if (dueAt === null) return undefined;
  return i18n.t('workOrders.dueTime', { time: lowercaseInitial(formatDateTime(dueAt, timeZone)) });
}

/** Gives only the time of an order that is due today, and only the date of any other. */
export function formatShortDueTime(
  { dueAt, timeZone }: WorkOrderRead,
  now: number,
): string | undefined {
  if (dueAt === null) return undefined;
  const isToday = getLocalDate(dueAt, timeZone) === getLocalDate(now, timeZone);
  const time = isToday ? formatTime(dueAt, timeZone) : formatDate(dueAt, timeZone);
  return i18n.t('workOrders.shortDueTime', { time: lowercaseInitial(time) });
}

/** Formats the answer in a round from which an order was raised. */
export function formatSourceAnswer({ item, itemId, answer }: WorkOrderDetail): string | undefined {
  // The answer to a photo item is an image id. A queued order has its `itemId` but no `item`.
  if (answer === null || item?.type === 'photo' || (itemId !== null && !item)) return item?.label;
  return item
    ? formatFlag({ item, answer })
    : joinDetails(formatFlag({ answer }), formatAnswer(answer));
}

/** Formats `totalSec` as `HH:MM:SS`. The hours can exceed 24. */
export function formatTimer(totalSec: number): string {
  return [Math.floor(totalSec / 3600), Math.floor(totalSec / 60) % 60, totalSec % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function formatWorkCounts(counts: { orderCount: number; roundCount: number }): string {
  return joinDetails(
    i18n.t('workOrders.myWork.orderCount', { count: counts.orderCount }),
    i18n.t('workOrders.myWork.roundCount', { count: counts.roundCount }),
  );
}

// The server's filters and sort orders, for lists that include cached and queued orders.
import { matchesSearch } from './text';
import { getDueTime, isFinished, isOverdue, type LocalWorkOrder } from './workOrders';
import { WorkOrderPriority, type WorkOrderRead, type WorkOrderState } from '../types/api';

export interface WorkOrderFilters {
  projectId?: string;
  state?: WorkOrderState | 'unfinished' | 'finished';
  assigneeId?: string;
  isOverdue?: boolean;
  isUnassigned?: boolean;
  search?: string;
}

const PRIORITY_ORDER = Object.values(WorkOrderPriority);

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

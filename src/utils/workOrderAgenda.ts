// The order in which My work lists work orders and rounds together.
import { END_OF_DAY } from './dueDates';
import type { LocalRound } from './rounds';
import { convertToInstant } from './time';
import { compareUrgency } from './workOrderFilters';
import { getDueTime, isFinished, type LocalWorkOrder } from './workOrders';

export type AgendaItem =
  { type: 'workOrder'; record: LocalWorkOrder } | { type: 'round'; record: LocalRound };

const GROUP_RANKS = { urgent: 0, unfinished: 1, finished: 2 };

function getGroupRank({ type, record }: AgendaItem): number {
  if (type === 'round')
    return record.state === 'submitted' ? GROUP_RANKS.finished : GROUP_RANKS.unfinished;
  if (isFinished(record)) return GROUP_RANKS.finished;
  return record.priority === 'urgent' ? GROUP_RANKS.urgent : GROUP_RANKS.unfinished;
}

function getItemDueTime({ type, record }: AgendaItem): number {
  return type === 'workOrder'
    ? getDueTime(record)
    : Date.parse(convertToInstant(record.dueDate, END_OF_DAY, record.timeZone));
}

/** Lists urgent orders, then other work by due time, then finished work that waits to be sent. */
export function buildAgenda(
  workOrders: readonly LocalWorkOrder[],
  rounds: readonly LocalRound[],
): AgendaItem[] {
  const items = [
    ...[...workOrders]
      .sort(compareUrgency)
      .map((record) => ({ type: 'workOrder', record }) as const),
    ...rounds.map((record) => ({ type: 'round', record }) as const),
  ];
  return items
    .map((item) => ({ item, rank: getGroupRank(item), dueTime: getItemDueTime(item) }))
    .sort((first, second) => first.rank - second.rank || first.dueTime - second.dueTime)
    .map(({ item }) => item);
}

import type { LocalWorkOrder } from './workOrders';
import type { RoundRead, WorkOrderRead } from '../types/api';

export type HistoryRecord = LocalWorkOrder<WorkOrderRead> | RoundRead;

interface HistorySource {
  /** Newest first. */
  records: readonly HistoryRecord[];
  hasNextPage: boolean;
}

export function isWorkOrder(record: HistoryRecord): record is LocalWorkOrder<WorkOrderRead> {
  return 'number' in record;
}

/** Returns the time, in Unix milliseconds, by which the server sorts the list of `record`. */
export function getRecordTime(record: HistoryRecord): number {
  return Date.parse((!isWorkOrder(record) && record.submittedAt) || record.createdAt);
}

/** Merges `sources`, newest first, as far as no unloaded page could hold a newer record. */
export function mergeHistory(sources: readonly HistorySource[]): HistoryRecord[] {
  const earliestTime = Math.max(
    ...sources.flatMap(({ records, hasNextPage }) =>
      hasNextPage ? records.slice(-1).map(getRecordTime) : [],
    ),
  );
  return sources
    .flatMap(({ records }) => records)
    .filter((record) => getRecordTime(record) >= earliestTime)
    .sort((first, second) => getRecordTime(second) - getRecordTime(first));
}

import { joinDetails } from './text';
import { i18n } from '../i18n';
import { Severity, type StatusCounts } from '../types/api';

/** Returns the statuses other than normal that any equipment has, most severe first. */
export function listFaultStatuses(counts: StatusCounts): Severity[] {
  return Object.values(Severity).filter((status) => counts[status] > 0);
}

/** Returns a text such as "3 in alarm · 1 offline", which is empty without faults. */
export function describeFaultCounts(counts: StatusCounts): string {
  return joinDetails(
    ...listFaultStatuses(counts).map((status) =>
      i18n.t(`portfolio.statusCount.${status}`, { count: counts[status] }),
    ),
  );
}

import { useQuery } from '@tanstack/react-query';

import { listEarlyWarningPeriodsOptions } from '../../services/api';
import type { PointRead, TrendRange } from '../../types/api';
import { getWarningPeriod } from '../../utils/earlyWarnings';
import { DAY_MS, getLocalDate, HOUR_MS } from '../../utils/time';
import { RANGE_DAY_COUNTS, type TimePeriod } from '../../utils/trend';
import { useNow } from '../common/useNow';
import { useTimeZone } from '../projects/useProjects';

/** Returns the periods to shade on a trend. There are none while they cannot be loaded. */
export function useWarningPeriods(point: PointRead, range: TrendRange): TimePeriod[] {
  const timeZone = useTimeZone(point.projectId);
  // A date, so that the query key stays the same for a day.
  const from = getLocalDate(useNow(HOUR_MS) - RANGE_DAY_COUNTS[range] * DAY_MS, timeZone);
  const { data } = useQuery({
    ...listEarlyWarningPeriodsOptions({ path: { id: point.id }, query: { from } }),
    enabled: point.kind === 'analog',
  });
  return data?.items.map(getWarningPeriod) ?? [];
}

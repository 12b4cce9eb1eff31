import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getTrendOptions } from '../../services/api';
import type { Trend, TrendRange } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { SECOND_MS } from '../../utils/time';

const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useTrend(pointId: string, range: TrendRange): QueryState<Trend> {
  const isFocused = useIsFocused();
  return useQuery({
    ...getTrendOptions({ path: { id: pointId }, query: { range } }),
    staleTime: 0,
    refetchInterval: isFocused && REFETCH_INTERVAL_MS,
  });
}

import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { MeterReference } from './useEnergySelection';
import { getQueryDescriptor } from '../../services/account/queryCache';
import {
  getEnergyOptions,
  getEnergyTodayOptions,
  getIntensityRankingOptions,
} from '../../services/api';
import type { EnergyReport, EnergyToday, EnergyType, IntensityRanking } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { BUCKET_INTERVALS } from '../../utils/energyBuckets';
import type { Period } from '../../utils/energyPeriods';
import { SECOND_MS } from '../../utils/time';

const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export interface EnergyScope {
  projectId: string;
  type: EnergyType;
  period: Period;
  meter?: MeterReference;
}

/** No socket event announces consumption, so it is polled while its screen is in view. */
function usePollingOptions(): { subscribed: boolean; refetchInterval: number } {
  return { subscribed: useIsFocused(), refetchInterval: REFETCH_INTERVAL_MS };
}

export function useEnergyReport({
  projectId,
  type,
  period: { unit, from, to },
  meter,
}: EnergyScope): QueryState<EnergyReport> {
  const query = {
    projectId,
    type,
    from,
    to,
    interval: BUCKET_INTERVALS[unit],
    pointId: meter?.pointId,
  };
  return useQuery({ ...getEnergyOptions({ query }), ...usePollingOptions(), staleTime: 0 });
}

/** Returns today's electricity of all the user's projects. */
export function useEnergyToday(): QueryState<EnergyToday> {
  return useQuery({ ...getEnergyTodayOptions(), ...usePollingOptions() });
}

export function useIntensityRanking({ from, to }: Period): QueryState<IntensityRanking> {
  return useQuery({
    ...getIntensityRankingOptions({ query: { from, to } }),
    ...usePollingOptions(),
    staleTime: 0,
  });
}

/** Returns a function that refetches every energy query in use. */
export function useRefreshEnergy(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: (query) => getQueryDescriptor(query).tags?.includes('energy') ?? false,
    });
}

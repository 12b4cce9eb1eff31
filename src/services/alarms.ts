import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { listAlarmsInfiniteQueryKey } from './api';
import { findInCachedQueries, type CachedValue } from './cachedQueries';
import type {
  AlarmDetail,
  AlarmPage,
  AlarmRead,
  Dashboard,
  EquipmentReference,
} from '../types/api';

// The generated key requires a project id.
const ALL_DASHBOARDS_KEY = [{ _id: 'getDashboard' }];

/** Returns an alarm, without its timeline, from a cached list or dashboard. */
export function findCachedAlarm(
  queryClient: QueryClient,
  alarmId: string,
): CachedValue<AlarmDetail> | undefined {
  const hasId = ({ id }: { id: string }): boolean => id === alarmId;

  function findInList({ pages }: InfiniteData<AlarmPage>): AlarmDetail | undefined {
    const alarm = pages.flatMap(({ items }) => items).find(hasId);
    const group = pages.flatMap(({ groups }) => groups).find(({ alarms }) => alarms.some(hasId));
    return alarm && { ...alarm, group: group ?? null, events: [] };
  }

  function findInDashboard({ latestAlarms }: Dashboard): AlarmDetail | undefined {
    const alarm = latestAlarms.find(hasId);
    return alarm && { ...alarm, group: null, events: [] };
  }

  return (
    findInCachedQueries(queryClient, listAlarmsInfiniteQueryKey(), findInList) ??
    findInCachedQueries(queryClient, ALL_DASHBOARDS_KEY, findInDashboard)
  );
}

/** Returns the open alarms of matching equipment, from the most recent cached list that has any. */
export function findCachedOpenAlarms(
  queryClient: QueryClient,
  isMatch: (equipment: EquipmentReference) => boolean,
): CachedValue<AlarmRead[]> | undefined {
  function findInList({ pages }: InfiniteData<AlarmPage>): AlarmRead[] | undefined {
    const alarms = pages
      .flatMap(({ items }) => items)
      .filter(({ state, equipment }) => state !== 'resolved' && isMatch(equipment));
    return alarms.length > 0 ? alarms : undefined;
  }

  return findInCachedQueries(queryClient, listAlarmsInfiniteQueryKey(), findInList);
}

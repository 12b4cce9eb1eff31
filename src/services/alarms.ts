import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { listAlarmsInfiniteQueryKey } from './api';
import type { AlarmDetail, AlarmPage } from '../types/api';

/** Returns an alarm, without its timeline, from the most recent cached list that has it. */
export function findCachedAlarm(
  queryClient: QueryClient,
  alarmId: string,
): { data: AlarmDetail; dataUpdatedAt: number } | undefined {
  const lists = queryClient.getQueryCache().findAll({ queryKey: listAlarmsInfiniteQueryKey() });
  for (const { state } of lists.sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )) {
    for (const page of (state.data as InfiniteData<AlarmPage> | undefined)?.pages ?? []) {
      const alarm = page.items.find(({ id }) => id === alarmId);
      const group = page.groups.find(({ alarmIds }) => alarmIds.includes(alarmId)) ?? null;
      if (alarm)
        return { data: { ...alarm, group, events: [] }, dataUpdatedAt: state.dataUpdatedAt };
    }
  }
  return undefined;
}

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { findCachedAlarm } from '../../services/alarms';
import { countAlarmsOptions, getAlarmOptions, listAlarmsInfiniteOptions } from '../../services/api';
import type { AlarmCounts, AlarmDetail, AlarmGroup, ListAlarmsData } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { applyAlarmActions, applyGroupActions, type LocalAlarm } from '../../utils/alarms';
import { usePagedList } from '../common/usePagedList';
import { useUnreflectedActions } from '../queue/useQueue';

export interface AlarmListState extends ListState<LocalAlarm> {
  groups: AlarmGroup[];
}

export function useAlarmCounts(projectId: string | undefined): AlarmCounts | undefined {
  return useQuery(countAlarmsOptions({ query: { projectId } })).data;
}

export function useAlarmList(filters: NonNullable<ListAlarmsData['query']>): AlarmListState {
  const list = usePagedList(listAlarmsInfiniteOptions({ query: filters }));
  const actions = useUnreflectedActions(list.dataUpdatedAt);

  const alarms = useMemo(
    () =>
      list.data
        ?.map((alarm) => applyAlarmActions(alarm, actions))
        // A resolved alarm stays among the open ones, marked "To send", until the server has it.
        .filter(
          (alarm) => filters.state === 'resolved' || alarm.state !== 'resolved' || alarm.isPending,
        ),
    [list.data, actions, filters.state],
  );
  const groups = useMemo(
    () =>
      list.pages
        ?.flatMap((page) => page.groups)
        .map((group) => applyGroupActions(group, actions)) ?? [],
    [list.pages, actions],
  );
  return { ...list, data: alarms, groups };
}

export function useAlarm(alarmId: string): QueryState<LocalAlarm<AlarmDetail>> {
  const { queryClient } = useAccount();
  const query = useQuery(getAlarmOptions({ path: { id: alarmId } }));
  // An alarm that is in a list opens at once, and also offline.
  const source = query.data ? query : findCachedAlarm(queryClient, alarmId);
  const actions = useUnreflectedActions(source?.dataUpdatedAt ?? 0);
  return {
    data: source?.data && applyAlarmActions(source.data, actions),
    error: query.error,
    refetch: query.refetch,
  };
}

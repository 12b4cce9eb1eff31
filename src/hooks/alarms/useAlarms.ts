import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { findCachedAlarm } from '../../services/alarms';
import { countAlarmsOptions, getAlarmOptions, listAlarmsInfiniteOptions } from '../../services/api';
import type { AlarmCounts, AlarmDetail, AlarmGroup, ListAlarmsData } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import {
  applyAlarmActions,
  applyCountActions,
  isListedAsOpen,
  type LocalAlarm,
} from '../../utils/alarmActions';
import { usePagedList } from '../common/usePagedList';
import { useUnreflectedActions } from '../queue/useQueue';

export interface AlarmListState extends ListState<LocalAlarm> {
  groups: AlarmGroup[];
}

export function useAlarmCounts(projectId: string | undefined): AlarmCounts | undefined {
  const { data, dataUpdatedAt } = useQuery(countAlarmsOptions({ query: { projectId } }));
  const actions = useUnreflectedActions(dataUpdatedAt);
  return data && applyCountActions(data, actions, projectId);
}

export function useAlarmList(filters: NonNullable<ListAlarmsData['query']>): AlarmListState {
  const list = usePagedList(listAlarmsInfiniteOptions({ query: filters }));
  const actions = useUnreflectedActions(list.dataUpdatedAt);

  const alarms = useMemo(() => {
    if (filters.state === 'resolved') return list.data;
    return list.data && applyAlarmActions(list.data, actions).filter(isListedAsOpen);
  }, [list.data, actions, filters.state]);
  const groups = useMemo(
    () =>
      (list.pages ?? [])
        .flatMap((page) => page.groups)
        .map((group) => ({ ...group, alarms: applyAlarmActions(group.alarms, actions) })),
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
    data: source?.data && applyAlarmActions([source.data], actions)[0],
    error: query.error,
    refetch: query.refetch,
  };
}

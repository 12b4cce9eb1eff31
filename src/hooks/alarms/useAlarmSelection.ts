import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { AlarmListState } from './useAlarms';
import type { AlarmSummary } from '../../types/api';
import { useBackButton } from '../common/useBackButton';

export interface AlarmSelection {
  isActive: boolean;
  /** Without those that have left the list since they were checked. */
  checkedAlarms: AlarmSummary[];
  isChecked: (alarmId: string) => boolean;
  /** Also starts the selection. */
  checkAlarms: (alarms: readonly AlarmSummary[]) => void;
  toggleAlarm: (alarmId: string) => void;
  endSelection: () => void;
}

/** Multi-select in `list`. It can include members of a group whose page is not loaded. */
export function useAlarmSelection({ data = [], groups }: AlarmListState): AlarmSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>();
  const isActive = checkedIds !== undefined;
  const isChecked = (alarmId: string): boolean => checkedIds?.has(alarmId) ?? false;
  const endSelection = (): void => setCheckedIds(undefined);
  useBackButton(useIsFocused() && isActive, endSelection);

  const checkedEntries = [...groups.flatMap(({ alarms }) => alarms), ...data]
    .filter(({ id }) => isChecked(id))
    .map((alarm) => [alarm.id, alarm] as const);

  return {
    isActive,
    checkedAlarms: [...new Map(checkedEntries).values()],
    isChecked,
    checkAlarms: (alarms) =>
      setCheckedIds(new Set([...(checkedIds ?? []), ...alarms.map(({ id }) => id)])),
    toggleAlarm(alarmId) {
      const nextIds = new Set(checkedIds);
      if (!nextIds.delete(alarmId)) nextIds.add(alarmId);
      setCheckedIds(nextIds);
    },
    endSelection,
  };
}

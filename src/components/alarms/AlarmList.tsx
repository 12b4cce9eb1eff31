import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmGroupHeader } from './AlarmGroupHeader';
import { AlarmRow } from './AlarmRow';
import { useAlarmActions } from '../../hooks/alarms/useAlarmActions';
import type { AlarmListState } from '../../hooks/alarms/useAlarms';
import { useProjectNameLookup } from '../../hooks/projects/useProjects';
import type { AlarmGroup } from '../../types/api';
import { buildAlarmListRows, type AlarmListRow } from '../../utils/alarmListRows';
import { hasLikelySource } from '../../utils/alarms';
import { Button, PagedList, type ButtonProps, type EmptyStateProps } from '../ui';

interface Props {
  list: AlarmListState;
  empty: EmptyStateProps;
  footer?: ReactElement;
  selectedId: string | undefined;
  /** Null while the list is not in multi-select mode. */
  checkedIds: readonly string[] | null;
  onOpenAlarm: (alarmId: string) => void;
  /** Absent where alarms cannot be checked. */
  onCheckAlarms?: (alarmIds: string[]) => void;
  onResolveAlarms: (alarmIds: string[]) => void;
  onClearFilters?: () => void;
}

export function AlarmList({
  list,
  selectedId,
  checkedIds,
  onOpenAlarm,
  onCheckAlarms,
  onResolveAlarms,
  ...listProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { acknowledgeAlarms } = useAlarmActions();
  const getProjectName = useProjectNameLookup();
  const [expandedGroupIds, setExpandedGroupIds] = useState<string[]>([]);
  const rows = useMemo(
    () => list.data && buildAlarmListRows(list.data, list.groups, expandedGroupIds),
    [list.data, list.groups, expandedGroupIds],
  );

  function toggleAlarm(alarmId: string): void {
    const otherIds = checkedIds?.filter((id) => id !== alarmId) ?? [];
    onCheckAlarms?.(checkedIds?.includes(alarmId) ? otherIds : [...otherIds, alarmId]);
  }

  function getGroupAction({ alarmIds, unacknowledgedCount }: AlarmGroup): ButtonProps {
    if (checkedIds)
      return {
        label: t('alarms.selection.all'),
        onPress: () => onCheckAlarms?.([...new Set([...checkedIds, ...alarmIds])]),
      };
    if (unacknowledgedCount > 0)
      return { label: t('alarms.acknowledgeAll'), onPress: () => acknowledgeAlarms(alarmIds) };
    return { label: t('alarms.resolveAll'), onPress: () => onResolveAlarms(alarmIds) };
  }

  function renderRow(row: AlarmListRow): ReactNode {
    switch (row.type) {
      case 'groupHeader':
        return <AlarmGroupHeader group={row.group} action={getGroupAction(row.group)} />;
      case 'groupExpander':
        return (
          <Button
            variant="link"
            label={t('alarms.group.showAll', { count: row.group.alarmIds.length })}
            onPress={() => setExpandedGroupIds([...expandedGroupIds, row.group.id])}
          />
        );
      case 'alarm': {
        const { id, projectId } = row.alarm;
        return (
          <AlarmRow
            alarm={row.alarm}
            projectName={getProjectName(projectId)}
            isLikelySource={id === row.group?.sourceAlarmId && hasLikelySource(row.group)}
            isSelected={!checkedIds && id === selectedId}
            isChecked={checkedIds?.includes(id)}
            onPress={() => (checkedIds ? toggleAlarm(id) : onOpenAlarm(id))}
            onLongPress={onCheckAlarms && (() => toggleAlarm(id))}
          />
        );
      }
    }
  }

  return (
    <PagedList
      {...listProps}
      list={{ ...list, data: rows }}
      getKey={({ key }) => key}
      getSection={({ group }) => ({ key: group?.id ?? '', tone: group?.severity })}
      renderItem={renderRow}
    />
  );
}

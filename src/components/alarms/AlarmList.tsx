import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmGroupHeader } from './AlarmGroupHeader';
import { AlarmRow } from './AlarmRow';
import { useAlarmActions } from '../../hooks/alarms/useAlarmActions';
import type { AlarmListState } from '../../hooks/alarms/useAlarms';
import type { AlarmSelection } from '../../hooks/alarms/useAlarmSelection';
import { useProjectNameLookup } from '../../hooks/projects/useProjects';
import type { AlarmGroup, AlarmSummary } from '../../types/api';
import { buildAlarmListRows, type AlarmListRow } from '../../utils/alarmListRows';
import { isLikelySource, isRecovered } from '../../utils/alarms';
import { Button, PagedList, type ButtonProps, type EmptyStateProps } from '../ui';

interface Props {
  list: AlarmListState;
  /** Whether `list` holds resolved alarms. */
  isHistory: boolean;
  footer?: ReactElement;
  /** The alarm that is open beside the list. */
  selectedId: string | undefined;
  selection: AlarmSelection;
  onOpenAlarm: (alarmId: string) => void;
  onResolveAlarms: (alarms: AlarmSummary[]) => void;
  onClearFilters?: () => void;
}

export function AlarmList({
  list,
  isHistory,
  selectedId,
  selection,
  onOpenAlarm,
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

  const empty: EmptyStateProps = isHistory
    ? {
        icon: 'archive',
        title: t('alarms.emptyHistoryTitle'),
        message: t('alarms.emptyHistoryMessage'),
      }
    : {
        icon: 'checkmark-circle',
        tone: 'normal',
        title: t('alarms.emptyTitle'),
        message: t('alarms.emptyMessage'),
      };

  function getGroupAction({ alarms }: AlarmGroup): ButtonProps | undefined {
    const openAlarms = alarms.filter(({ state }) => state !== 'resolved');
    const activeAlarms = alarms.filter(({ state }) => state === 'active');
    if (openAlarms.length === 0) return undefined;
    if (selection.isActive)
      return { label: t('alarms.selection.all'), onPress: () => selection.checkAlarms(openAlarms) };
    // Once every fault is over, acknowledging would only be a step before resolving.
    if (activeAlarms.length > 0 && !openAlarms.every(isRecovered))
      return { label: t('alarms.acknowledgeAll'), onPress: () => acknowledgeAlarms(activeAlarms) };
    return { label: t('alarms.resolveAll'), onPress: () => onResolveAlarms(openAlarms) };
  }

  function renderRow(row: AlarmListRow): ReactNode {
    switch (row.type) {
      case 'groupHeader':
        return <AlarmGroupHeader group={row.group} action={getGroupAction(row.group)} />;
      case 'groupExpander':
        return (
          <Button
            variant="link"
            label={t('alarms.group.showAll', { count: row.group.alarms.length })}
            onPress={() => setExpandedGroupIds([...expandedGroupIds, row.group.id])}
          />
        );
      case 'alarm': {
        const { id, projectId } = row.alarm;
        return (
          <AlarmRow
            alarm={row.alarm}
            projectName={getProjectName(projectId)}
            isLikelySource={isLikelySource(id, row.group)}
            isSelected={!selection.isActive && id === selectedId}
            isChecked={selection.isActive ? selection.isChecked(id) : undefined}
            onPress={() => (selection.isActive ? selection.toggleAlarm(id) : onOpenAlarm(id))}
            onLongPress={isHistory ? undefined : () => selection.toggleAlarm(id)}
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
      empty={empty}
    />
  );
}

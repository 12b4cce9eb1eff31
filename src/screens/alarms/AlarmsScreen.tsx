import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmList } from '../../components/alarms/AlarmList';
import { AlarmPane } from '../../components/alarms/AlarmPane';
import { AlarmSelectionButtons } from '../../components/alarms/AlarmSelectionButtons';
import { ResolveAlarmDialog } from '../../components/alarms/ResolveAlarmDialog';
import { EarlyWarningPane } from '../../components/earlyWarnings/EarlyWarningPane';
import { EarlyWarningSection } from '../../components/earlyWarnings/EarlyWarningSection';
import { PushPermissionHint } from '../../components/notifications/PushPermissionHint';
import { ProjectFilter } from '../../components/projects/ProjectFilter';
import { HeaderButton, ListDetailLayout, Screen } from '../../components/shell';
import { ChipGroup, FilterBar, SegmentedControl } from '../../components/ui';
import type { AlarmTarget } from '../../hooks/alarms/useAlarmActions';
import { useAlarmFilters } from '../../hooks/alarms/useAlarmFilters';
import { useAlarmCounts, useAlarmList } from '../../hooks/alarms/useAlarms';
import { useAlarmSelection } from '../../hooks/alarms/useAlarmSelection';
import { useListSelection } from '../../hooks/common/useListSelection';
import { useEarlyWarningList } from '../../hooks/earlyWarnings/useEarlyWarnings';
import { useFilteredProject } from '../../hooks/projects/useProjects';
import type { RouteProps } from '../../navigation/types';
import { Severity } from '../../types/api';
import { listAlarmIdsByRow } from '../../utils/alarmListRows';
import { appendCount } from '../../utils/text';

export function AlarmsScreen({ navigation, route }: RouteProps<'Alarms'>): ReactNode {
  const { t } = useTranslation();
  const { isHistory, severity, setIsHistory, setSeverity } = useAlarmFilters(route.params);
  // Held here, so that a typed note survives its alarm leaving the list.
  const [resolveTarget, setResolveTarget] = useState<AlarmTarget | null>(null);

  const projectId = useFilteredProject()?.id;
  const counts = useAlarmCounts(projectId);
  const list = useAlarmList({ projectId, severity, state: isHistory ? 'resolved' : undefined });
  const selection = useAlarmSelection(list);
  const warningList = useEarlyWarningList({ projectId });
  const warnings = isHistory || severity || !list.data ? [] : (warningList.data ?? []);
  const isWarningId = (id: string): boolean => warnings.some((warning) => warning.id === id);
  const { selectedId, selectItem } = useListSelection(
    list.data && [...listAlarmIdsByRow(list.data, list.groups), ...warnings.map(({ id }) => id)],
    (id) =>
      isWarningId(id)
        ? navigation.navigate('EarlyWarningDetail', { earlyWarningId: id })
        : navigation.navigate('AlarmDetail', { alarmId: id }),
  );

  const severityOptions = [undefined, ...Object.values(Severity)].map((value) => {
    const name = value ? t(`equipment.status.${value}`) : t('alarms.all');
    return { value, label: isHistory ? name : appendCount(name, counts?.[value ?? 'total']) };
  });
  const viewOptions = [
    { value: false, label: t('alarms.open') },
    { value: true, label: t('alarms.state.resolved') },
  ];

  function getSubtitle(): string | undefined {
    if (selection.isActive)
      return t('alarms.selection.count', { count: selection.checkedAlarms.length });
    if (isHistory) return t('alarms.resolvedSummary');
    return counts?.total ? t('alarms.openSummary', { count: counts.total }) : undefined;
  }

  return (
    <Screen
      title={t('common.destinations.Alarms')}
      subtitle={getSubtitle()}
      toolbar={
        !selection.isActive && (
          <>
            <SegmentedControl
              label={t('alarms.view')}
              options={viewOptions}
              value={isHistory}
              onChange={setIsHistory}
            />
            <ProjectFilter />
          </>
        )
      }
      actions={
        selection.isActive ? (
          <HeaderButton icon="close" label={t('common.cancel')} onPress={selection.endSelection} />
        ) : (
          <HeaderButton
            icon="checkbox-outline"
            label={t('alarms.selection.start')}
            isDisabled={isHistory || !list.data?.length}
            onPress={() => selection.checkAlarms([])}
          />
        )
      }
      footer={
        selection.isActive && (
          <AlarmSelectionButtons selection={selection} onResolve={setResolveTarget} />
        )
      }
    >
      <ListDetailLayout
        detail={
          selectedId &&
          !selection.isActive &&
          (isWarningId(selectedId) ? (
            <EarlyWarningPane key={selectedId} warningId={selectedId} />
          ) : (
            <AlarmPane key={selectedId} alarmId={selectedId} onResolve={setResolveTarget} />
          ))
        }
      >
        <PushPermissionHint />
        <FilterBar>
          <ChipGroup
            label={t('alarms.severity')}
            options={severityOptions}
            value={severity}
            onChange={setSeverity}
          />
        </FilterBar>
        <AlarmList
          list={{ ...list, refetch: () => Promise.all([list.refetch(), warningList.refetch()]) }}
          footer={
            warnings.length > 0 && !selection.isActive ? (
              <EarlyWarningSection
                list={warningList}
                selectedId={selectedId}
                onOpenWarning={selectItem}
              />
            ) : undefined
          }
          isHistory={isHistory}
          selectedId={selectedId}
          selection={selection}
          onOpenAlarm={selectItem}
          onResolveAlarms={setResolveTarget}
          onClearFilters={severity && (() => setSeverity(undefined))}
        />
      </ListDetailLayout>
      {resolveTarget && (
        <ResolveAlarmDialog
          target={resolveTarget}
          onResolved={selection.endSelection}
          onClose={() => setResolveTarget(null)}
        />
      )}
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MyRoundList, ProjectRoundList } from '../../components/inspections/RoundLists';
import { ProjectFilter } from '../../components/projects/ProjectFilter';
import { HeaderButton, Screen } from '../../components/shell';
import { ChipGroup, FilterBar, type EmptyStateProps } from '../../components/ui';
import { useLayout } from '../../hooks/common/useLayout';
import type { RoundView } from '../../hooks/inspections/useRoundList';
import { useNewParams } from '../../hooks/navigation/useNewParams';
import { useFilteredProject } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import { useWorkSummary } from '../../hooks/workOrders/useWorkSummary';
import type { RouteProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { appendCount } from '../../utils/text';

type ListView = RoundView | 'mine';

const MANAGER_VIEWS: ListView[] = ['today', 'overdue', 'unassigned', 'submitted', 'mine'];
const TECHNICIAN_VIEWS: ListView[] = ['mine', 'today', 'overdue', 'submitted'];

export function InspectionsScreen({
  navigation,
  route: { params },
}: RouteProps<'Inspections'>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { isAdmin, canManage } = useProfile();
  const [view, setView] = useState<ListView>(params?.view ?? (canManage ? 'today' : 'mine'));
  useNewParams(params, (newParams) => setView(newParams.view));
  const projectId = useFilteredProject()?.id;
  const totals = useWorkSummary(projectId).data?.rounds;

  const counts: Partial<Record<ListView, number>> = {
    today: totals?.todayCount,
    overdue: totals?.overdueCount,
    unassigned: totals?.unassignedCount,
  };
  const viewOptions = (canManage ? MANAGER_VIEWS : TECHNICIAN_VIEWS).map((value) => ({
    value,
    label: appendCount(t(`inspections.views.${value}`), counts[value]),
  }));
  const empty: EmptyStateProps = {
    icon: 'clipboard',
    title: t(`inspections.empty.${view}.title`),
    message: t(`inspections.empty.${view}.message`),
    action:
      isAdmin && view === 'today'
        ? {
            icon: 'add',
            label: t('inspections.templates.new'),
            onPress: () => navigation.navigate('TemplateForm', { projectId }),
          }
        : undefined,
  };
  const viewChips = (
    <FilterBar>
      <ChipGroup
        label={t('inspections.view')}
        options={viewOptions}
        value={view}
        onChange={setView}
      />
    </FilterBar>
  );

  return (
    <Screen
      title={t('common.destinations.Inspections')}
      subtitle={totals?.todayCount ? t('inspections.today.summary', { ...totals }) : undefined}
      toolbar={
        <>
          <ProjectFilter />
          {!isWide && <View style={styles.inToolbar}>{viewChips}</View>}
        </>
      }
      actions={
        isAdmin && (
          <HeaderButton
            icon="list-outline"
            label={t('inspections.templates.title')}
            onPress={() => navigation.navigate('Templates')}
          />
        )
      }
    >
      {isWide && <View style={styles.aboveList}>{viewChips}</View>}
      {view === 'mine' ? (
        <MyRoundList projectId={projectId} empty={empty} />
      ) : (
        <ProjectRoundList key={view} view={view} projectId={projectId} empty={empty} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  aboveList: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  inToolbar: { width: '100%', marginBottom: -spacing.xs },
});

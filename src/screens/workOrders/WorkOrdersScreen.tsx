import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProjectFilter } from '../../components/projects/ProjectFilter';
import { HeaderButton, ListDetailLayout, Screen } from '../../components/shell';
import { Column, PagedList, Row, SearchField, SegmentedControl } from '../../components/ui';
import { ConflictNotices } from '../../components/workOrders/ConflictNotices';
import { WorkOrderDialog, type DialogTarget } from '../../components/workOrders/WorkOrderDialog';
import { WorkOrderFilterBar } from '../../components/workOrders/WorkOrderFilterBar';
import { WorkOrderPane } from '../../components/workOrders/WorkOrderPane';
import { WorkOrderRow } from '../../components/workOrders/WorkOrderRow';
import { useLayout } from '../../hooks/common/useLayout';
import { useListSelection } from '../../hooks/common/useListSelection';
import { useProjectNameLookup } from '../../hooks/projects/useProjects';
import { useWorkOrderConflicts } from '../../hooks/workOrders/useWorkOrderConflicts';
import { useWorkOrderFilters } from '../../hooks/workOrders/useWorkOrderFilters';
import { useWorkOrderList } from '../../hooks/workOrders/useWorkOrderList';
import { useWorkSummary } from '../../hooks/workOrders/useWorkSummary';
import type { RouteProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { getStateGroup } from '../../utils/workOrderFilters';

const STATE_GROUPS = ['unfinished', 'finished'] as const;

export function WorkOrdersScreen({ navigation, route }: RouteProps<'WorkOrders'>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const getProjectName = useProjectNameLookup();
  const { filters, isFiltered, changeFilters, clearFilters } = useWorkOrderFilters(route.params);
  const list = useWorkOrderList(filters);
  const openCount = useWorkSummary(filters.projectId).data?.workOrders.openCount;
  const hasConflicts = useWorkOrderConflicts().length > 0;
  // Held here, so that a typed note survives its order leaving the list.
  const [dialog, setDialog] = useState<DialogTarget | null>(null);
  const { selectedId, selectItem } = useListSelection(
    list.data?.map(({ id }) => id),
    (workOrderId) => navigation.navigate('WorkOrderDetail', { workOrderId }),
  );

  const stateGroup = getStateGroup(filters.state);
  const isHistory = stateGroup === 'finished';
  const openSummary = openCount
    ? t('workOrders.list.unfinishedSummary', { count: openCount })
    : undefined;
  const newOrderButton = {
    icon: 'add',
    label: t('workOrders.form.newTitle'),
    onPress: () => navigation.navigate('WorkOrderForm', { projectId: filters.projectId }),
  } as const;
  const searchField = (
    <SearchField
      label={t('workOrders.list.search')}
      value={filters.search ?? ''}
      onChange={(search) => changeFilters({ search })}
    />
  );
  const filterBar = (
    <WorkOrderFilterBar filters={filters} listedOrders={list.data ?? []} onChange={changeFilters} />
  );

  return (
    <Screen
      title={t('common.destinations.WorkOrders')}
      subtitle={isHistory ? t('workOrders.list.finishedSummary') : openSummary}
      toolbar={
        <>
          <SegmentedControl
            label={t('workOrders.list.view')}
            options={STATE_GROUPS.map((value) => ({ value, label: t(`workOrders.list.${value}`) }))}
            value={stateGroup}
            onChange={(state) =>
              changeFilters({ state, isOverdue: undefined, isUnassigned: undefined })
            }
          />
          <ProjectFilter />
        </>
      }
      actions={<HeaderButton variant="primary" {...newOrderButton} />}
    >
      {isWide && (
        <Row gap="lg" style={styles.wideFilters}>
          <Column style={styles.wideSearch}>{searchField}</Column>
          <Column grow>{filterBar}</Column>
        </Row>
      )}
      <ListDetailLayout
        detail={
          selectedId && (
            <WorkOrderPane
              key={selectedId}
              workOrderId={selectedId}
              onOpenDialog={(kind) => setDialog({ kind, workOrderId: selectedId })}
            />
          )
        }
      >
        {!isWide && searchField}
        {!isWide && filterBar}
        <PagedList
          list={list}
          getKey={({ id }) => id}
          renderItem={(workOrder) => (
            <WorkOrderRow
              workOrder={workOrder}
              projectName={getProjectName(workOrder.projectId)}
              isSelected={workOrder.id === selectedId}
              onPress={() => selectItem(workOrder.id)}
            />
          )}
          header={
            hasConflicts ? (
              <Column style={styles.conflicts}>
                <ConflictNotices />
              </Column>
            ) : undefined
          }
          empty={
            isHistory
              ? {
                  icon: 'archive',
                  title: t('workOrders.list.emptyHistoryTitle'),
                  message: t('workOrders.list.emptyHistoryMessage'),
                }
              : {
                  icon: 'construct',
                  title: t('workOrders.list.emptyTitle'),
                  message: t('workOrders.list.emptyMessage'),
                  action: newOrderButton,
                }
          }
          onClearFilters={isFiltered ? clearFilters : undefined}
        />
      </ListDetailLayout>
      {dialog && <WorkOrderDialog {...dialog} onClose={() => setDialog(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideFilters: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  wideSearch: { width: sizes.listPane },
  conflicts: { paddingBottom: spacing.md },
});

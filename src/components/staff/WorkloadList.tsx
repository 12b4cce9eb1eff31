import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StaffAvatar } from './StaffAvatar';
import { WorkloadBars } from './WorkloadBars';
import { useLayout } from '../../hooks/common/useLayout';
import { useOpenTab } from '../../hooks/navigation/useOpenTab';
import { useFilteredProject } from '../../hooks/projects/useProjects';
import { useWorkloads } from '../../hooks/staff/useWorkloads';
import { spacing } from '../../theme';
import type { StaffWorkload } from '../../types/api';
import { ListDetailLayout } from '../shell';
import { Chevron, Column, PagedList, Row, Text, Touchable } from '../ui';

export function WorkloadList(): ReactNode {
  const { t } = useTranslation();
  const workloads = useWorkloads(useFilteredProject()?.id);
  return (
    <ListDetailLayout>
      <PagedList
        list={workloads}
        getKey={({ userId }) => userId}
        renderItem={(workload) => (
          <WorkloadRow workload={workload} maxCount={workloads.maxOpenCount} />
        )}
        empty={{
          icon: 'people',
          title: t('staff.workload.emptyTitle'),
          message: t('staff.workload.emptyMessage'),
        }}
      />
    </ListDetailLayout>
  );
}

interface RowProps {
  workload: StaffWorkload;
  maxCount: number;
}

function WorkloadRow({ workload: { userId, name, workOrders }, maxCount }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const openTab = useOpenTab();
  const bars = <WorkloadBars counts={workOrders} maxCount={maxCount} />;

  return (
    <Touchable
      aria-label={t('staff.workload.rowLabel', { name, ...workOrders })}
      onPress={() => openTab('WorkOrders', { assigneeId: userId })}
      style={styles.row}
    >
      <Row>
        <StaffAvatar name={name} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
        </Column>
        {isTablet && <Column style={styles.inlineBars}>{bars}</Column>}
        <Chevron />
      </Row>
      {!isTablet && bars}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  inlineBars: { flex: 3 },
});

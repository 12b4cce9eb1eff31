import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverdueBadge } from './WorkOrderBadges';
import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { useWorkSummary } from '../../hooks/workOrders/useWorkSummary';
import { formatNumber } from '../../utils/numbers';
import { DashboardCard } from '../portfolio/DashboardCard';
import { Column, Figure, Text } from '../ui';

export function WorkOrdersCard({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenProjectTab(projectId);
  const query = useWorkSummary(projectId);

  return (
    <DashboardCard
      title={t('common.destinations.WorkOrders')}
      query={query}
      onPress={() => openTab('WorkOrders', {})}
    >
      {({ workOrders: { openCount, inProgressCount, unassignedCount, overdueCount } }) => (
        <Column gap="sm" align="flex-start">
          <Column gap="none">
            <Figure value={formatNumber(openCount)} unit={t('workOrders.summary.openUnit')} />
            <Text variant="detail">
              {unassignedCount > 0
                ? t('workOrders.unassignedCount', { count: unassignedCount })
                : t('workOrders.summary.inProgressCount', { count: inProgressCount })}
            </Text>
          </Column>
          {overdueCount > 0 && <OverdueBadge count={overdueCount} />}
        </Column>
      )}
    </DashboardCard>
  );
}

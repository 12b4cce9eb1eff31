import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { useWorkSummary } from '../../hooks/workOrders/useWorkSummary';
import { formatNumber } from '../../utils/numbers';
import { DashboardCard } from '../portfolio/DashboardCard';
import { Column, Figure, ProgressBar, Row, Text } from '../ui';
import { OverdueBadge } from '../workOrders/WorkOrderBadges';

export function RoundsTodayCard({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenProjectTab(projectId);
  const query = useWorkSummary(projectId);
  const title = t('inspections.today.title');

  return (
    <DashboardCard
      title={title}
      query={query}
      onPress={() => openTab('Inspections', { view: 'today' })}
    >
      {({ rounds: { todayCount, todaySubmittedCount, overdueCount } }) => (
        <Column gap="sm">
          {todayCount === 0 ? (
            <Text variant="detail">{t('inspections.empty.today.title')}</Text>
          ) : (
            <>
              <Figure
                value={formatNumber(todaySubmittedCount)}
                unit={t('inspections.today.ofTotal', { total: formatNumber(todayCount) })}
              />
              <ProgressBar label={title} value={todaySubmittedCount} total={todayCount} />
            </>
          )}
          {overdueCount > 0 && (
            <Row>
              <OverdueBadge count={overdueCount} />
            </Row>
          )}
        </Column>
      )}
    </DashboardCard>
  );
}

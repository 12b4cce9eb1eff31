import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { useWorkSummary } from '../../hooks/workOrders/useWorkSummary';
import { formatNumber } from '../../utils/numbers';
import { formatWorkCounts } from '../../utils/workOrderText';
import { PortfolioTotal } from '../portfolio/PortfolioTotal';

export function OverdueWorkTotal(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenProjectTab(undefined);
  const summary = useWorkSummary(undefined).data;
  const orderCount = summary?.workOrders.overdueCount ?? 0;
  const roundCount = summary?.rounds.overdueCount ?? 0;

  function openOverdueWork(): void {
    if (orderCount > 0) openTab('WorkOrders', { filter: 'overdue' });
    else if (roundCount > 0) openTab('Inspections', { view: 'overdue' });
    else openTab('WorkOrders', {});
  }

  return (
    <PortfolioTotal
      label={t('workOrders.summary.overdueWork')}
      value={formatNumber(summary && orderCount + roundCount)}
      detail={summary && formatWorkCounts({ orderCount, roundCount })}
      onPress={openOverdueWork}
    />
  );
}

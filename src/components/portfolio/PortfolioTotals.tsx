import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PortfolioTotal } from './PortfolioTotal';
import { useOpenProjectTab } from '../../hooks/navigation/useOpenTab';
import { spacing } from '../../theme';
import type { ProjectSummary } from '../../types/api';
import { formatNumber, formatShare, sumBy } from '../../utils/numbers';
import { EnergyTodayTotal } from '../energy/EnergyTodayTotal';
import { Gradient } from '../ui';
import { OverdueWorkTotal } from '../workOrders/OverdueWorkTotal';

export function PortfolioTotals({ projects }: { projects: readonly ProjectSummary[] }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenProjectTab(undefined);
  const onlineCount = sumBy(projects, (project) => project.onlineCount);
  const monitoredCount = sumBy(projects, (project) => project.statusCounts.monitored);

  return (
    <Gradient style={styles.banner}>
      <PortfolioTotal
        label={t('portfolio.openAlarms')}
        value={formatNumber(sumBy(projects, (project) => project.openAlarmCount))}
        detail={t('portfolio.unacknowledgedCount', {
          count: sumBy(projects, (project) => project.alarmCounts.unacknowledged),
        })}
        onPress={() => openTab('Alarms', { view: 'open' })}
      />
      <PortfolioTotal
        label={t('portfolio.equipmentOnline')}
        value={formatShare(onlineCount, monitoredCount)}
        unit={monitoredCount > 0 ? '%' : undefined}
        detail={t('portfolio.onlineOfTotal', {
          online: formatNumber(onlineCount),
          total: formatNumber(monitoredCount),
        })}
        onPress={() =>
          openTab('Equipment', {
            filters: onlineCount < monitoredCount ? { status: 'offline' } : {},
          })
        }
      />
      <EnergyTodayTotal />
      <OverdueWorkTotal />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.lg,
    padding: 20,
    borderRadius: 20,
  },
});

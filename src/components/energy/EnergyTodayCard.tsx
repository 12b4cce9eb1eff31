import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEnergyReport } from '../../hooks/energy/useEnergy';
import { useOpenEnergyToday } from '../../hooks/energy/useEnergySelection';
import { useProjectClock } from '../../hooks/energy/useProjectClock';
import { colors } from '../../theme';
import type { EnergyBucket } from '../../types/api';
import { describeTodayChange, ENERGY_UNITS, formatQuantity } from '../../utils/energyFormats';
import { getPeriod } from '../../utils/energyPeriods';
import { DashboardCard } from '../portfolio/DashboardCard';
import { Column, Figure, Text } from '../ui';

export function EnergyTodayCard({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { today } = useProjectClock(projectId);
  const query = useEnergyReport({
    projectId,
    type: 'electricity',
    period: getPeriod('day', today),
  });
  const openEnergy = useOpenEnergyToday(projectId);

  return (
    <DashboardCard title={t('energy.today.title')} query={query} onPress={openEnergy}>
      {({ totalConsumption: consumption, comparison, buckets, meters }) => (
        <Column gap="sm">
          <Figure
            value={formatQuantity(consumption)}
            unit={consumption === null ? undefined : ENERGY_UNITS.electricity}
          />
          {consumption !== null && <HourlyBars buckets={buckets} />}
          <Text variant="detail">
            {meters.length === 0
              ? t('energy.noMeters.electricity')
              : describeTodayChange({ ...comparison, consumption })}
          </Text>
        </Column>
      )}
    </DashboardCard>
  );
}

function HourlyBars({ buckets }: { buckets: readonly EnergyBucket[] }): ReactNode {
  const maxConsumption = Math.max(...buckets.map(({ consumption }) => consumption ?? 0));
  return (
    <View aria-hidden style={styles.bars}>
      {buckets.map(({ startsAt, consumption }) => (
        <View
          key={startsAt}
          style={[
            styles.bar,
            { height: `${consumption ? (100 * consumption) / maxConsumption : 0}%` },
            consumption === null && styles.emptyBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: 52, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, minHeight: 3, borderRadius: 2, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.surfaceMuted },
});

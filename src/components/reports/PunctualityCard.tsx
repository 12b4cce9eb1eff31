import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, tones } from '../../theme';
import type { Punctuality } from '../../types/api';
import { formatNumber } from '../../utils/numbers';
import { Card, Legend, SegmentBar, Statistic, Swatch } from '../ui';

const OUTCOMES = [
  { key: 'onTimeCount', color: tones.normal.indicator },
  { key: 'lateCount', color: tones.warning.indicator },
  { key: 'overdueCount', color: tones.alarm.indicator },
  { key: 'upcomingCount', color: colors.borderStrong },
] as const;

export function PunctualityCard({
  label,
  counts,
}: {
  label: string;
  counts: Punctuality;
}): ReactNode {
  const { t } = useTranslation();
  const outcomes = OUTCOMES.filter(({ key }) => counts[key] > 0);
  const decidedCount = counts.onTimeCount + counts.lateCount + counts.overdueCount;
  return (
    <Card style={styles.card}>
      <Statistic
        label={label}
        value={formatNumber(counts.onTimePercent, 1)}
        unit="%"
        detail={
          decidedCount > 0
            ? t('reports.onTimeOfTotal', {
                onTime: formatNumber(counts.onTimeCount),
                total: formatNumber(decidedCount),
              })
            : t('reports.nothingDue')
        }
      />
      {outcomes.length > 0 && (
        <>
          <SegmentBar
            segments={outcomes.map(({ key, color }) => ({ weight: counts[key], color }))}
          />
          <Legend
            items={outcomes.map(({ key, color }) => ({
              label: `${t(`reports.outcomes.${key}`)} ${formatNumber(counts[key])}`,
              marker: <Swatch color={color} />,
            }))}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});

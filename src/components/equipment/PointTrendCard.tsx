import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TrendChart } from './TrendChart';
import { useWarningPeriods } from '../../hooks/earlyWarnings/useWarningPeriods';
import { TrendRange, type PointRead } from '../../types/api';
import { describeLimits } from '../../utils/thresholds';
import { Card, ChipGroup, Column, Row, Text } from '../ui';

export function PointTrendCard({ point }: { point: PointRead }): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<TrendRange>('24h');
  const warningPeriods = useWarningPeriods(point, range);

  return (
    <Card>
      <Row gap="sm" wrap>
        <Column gap="none" style={styles.title}>
          <Text variant="subheading" role="heading">
            {point.name}
          </Text>
          <Text variant="detail">{describeLimits(point)}</Text>
        </Column>
        <ChipGroup
          label={t('equipment.trend.range')}
          options={Object.values(TrendRange).map((value) => ({
            value,
            label: t(`equipment.trend.ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      </Row>
      <TrendChart
        key={`${point.id}/${range}`}
        point={point}
        range={range}
        warningPeriods={warningPeriods}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexBasis: 240 },
});

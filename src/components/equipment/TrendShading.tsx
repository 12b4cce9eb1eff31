import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type Insets } from 'react-native';

import { spacing, tones } from '../../theme';
import type { PositionRange } from '../../utils/trend';
import { Legend, Row, Swatch } from '../ui';

interface Props {
  ranges: readonly PositionRange[];
  /** From the edges of the parent to those of the plot. */
  insets: Insets;
}

export function TrendShading({ ranges, insets }: Props): ReactNode {
  return (
    <View style={[styles.plot, insets]}>
      {ranges.map(({ start, end }) => (
        <View
          key={start}
          style={[
            styles.shade,
            styles.range,
            { left: `${start * 100}%`, width: `${(end - start) * 100}%` },
          ]}
        />
      ))}
    </View>
  );
}

export function TrendShadingLegend(): ReactNode {
  const { t } = useTranslation();
  const marker = <Swatch color={tones.info.background} borderColor={tones.info.border} />;
  return (
    <Row justify="center" style={styles.legend}>
      <Legend items={[{ label: t('earlyWarnings.period'), marker }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  shade: { backgroundColor: tones.info.background, borderColor: tones.info.border },
  // The borders keep a period of a few hours visible in a year.
  range: { position: 'absolute', height: '100%', borderLeftWidth: 1, borderRightWidth: 1 },
  legend: { marginTop: spacing.sm },
});

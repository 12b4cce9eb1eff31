import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, shadows, spacing, tones } from '../../theme';
import { formatFlagSource, type ChartColumn } from '../../utils/energyBuckets';
import { formatQuantityWithUnit } from '../../utils/energyFormats';
import { Icon, Row, Text, Touchable } from '../ui';

export const TOOLTIP_WIDTH = 208;

interface Props {
  column: ChartColumn;
  unit: string;
  style: StyleProp<ViewStyle>;
  /** Opens the column's day or month. Without it, a press closes the tooltip. */
  onOpen: (() => void) | undefined;
  onClose: () => void;
}

export function ChartTooltip({ column, unit, style, onOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const lines = [
    { ...column, color: colors.textInverse },
    ...(column.previous ? [{ ...column.previous, color: colors.borderStrong }] : []),
  ];
  return (
    <Touchable onPress={onOpen ?? onClose} style={[styles.tooltip, style]}>
      {lines.map(({ title, consumption, color }) => (
        <Row key={title} gap="sm" rowGap="none" justify="space-between" wrap>
          <Text variant="caption" color={color}>
            {title}
          </Text>
          <Text variant="caption" color={color} isTabular>
            {formatQuantityWithUnit(consumption, unit)}
          </Text>
        </Row>
      ))}
      {column.flagSources.length > 0 && (
        <Text
          variant="caption"
          color={column.status === 'flagged' ? tones.warning.border : colors.borderStrong}
          numberOfLines={4}
        >
          {column.flagSources.map(formatFlagSource).join('\n')}
        </Text>
      )}
      {onOpen && (
        <Row gap="xs">
          <Text variant="caption" color={colors.primaryLight}>
            {t(column.period.unit === 'day' ? 'energy.chart.openDay' : 'energy.chart.openMonth')}
          </Text>
          <Icon name="chevron-forward" size={12} color={colors.primaryLight} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    width: TOOLTIP_WIDTH,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { SegmentBar } from './SegmentBar';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from '../../hooks/common/useLayout';
import { colors, radius, sizes, spacing } from '../../theme';
import { sumBy } from '../../utils/numbers';

const MAX_INDENT_LEVEL = 3;

interface Props {
  label: string;
  valueText: string;
  segments: readonly { weight: number; color: string }[];
  /** The total weight that fills the bar. */
  maxWeight: number;
  icon?: IconName;
  indentLevel?: number;
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** A row of a ranking, whose bar is beside the label on a tablet and below it on a phone. */
export function BarRow({
  label,
  valueText,
  segments,
  maxWeight,
  icon,
  indentLevel = 0,
  isSelected,
  accessibilityLabel = `${label} ${valueText}`,
  onPress,
}: Props): ReactNode {
  const { isTablet } = useLayout();
  const totalWeight = sumBy(segments, ({ weight }) => weight);
  const percent = maxWeight > 0 ? (100 * totalWeight) / maxWeight : 0;
  const paddingLeft = Math.min(indentLevel, MAX_INDENT_LEVEL) * spacing.md;
  const bar = (
    <View style={[styles.bar, { width: `${percent}%` }]}>
      <SegmentBar segments={segments} />
    </View>
  );
  const content = (
    <>
      <Row>
        <Row gap="sm" grow>
          {icon && (
            <View style={{ paddingLeft }}>
              <Icon name={icon} size={16} />
            </View>
          )}
          <Text variant="detailStrong" numberOfLines={2}>
            {label}
          </Text>
        </Row>
        {isTablet && <View style={styles.track}>{bar}</View>}
        <Text
          variant="detail"
          color={colors.text}
          align="right"
          isTabular
          style={isTablet && styles.value}
        >
          {valueText}
        </Text>
      </Row>
      {!isTablet && bar}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.surfaceSelected },
  track: { flex: 1.25 },
  bar: { minWidth: spacing.sm },
  value: { minWidth: 108 },
});

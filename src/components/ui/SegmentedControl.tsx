import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChoiceProps } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radius, shadows, spacing } from '../../theme';

/**
 * Pass `grow` wherever the control is wider than its labels. Without it the segments must not grow,
 * because Yoga stretches a view with a growing child over the whole row, unlike a browser.
 */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  grow,
}: ChoiceProps<Value> & { grow?: boolean }): ReactNode {
  const paddingHorizontal = useWindowDimensions().fontScale > 1 ? 6 : 14;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, grow && styles.grow]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, grow && styles.grow]}
          >
            <View
              style={[styles.segment, { paddingHorizontal }, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? colors.text : colors.textOnTint}
                numberOfLines={1}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  grow: { flexGrow: 1 },
  target: { flexShrink: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control - 3,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import type { ChoiceProps } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radius, spacing } from '../../theme';

interface PillProps {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

/** The visible part of a chip, which is smaller than its touch target. */
export function ChipPill({ label, isSelected, trailingIcon }: PillProps): ReactNode {
  const color = isSelected ? colors.textInverse : colors.textOnTint;
  return (
    <Row gap="xs" justify="center" style={[styles.pill, isSelected && styles.selectedPill]}>
      <Text variant="detailStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Row>
  );
}

interface ChipProps extends PillProps {
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({ role = 'button', onPress, ...pill }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(pill.isSelected)}
      onPress={onPress}
      style={styles.target}
    >
      <ChipPill {...pill} />
    </Touchable>
  );
}

/** A single choice among chips. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" rowGap="none" wrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** One line of filter chips, which scrolls sideways when they do not fit. */
export function FilterBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    maxWidth: 280,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primaryDark, backgroundColor: colors.primaryDark },
  barContent: { columnGap: spacing.sm },
  bar: { flexGrow: 0, flexShrink: 0 },
});

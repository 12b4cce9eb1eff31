import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, sizes, spacing, tones } from '../../theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A line below the subtitle that is never truncated. */
  footnote?: string;
  leading?: ReactNode;
  /** Badges that follow the title. */
  tags?: ReactNode;
  /** Defaults to a chevron if the row can be pressed. */
  trailing?: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  footnote,
  leading,
  tags,
  trailing,
  isSelected,
  isChecked,
  onPress,
  onLongPress,
}: ListRowProps): ReactNode {
  const isCheckbox = isChecked !== undefined;
  const isHighlighted = isSelected || isChecked;
  const detailColor = isHighlighted ? colors.textOnTint : undefined;
  const content = (
    <>
      {isCheckbox && (
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={24}
          color={isChecked ? colors.primary : colors.textSecondary}
        />
      )}
      {leading}
      <Column gap="none" grow>
        <Row gap="sm" rowGap="xs" wrap>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {tags}
        </Row>
        {Boolean(subtitle) && (
          <Text variant="detail" color={detailColor} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {Boolean(footnote) && (
          <Text variant="detail" color={detailColor}>
            {footnote}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && !isCheckbox && <Chevron />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      {content}
    </Touchable>
  );
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} color={tones.offline.indicator} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget + spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  highlighted: { backgroundColor: colors.surfaceSelected },
});

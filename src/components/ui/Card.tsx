import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { colors, radius, shadows, sizes, spacing } from '../../theme';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A padded card, whose children stand in a column. */
export function Card({ children, onPress, style }: CardProps): ReactNode {
  const cardStyle = [styles.card, styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

interface SectionHeaderProps {
  title: string;
  action?: ButtonProps;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

interface ListCardProps extends Partial<SectionHeaderProps> {
  children: ReactNode;
  /** Shown when there are no rows. */
  emptyText?: string;
  style?: StyleProp<ViewStyle>;
}

/** A card of edge-to-edge rows with dividers, for a short list. */
export function ListCard({ title, action, children, emptyText, style }: ListCardProps): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View style={[styles.card, styles.clipped, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <SectionHeader title={title} action={action} />
        </View>
      )}
      {rows.map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {(index > 0 || title !== undefined) && <Divider />}
          {row}
        </Fragment>
      ))}
      {rows.length === 0 && emptyText !== undefined && (
        <Text color={colors.textSecondary} style={styles.emptyText}>
          {emptyText}
        </Text>
      )}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  header: {
    minHeight: sizes.touchTarget + spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  emptyText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  divider: { height: 1, backgroundColor: colors.divider },
});

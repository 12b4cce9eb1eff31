import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { colors, spacing } from '../../theme';
import { Button, Column, ListRow, Row, Text, type ButtonProps, type ListRowProps } from '../ui';

/** A label and its value, as a row of a `ListCard`. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row gap="lg" align="flex-start" style={styles.detailRow}>
      <Text color={colors.textSecondary}>{label}</Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** A row that can be pressed, beside a second action. */
export function SplitRow({ action, ...row }: ListRowProps & { action: ButtonProps }): ReactNode {
  const { isTablet } = useLayout();
  return (
    <Row gap="none" style={styles.splitRow}>
      <Column grow>
        <ListRow {...row} leading={isTablet && row.leading} />
      </Column>
      <View style={styles.separator} />
      <Button variant="link" {...action} icon={isTablet ? action.icon : undefined} />
    </Row>
  );
}

const styles = StyleSheet.create({
  detailRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1 },
  separator: {
    width: 1,
    height: spacing.xl,
    marginRight: spacing.lg,
    backgroundColor: colors.border,
  },
  splitRow: { paddingRight: spacing.lg },
});

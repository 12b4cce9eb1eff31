import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { colors, spacing } from '../../theme';
import { Button, Column, ListRow, Row, type ButtonProps, type ListRowProps } from '../ui';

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
  separator: {
    width: 1,
    height: spacing.xl,
    marginRight: spacing.lg,
    backgroundColor: colors.border,
  },
  splitRow: { paddingRight: spacing.lg },
});

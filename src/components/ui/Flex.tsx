import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '../../theme';

interface Props extends ViewProps {
  gap?: Spacing;
  /** The gap between the lines of a wrapping row. Defaults to `gap`. */
  rowGap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  rowGap = gap,
  align,
  justify,
  grow,
  style,
  ...props
}: Props): ReactNode {
  const layout = {
    columnGap: spacing[gap],
    rowGap: spacing[rowGap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && styles.grow, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode {
  return <Column {...props} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});

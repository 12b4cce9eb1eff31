import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Text } from '../ui';

/** Takes the place of a trend that cannot be drawn. */
export function TrendPlaceholder({
  message,
  height,
}: {
  message: string;
  height: number;
}): ReactNode {
  return (
    <View style={[styles.placeholder, { height }]}>
      <Text color={colors.textSecondary} align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
});

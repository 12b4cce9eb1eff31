import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastContent } from '../../stores/toastStore';
import { colors, radius, shadows, spacing, tones } from '../../theme';

// Above the tab bar, and above a screen's footer buttons.
const BOTTOM_OFFSET = 96;
const ICONS = {
  success: { name: 'checkmark-circle', color: tones.normal.border },
  queued: { name: 'cloud-upload', color: colors.primaryLight },
  error: { name: 'alert-circle', color: tones.alarm.border },
} as const;

type Props = ToastContent & Pick<ViewProps, 'aria-hidden' | 'style'>;

export function Toast({ message, kind, style, ...host }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;

  return (
    <View {...host} style={[styles.host, { bottom }, style]}>
      <Row role="status" gap="sm" style={styles.toast}>
        <Icon {...ICONS[kind]} />
        <Text variant="bodyStrong" color={colors.textInverse}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
});

import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../stores/toastStore';
import { colors, radius, shadows, spacing, tones } from '../../theme';
import { Icon, Row, Text } from '../ui';

// Above the tab bar, and above a screen's footer buttons.
const BOTTOM_OFFSET = 96;
const APPEARANCES = {
  success: { icon: 'checkmark-circle', color: tones.normal.border, durationMs: 2500 },
  queued: { icon: 'cloud-upload', color: colors.primaryLight, durationMs: 3500 },
  error: { icon: 'alert-circle', color: tones.alarm.border, durationMs: 6000 },
} as const;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, APPEARANCES[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = APPEARANCES[toast.kind];
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row role="status" gap="sm" style={styles.toast}>
        <Icon name={icon} color={color} />
        <Text variant="bodyStrong" color={colors.textInverse}>
          {toast.message}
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

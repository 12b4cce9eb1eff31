import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAsyncHandler, type AsyncHandler } from '../../hooks/common/useAsyncHandler';
import { colors, radius, spacing, tones } from '../../theme';

const VARIANTS = {
  primary: { background: colors.primary, border: colors.primary, foreground: colors.textInverse },
  secondary: { background: colors.surface, border: colors.borderStrong, foreground: colors.link },
  danger: {
    background: tones.alarm.foreground,
    border: tones.alarm.foreground,
    foreground: colors.textInverse,
  },
  dangerSecondary: {
    background: colors.surface,
    border: tones.alarm.border,
    foreground: tones.alarm.foreground,
  },
  link: { background: 'transparent', border: 'transparent', foreground: colors.link },
  inverse: {
    background: colors.highlightInverse,
    border: 'transparent',
    foreground: colors.textInverse,
  },
};

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: AsyncHandler;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Hides the label from view, but not from screen readers. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  /** Shows progress for work that something else started, such as the keyboard's submit key. */
  isBusy?: boolean;
  /** Takes the free space of its row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isIconOnly,
  isDisabled,
  isBusy,
  grow,
}: ButtonProps): ReactNode {
  const [handlePress, isRunning] = useAsyncHandler(isBusy ? undefined : onPress);
  const { background, border, foreground } = VARIANTS[variant];
  const showsProgress = isRunning || isBusy;

  return (
    <Touchable
      aria-label={label}
      aria-busy={showsProgress}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border },
        (isIconOnly || variant === 'link') && styles.unpadded,
        grow && styles.grow,
      ]}
    >
      {showsProgress ? (
        <ActivityIndicator color={foreground} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={isIconOnly ? 22 : 20} color={foreground} />
      )}
      {!isIconOnly && (
        <Text variant="bodyStrong" color={foreground} align="center" numberOfLines={2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  unpadded: { paddingHorizontal: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, tones } from '../../theme';
import { getInitials } from '../../utils/staff';
import { Text } from '../ui';

interface Props {
  name: string;
  isInactive?: boolean;
  isLarge?: boolean;
}

export function StaffAvatar({ name, isInactive, isLarge }: Props): ReactNode {
  const { foreground, background } = tones[isInactive ? 'offline' : 'info'];
  return (
    <View
      aria-hidden
      style={[styles.avatar, isLarge && styles.large, { backgroundColor: background }]}
    >
      <Text
        variant={isLarge ? 'heading' : 'detailStrong'}
        color={foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  large: { width: 64, height: 64 },
});

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DestinationButton } from './DestinationButton';
import { useLayout } from '../hooks/common/useLayout';
import { useDestinations } from '../hooks/navigation/useDestinations';
import { colors } from '../theme';

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const { visible, findActiveDestination } = useDestinations();
  if (useLayout().isTablet) return null;

  const activeDestination = findActiveDestination(state.routes[state.index]?.name);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {visible.map((destination) => (
        <DestinationButton
          key={destination}
          destination={destination}
          isActive={destination === activeDestination}
          color={destination === activeDestination ? colors.link : colors.textSecondary}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  button: { flex: 1, height: 60 },
});

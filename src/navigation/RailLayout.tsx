import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DestinationButton } from './DestinationButton';
import { Column, Gradient, Logo, Row } from '../components/ui';
import { useLayout } from '../hooks/common/useLayout';
import { useDestinations } from '../hooks/navigation/useDestinations';
import { colors, radius, sizes, spacing } from '../theme';

interface Props {
  /** The state of the stack, whose first route holds the tabs. */
  state: Pick<NavigationState, 'routes'>;
  children: ReactNode;
}

/** Puts the rail beside the whole stack on a tablet, so that it stays when a screen is pushed. */
export function RailLayout({ state, children }: Props): ReactNode {
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const { visible, findActiveDestination } = useDestinations();
  const [tabsRoute] = state.routes;
  const activeDestination = findActiveDestination(
    tabsRoute && getFocusedRouteNameFromRoute(tabsRoute),
  );

  return (
    <Row gap="none" align="stretch" grow style={styles.layout}>
      <StatusBar style={isTablet ? 'light' : 'dark'} />
      {isTablet && (
        <Gradient
          direction="vertical"
          style={{
            width: sizes.rail + insets.left,
            paddingLeft: insets.left,
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
          }}
        >
          <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.rail}>
            <Logo size={40} />
            <View role="tablist" style={styles.destinations}>
              {visible.map((destination) => {
                const isActive = destination === activeDestination;
                return (
                  <DestinationButton
                    key={destination}
                    destination={destination}
                    isActive={isActive}
                    color={isActive ? colors.primaryDark : colors.textInverse}
                    style={[
                      styles.button,
                      isActive && styles.activeButton,
                      destination === 'Settings' && styles.lastButton,
                    ]}
                  />
                );
              })}
            </View>
          </ScrollView>
        </Gradient>
      )}
      <Column
        gap="none"
        grow
        style={{ paddingLeft: isTablet ? 0 : insets.left, paddingRight: insets.right }}
      >
        {children}
      </Column>
      {/* The status bar spans the dark rail and the light screen, so it needs its own background. */}
      {isTablet && <View style={[styles.statusBar, { height: insets.top }]} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  layout: { backgroundColor: colors.background },
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.primaryDark,
  },
  rail: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 20,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
  },
  destinations: { flexGrow: 1, gap: 6 },
  button: { width: sizes.rail - spacing.md, height: 64, borderRadius: radius.card },
  activeButton: { backgroundColor: colors.surface },
  lastButton: { marginTop: 'auto' },
});

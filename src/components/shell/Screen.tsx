import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentInsetContext } from './ContentInsetContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { StatusBanners } from './StatusBanners';
import { useLayout } from '../../hooks/common/useLayout';
import { useDestinations } from '../../hooks/navigation/useDestinations';
import { colors, sizes, spacing } from '../../theme';
import { Row } from '../ui';

export interface ScreenProps extends ScreenHeaderProps {
  /** Usually a `ScreenScroll` or a `ListDetailLayout`. */
  children: ReactNode;
  /** The main buttons, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a screen: safe areas, header, back button, status banners and footer. */
export function Screen({ children, footer, ...header }: ScreenProps): ReactNode {
  const { isTablet, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const route = useRoute();
  const hasBackButton = !useDestinations().visible.some((name) => name === route.name);
  const isAboveTabBar = useNavigationState((state) => state.type === 'tab') && !isTablet;
  const isCompact = hasBackButton && !isTablet;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[{ paddingTop: insets.top }, isCompact && styles.compactHeader]}>
        {!isCompact && <StatusBanners />}
        <ScreenHeader {...header} hasBackButton={hasBackButton} isCompact={isCompact} />
        {isCompact && <StatusBanners />}
      </View>
      <ContentInsetContext value={isCompact ? gutter : 0}>
        <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      </ContentInsetContext>
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: gutter, paddingBottom: bottomInset + spacing.md },
          ]}
        >
          <Row wrap style={styles.footerButtons}>
            {footer}
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  compactHeader: { backgroundColor: colors.surface },
  body: { flex: 1 },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerButtons: { width: '100%', maxWidth: sizes.form, alignSelf: 'center' },
});

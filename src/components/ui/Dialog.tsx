import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Row } from './Flex';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useLayout } from '../../hooks/common/useLayout';
import { colors, shadows, sizes, spacing } from '../../theme';

const CORNER_RADIUS = 24;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons, which stay in view below the scrolling content. */
  footer?: ReactNode;
  /** For children with a `PagedList`, which needs a fixed height and does its own scrolling. */
  hasList?: boolean;
}

/**
 * A centred dialog on a tablet, and a bottom sheet on a phone. It is open while it is mounted.
 * iOS cannot present two sibling modals, so render a second dialog among the first one's children.
 */
export function Dialog({ title, onClose, children, footer, hasList }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isTablet ? 0 : -insets.bottom}
        style={[
          styles.backdrop,
          {
            paddingTop: insets.top + spacing.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
          isTablet && styles.centered,
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.panel,
            isTablet ? styles.floatingPanel : { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Button
              variant="link"
              icon="close"
              isIconOnly
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {hasList ? (
            <View style={[styles.content, styles.listContent]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer !== undefined && <Row style={styles.footer}>{footer}</Row>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  floatingPanel: {
    width: sizes.dialog,
    marginBottom: spacing.xl,
    paddingBottom: spacing.xl,
    borderRadius: CORNER_RADIUS,
  },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.md, paddingTop: spacing.md },
  // In Yoga, a ScrollView's default `flexGrow` would stretch the panel to the window's height.
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  listContent: { height: 520, flexShrink: 1 },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});

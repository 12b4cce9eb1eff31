import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/common/useLayout';
import { useOpenTab } from '../../hooks/navigation/useOpenTab';
import { useQueuedActions } from '../../hooks/queue/useQueue';
import { useIsOffline } from '../../stores/connectionStore';
import { colors, spacing, tones } from '../../theme';
import { Icon, Row, Text, Touchable } from '../ui';

/** The banners that every screen shows: no connection, and changes that could not be sent. */
export function StatusBanners(): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const route = useRoute();
  const openTab = useOpenTab();
  const isOffline = useIsOffline();
  const failedCount = useQueuedActions().filter(({ status }) => status === 'failed').length;
  if (!useIsFocused()) return null;

  return (
    <>
      {isOffline && (
        <Row role="alert" gap="sm" style={[styles.offline, { paddingHorizontal: gutter }]}>
          <Icon name="cloud-offline-outline" size={18} color={colors.textInverse} />
          <Text variant="detailStrong" color={colors.textInverse}>
            {t('common.offlineBanner')}
          </Text>
        </Row>
      )}
      {failedCount > 0 && route.name !== 'Settings' && (
        <Touchable
          onPress={() => openTab('Settings')}
          style={[styles.failed, { paddingHorizontal: gutter }]}
        >
          <Icon name="alert-circle" size={18} color={tones.alarm.foreground} />
          <Text variant="detailStrong" color={tones.alarm.foreground} style={styles.failedText}>
            {t('queue.failedCount', { count: failedCount })}
          </Text>
          <Text variant="detailStrong" color={colors.link}>
            {t('queue.review')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offline: { paddingVertical: spacing.sm, backgroundColor: colors.surfaceInverse },
  failed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: tones.alarm.background,
  },
  failedText: { flex: 1 },
});

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePushBanner } from '../../hooks/notifications/usePushBanner';
import { usePushDelivery } from '../../hooks/notifications/usePushDelivery';
import { colors, radius, shadows, sizes, spacing, tones } from '../../theme';
import type { PushMessage } from '../../types/deviceServices';
import { Button, Column, IconTile, Row, Text, TONE_ICONS, Touchable } from '../ui';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 220;

/** Receives the account's pushes, and shows the latest one above the current screen. */
export function PushBanner(): ReactNode {
  usePushDelivery();
  const { message, openMessage, dismissMessage } = usePushBanner();
  if (!message) return null;
  return (
    <BannerCard
      key={message.id}
      message={message}
      onOpen={() => openMessage(message)}
      onDismiss={dismissMessage}
    />
  );
}

interface CardProps {
  message: PushMessage;
  onOpen: () => void;
  onDismiss: () => void;
}

function BannerCard({
  message: { title, body, severity },
  onOpen,
  onDismiss,
}: CardProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(-SLIDE_DISTANCE));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Animated.View
      style={[styles.frame, { top: insets.top + spacing.sm, transform: [{ translateY }] }]}
    >
      <Row gap="none" style={[styles.card, { borderColor: tones[severity].border }]}>
        <Touchable onPress={onOpen} style={styles.content}>
          <IconTile icon={TONE_ICONS[severity]} tone={severity} size="medium" />
          <Column gap="none" grow>
            <Text variant="subheading" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="detail" numberOfLines={3}>
              {body}
            </Text>
          </Column>
        </Touchable>
        <Button
          variant="link"
          icon="close"
          isIconOnly
          label={t('notifications.dismiss')}
          onPress={onDismiss}
        />
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
    paddingHorizontal: spacing.sm,
  },
  card: {
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
});

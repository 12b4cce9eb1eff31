import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DESTINATION_ICONS, type Destination } from './destinations';
import { Icon, Text, Touchable } from '../components/ui';
import { useAlarmCounts } from '../hooks/alarms/useAlarms';
import { useLayout } from '../hooks/common/useLayout';
import { useOpenTab } from '../hooks/navigation/useOpenTab';
import { colors, radius, spacing, tones } from '../theme';

const MAX_BADGE_COUNT = 99;

interface Props {
  destination: Destination;
  isActive: boolean;
  color: string;
  style: StyleProp<ViewStyle>;
}

export function DestinationButton({ destination, isActive, color, style }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const openTab = useOpenTab();
  const alarmCounts = useAlarmCounts(undefined);
  const badgeCount = destination === 'Alarms' ? (alarmCounts?.unacknowledged ?? 0) : 0;
  const label = t(`common.destinations.${destination}`);
  const [inactiveIcon, activeIcon] = DESTINATION_ICONS[destination];

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={
        badgeCount > 0 ? t('alarms.badgeLabel', { destination: label, count: badgeCount }) : label
      }
      onPress={() => openTab(destination)}
      style={[styles.button, style]}
    >
      <View>
        <Icon name={isActive ? activeIcon : inactiveIcon} size={24} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badgeAnchor}>
            <Text
              variant="caption"
              color={colors.textInverse}
              align="center"
              allowFontScaling={false}
              style={styles.badge}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        // Five labels share the width of a phone.
        allowFontScaling={false}
      >
        {destination === 'WorkOrders' && !isTablet ? t('common.workOrdersTab') : label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  badgeAnchor: { position: 'absolute', top: -6, left: 15, width: 40, alignItems: 'flex-start' },
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: tones.alarm.foreground,
  },
});

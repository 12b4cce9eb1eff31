import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colors, radius, sizes, tones } from '../../theme';
import { getPinRadius, type MapPin } from '../../utils/mapPins';
import { joinDetails } from '../../utils/text';
import { Icon, Text, TONE_ICONS, Touchable } from '../ui';

const SIDE = sizes.touchTarget;
const CENTER = { cx: SIDE / 2, cy: SIDE / 2 };
const HALO_WIDTH = 6;
const MAX_SHOWN_COUNT = 99;

export function MapPinButton({ pin, onPress }: { pin: MapPin; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { cities, projects, severity, openAlarmCount } = pin;
  const { foreground, indicator } = tones[severity ?? 'normal'];
  const pinRadius = getPinRadius(pin);
  const label = joinDetails(
    ...cities,
    t('portfolio.projectCount', { count: projects.length }),
    severity
      ? t('portfolio.openAlarmCount', { count: openAlarmCount })
      : t('portfolio.noOpenAlarms'),
    severity && t(`equipment.status.${severity}`),
  );

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { left: pin.x - SIDE / 2, top: pin.y - SIDE / 2 }]}
    >
      <Svg width={SIDE} height={SIDE} aria-hidden style={StyleSheet.absoluteFill}>
        <Circle {...CENTER} r={pinRadius + HALO_WIDTH} fill={indicator} fillOpacity={0.22} />
        <Circle
          {...CENTER}
          r={pinRadius - 1}
          fill={severity ? foreground : indicator}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
      {severity && (
        <>
          <Text variant="detailStrong" color={colors.textInverse} allowFontScaling={false}>
            {openAlarmCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : openAlarmCount}
          </Text>
          <View style={styles.severityIcon}>
            <Icon name={TONE_ICONS[severity]} size={12} color={foreground} />
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  severityIcon: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLiveReading } from '../../hooks/equipment/useLiveReading';
import { useReadingAge } from '../../hooks/equipment/useReadingAge';
import { colors, radius, spacing, tones } from '../../theme';
import type { PointRead } from '../../types/api';
import { NO_VALUE } from '../../utils/numbers';
import {
  formatPointValue,
  getDisplayRange,
  getValueZone,
  splitIntoZones,
  type Limits,
} from '../../utils/thresholds';
import { Figure, SegmentBar, Text, Touchable } from '../ui';

const MARKER_SIZE = 12;

interface Props {
  point: PointRead;
  isSelected: boolean;
  onPress: () => void;
}

export function PointCard({ point, isSelected, onPress }: Props): ReactNode {
  const reading = useLiveReading(point);
  const { isStale, ageText } = useReadingAge(reading);
  const zone = reading ? getValueZone(reading.value, point) : 'normal';
  const freshColor = zone === 'normal' ? undefined : tones[zone].foreground;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Text variant="detailStrong" numberOfLines={2} style={styles.name}>
        {point.name}
      </Text>
      <Figure
        value={reading ? formatPointValue(reading.value, point.kind) : NO_VALUE}
        unit={point.unit}
        color={isStale ? colors.textOnTint : freshColor}
      />
      {reading && point.kind !== 'binary' && <BandGauge value={reading.value} limits={point} />}
      <Text
        variant={isStale ? 'detailStrong' : 'detail'}
        color={isStale ? tones.warning.foreground : undefined}
        isTabular
      >
        {ageText}
      </Text>
    </Touchable>
  );
}

function BandGauge({ value, limits }: { value: number; limits: Limits }): ReactNode {
  const range = getDisplayRange([value], limits);
  const zones = splitIntoZones(range, limits);
  if (zones.length < 2) return null;

  const getPercentage = (distance: number): number => (distance / (range.max - range.min)) * 100;
  return (
    <View style={styles.gauge}>
      <SegmentBar
        height={6}
        segments={zones.map(({ min, max, zone }) => ({
          weight: getPercentage(max - min),
          color: tones[zone].border,
        }))}
      />
      <View style={[styles.marker, { left: `${getPercentage(value - range.min)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 150,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  name: { flexGrow: 1 },
  gauge: { height: MARKER_SIZE, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
});

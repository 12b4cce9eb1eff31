import type { ReactNode } from 'react';

import { useLiveReading } from '../../hooks/equipment/useLiveReading';
import { useReadingAge } from '../../hooks/equipment/useReadingAge';
import { colors, tones } from '../../theme';
import type { AlarmRead, PointRead } from '../../types/api';
import { describeBand, formatPointValue, getValueZone } from '../../utils/thresholds';
import { Column, Figure, Text } from '../ui';

/** The live value of an open alarm, or the last breaching value of a resolved one. */
export function AlarmValue({ alarm, point }: { alarm: AlarmRead; point: PointRead }): ReactNode {
  const liveReading = useLiveReading(point);
  const reading = alarm.resolvedAt === null ? liveReading : undefined;
  const { isStale, ageText } = useReadingAge(reading);
  const value = reading?.value ?? alarm.value;
  if (value === null) return null;

  return (
    <Column gap="none">
      <Figure
        value={formatPointValue(value, point.kind)}
        unit={point.unit}
        color={isStale ? colors.textOnTint : tones[getValueZone(value, point)].foreground}
      />
      {isStale && (
        <Text variant="detailStrong" color={tones.warning.foreground}>
          {ageText}
        </Text>
      )}
      <Text variant="detail">
        {alarm.severity === 'warning'
          ? describeBand('warning', point.warnLow, point.warnHigh, point)
          : describeBand('alarm', point.alarmLow, point.alarmHigh, point)}
      </Text>
    </Column>
  );
}

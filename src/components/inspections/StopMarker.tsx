import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, tones } from '../../theme';
import { Icon, Text } from '../ui';

const SIDE = 32;
const APPEARANCES = {
  incomplete: { tone: tones.offline, icon: null },
  complete: { tone: tones.normal, icon: 'checkmark' },
  flagged: { tone: tones.warning, icon: 'flag' },
} as const;

export type StopStatus = keyof typeof APPEARANCES;

/** The number of a stop, or its outcome once it is complete. */
export function StopMarker({
  index,
  status = 'incomplete',
}: {
  index: number;
  status?: StopStatus;
}): ReactNode {
  const { tone, icon } = APPEARANCES[status];
  return (
    <View style={[styles.marker, { backgroundColor: tone.background, borderColor: tone.border }]}>
      {icon ? (
        <Icon name={icon} size={16} color={tone.foreground} />
      ) : (
        <Text variant="detailStrong" color={tone.foreground} isTabular>
          {index + 1}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: SIDE,
    minHeight: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
});

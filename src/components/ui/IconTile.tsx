import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { tones, type Tone } from '../../theme';

const SIDES = { small: 36, medium: 46, large: 64 };

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIDES;
}

export function IconTile({ icon, tone = 'info', size = 'small' }: Props): ReactNode {
  const side = SIDES[size];
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: side * 0.28, backgroundColor: background },
      ]}
    >
      <Icon name={icon} size={Math.round(side * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

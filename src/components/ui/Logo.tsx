import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme';

const CABINET_PATH =
  'M11 16V8a3 3 0 0 1 3-3h20a3 3 0 0 1 3 3v8M11 36v4a3 3 0 0 0 3 3h20a3 3 0 0 0 3-3v-4';
const PULSE_PATH = 'M3 27h12l5-11 7 20 4-9h14';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d={CABINET_PATH + PULSE_PATH}
        fill="none"
        stroke={colors.textInverse}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, tones, type Tone } from '../../theme';

// Each marker is a square whose centre is the position that it marks.
export const PIN_SIDE = 96;
export const DOT_SIDE = 28;

const PIN_PATH = 'M0 0C-5-9-15-18-15-29a15 15 0 0 1 30 0C15-18 5-9 0 0Z';
const OUTLINE = { stroke: colors.surface, strokeWidth: 2, strokeLinejoin: 'round' } as const;

function MarkerCanvas({ side, children }: { side: number; children: ReactNode }): ReactNode {
  return (
    <Svg width={side} height={side} viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}>
      {children}
    </Svg>
  );
}

export function PlanPin({ tone }: { tone: Tone }): ReactNode {
  return (
    <MarkerCanvas side={PIN_SIDE}>
      <Circle r={22} fill={tones[tone].indicator} fillOpacity={0.22} />
      <Path d={PIN_PATH} fill={tones[tone].foreground} {...OUTLINE} />
      <Circle cy={-29} r={5.5} fill={colors.surface} />
    </MarkerCanvas>
  );
}

export function PlanDot({ tone }: { tone: Tone }): ReactNode {
  return (
    <MarkerCanvas side={DOT_SIDE}>
      <Circle r={11} fill={tones[tone].indicator} fillOpacity={0.22} />
      <Circle r={7} fill={tones[tone].foreground} {...OUTLINE} />
    </MarkerCanvas>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { sumBy } from '../../utils/numbers';

interface Props {
  segments: readonly { weight: number; color: string }[];
  height?: number;
}

/** A decorative bar divided in proportion to the weights. A segment of weight 0 is left out. */
export function SegmentBar({ segments, height = spacing.sm }: Props): ReactNode {
  // Flex factors that sum to less than 1 would leave part of the bar empty.
  const scale = 100 / sumBy(segments, ({ weight }) => Math.max(weight, 0));

  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {segments.map(
        ({ weight, color }, index) =>
          weight > 0 && (
            <View
              key={index}
              style={[styles.segment, { flexGrow: weight * scale, backgroundColor: color }]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.round },
  segment: { minWidth: spacing.xs },
});

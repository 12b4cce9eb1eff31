import { Fragment, type ReactNode } from 'react';
import type { LineChartTooltipRenderProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text } from 'react-native-svg';

import { colors, fontFamilies, spacing } from '../../theme';
import { formatMeasurement, NO_VALUE } from '../../utils/numbers';
import type { TrendRow } from '../../utils/trend';

const WIDTH = 152;
const LINE_HEIGHT = 18;

interface Props extends Pick<LineChartTooltipRenderProps<TrendRow>, 'series' | 'xLabel'> {
  chartWidth: number;
}

/** Stands beside the selected bucket. LineChart's own tooltip covers it in a chart this low. */
export function TrendTooltip({ series, xLabel, chartWidth }: Props): ReactNode {
  const bucketX = series[0]?.point.x ?? 0;
  const fitsOnRight = bucketX + spacing.md + WIDTH <= chartWidth;
  const left = fitsOnRight ? bucketX + spacing.md : Math.max(0, bucketX - spacing.md - WIDTH);
  const getBaseline = (lineIndex: number): number => spacing.xl + (lineIndex + 1) * LINE_HEIGHT;

  return (
    <G fill={colors.textInverse} fontFamily={fontFamilies[400]} fontSize={12}>
      <Rect
        x={left}
        y={spacing.xl}
        width={WIDTH}
        height={(series.length + 1.5) * LINE_HEIGHT}
        rx={spacing.sm}
        fill={colors.text}
      />
      <Text x={left + spacing.md} y={getBaseline(0)}>
        {xLabel}
      </Text>
      {series.map(({ key, label, value }, index) => (
        <Fragment key={key}>
          <Text x={left + spacing.md} y={getBaseline(index + 1)} fill={colors.borderStrong}>
            {label}
          </Text>
          <Text x={left + WIDTH - spacing.md} y={getBaseline(index + 1)} textAnchor="end">
            {value == null ? NO_VALUE : formatMeasurement(value)}
          </Text>
        </Fragment>
      ))}
    </G>
  );
}

import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { colors, tones } from './colors';
import { fontFamilies } from './typography';

export const chartTheme: CartesianChartTheme = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textSecondary,
  series: [colors.primary, colors.borderStrong],
  typography: { fontFamily: fontFamilies[400], axisLabelSize: 12 },
  tooltip: {
    background: colors.text,
    border: colors.text,
    text: colors.textInverse,
    mutedText: colors.borderStrong,
    fontSize: 12,
    labelFontSize: 12,
  },
};

/** For a chart that is drawn over other views. */
export const transparentChartTheme: CartesianChartTheme = {
  ...chartTheme,
  background: 'transparent',
  plotBackground: 'transparent',
};

export const energyColors = {
  normal: colors.primary,
  flagged: tones.warning.indicator,
  corrected: colors.primaryDark,
  previous: colors.borderStrong,
  missing: tones.offline.background,
} as const;

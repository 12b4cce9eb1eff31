// Both plots centre their values in equal columns that fill the area inside `PLOT_INSETS`.
import type { ReactNode } from 'react';
import {
  BarChart,
  LineChart,
  type BarChartRenderBarProps,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import { Circle, Rect } from 'react-native-svg';

import { colors } from '../../theme';
import { energyColors, transparentChartTheme } from '../../theme/charts';
import type { ChartColumn } from '../../utils/energyBuckets';
import { formatAxisValue } from '../../utils/energyFormats';

// The charts estimate the width of a label from its length, so labels are padded to one length.
const AXIS_LABEL_LENGTH = 4;
/** The space that BarChart leaves around its plot, with labels of `AXIS_LABEL_LENGTH`. */
export const PLOT_INSETS = { top: 18, right: 14, bottom: 34, left: 45 };
const LINE_CHART_INSETS = { right: 18, bottom: 12 };

// A smaller maximum would give ticks with three decimal places.
const MIN_AXIS_MAXIMUM = 0.05;
const HEADROOM_RATIO = 1.05;
// A consumption of 0 stays visible, unlike a bucket without data.
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 4;

interface PlotProps {
  columns: readonly ChartColumn[];
  width: number;
  height: number;
}

type PlotRow = {
  position: number;
  current: number | null;
  previous: number | null;
  unfinished?: number | null;
  color?: string;
};

function buildRows(columns: readonly ChartColumn[]): PlotRow[] {
  return columns.map((column, index) => ({
    position: index + 0.5,
    current: column.consumption,
    previous: column.previous?.consumption ?? null,
    // One flagged day does not put a whole month in doubt.
    color: energyColors[column.period.unit === 'day' ? column.status : 'normal'],
  }));
}

function getValueDomain(rows: readonly PlotRow[]): { min: number; max: number; nice: boolean } {
  const maximum = Math.max(
    ...rows.flatMap(({ current, previous }) => [current ?? 0, previous ?? 0]),
  );
  const max = maximum > 0 ? Math.max(maximum * HEADROOM_RATIO, MIN_AXIS_MAXIMUM) : 1;
  return { min: 0, max, nice: true };
}

const SHARED_PROPS = {
  xKey: 'position',
  theme: transparentChartTheme,
  legend: false,
  labelStrategy: 'hide',
  showHorizontalGridLines: true,
  formatYLabel: (value: number): string =>
    formatAxisValue(value).padStart(AXIS_LABEL_LENGTH, '\u00a0'),
} as const;

function renderBar({ bar }: BarChartRenderBarProps<PlotRow>): ReactNode {
  const height = Math.max(bar.height, MIN_BAR_HEIGHT);
  return (
    <Rect
      x={bar.x}
      y={bar.baselineY - height}
      width={bar.width}
      height={height}
      rx={Math.min(MAX_BAR_RADIUS, bar.width / 2, height / 2)}
      fill={bar.seriesKey === 'current' ? bar.raw?.color : energyColors.previous}
    />
  );
}

export function BarPlot({ columns, width, height }: PlotProps): ReactNode {
  const rows = buildRows(columns);
  const hasPrevious = rows.some(({ previous }) => previous !== null);
  return (
    <BarChart
      {...SHARED_PROPS}
      data={rows}
      yKeys={hasPrevious ? ['previous', 'current'] : ['current']}
      width={width}
      height={height}
      yDomain={getValueDomain(rows)}
      yTickCount={4}
      showXAxisLabels={false}
      barWidthRatio={hasPrevious ? 0.86 : 0.7}
      barGapRatio={0.05}
      renderBar={renderBar}
    />
  );
}

export function LinePlot({ columns, width, height }: PlotProps): ReactNode {
  const columnRows = buildRows(columns);
  // The empty rows stretch the axis by half a column at each end.
  const rows: PlotRow[] = [
    { position: 0, current: null, previous: null },
    // An unfinished bucket is a separate dot, because a line to its partial value reads as a fall.
    ...columnRows.map((row, index) =>
      columns[index]?.hasEnded ? row : { ...row, current: null, unfinished: row.current },
    ),
    { position: columns.length, current: null, previous: null },
  ];

  function renderDot({
    seriesKey,
    dataIndex,
    value,
    color,
    x,
    y,
  }: LineChartDotRenderProps<PlotRow>): ReactNode {
    const key = seriesKey as keyof PlotRow;
    const fill = key === 'previous' ? color : rows[dataIndex]?.color;
    // A value between two gaps has no line to be part of.
    const isIsolated = rows[dataIndex - 1]?.[key] == null && rows[dataIndex + 1]?.[key] == null;
    if (value == null || (fill === color && !isIsolated)) return null;
    return <Circle cx={x} cy={y} r={5} fill={fill} stroke={colors.surface} strokeWidth={2} />;
  }

  return (
    <LineChart
      {...SHARED_PROPS}
      data={rows}
      series={[
        { yKey: 'previous', color: energyColors.previous, strokeWidth: 2 },
        { yKey: 'current', color: energyColors.normal, strokeWidth: 2.5, area: true },
        { yKey: 'unfinished', color: energyColors.normal },
      ]}
      width={width + LINE_CHART_INSETS.right - PLOT_INSETS.right}
      height={height + LINE_CHART_INSETS.bottom - PLOT_INSETS.bottom}
      yDomain={getValueDomain(columnRows)}
      decimation={false}
      renderDot={renderDot}
    />
  );
}

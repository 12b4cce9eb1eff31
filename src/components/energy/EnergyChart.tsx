import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ChartTooltip, TOOLTIP_WIDTH } from './ChartTooltip';
import { BarPlot, LinePlot, PLOT_INSETS } from './EnergyPlots';
import { useMeasuredSize } from '../../hooks/common/useMeasuredSize';
import { spacing, tones } from '../../theme';
import { energyColors } from '../../theme/charts';
import { formatFlagSource, type ChartColumn } from '../../utils/energyBuckets';
import { formatQuantityWithUnit } from '../../utils/energyFormats';
import type { Period } from '../../utils/energyPeriods';
import { clampNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { Icon, Text } from '../ui';

export const CHART_STYLES = ['bar', 'line'] as const;
export type ChartStyle = (typeof CHART_STYLES)[number];

const PLOTS = { bar: BarPlot, line: LinePlot };
const LABEL_BOX_WIDTH = 64;
const LABEL_CHARACTER_WIDTH = 10;
const LABEL_INTERVALS = [1, 2, 3, 4];
const MAX_LABEL_INTERVAL = 6;

interface Props {
  columns: readonly ChartColumn[];
  chartStyle: ChartStyle;
  unit: string;
  height: number;
  onOpenPeriod: (period: Period) => void;
}

/** The plot is drawn over pressable columns, so that a bucket without a bar has a tooltip too. */
export function EnergyChart({ columns, chartStyle, unit, height, onOpenPeriod }: Props): ReactNode {
  const [{ width }, handleLayout] = useMeasuredSize();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedColumn = columns[selectedIndex];
  const columnWidth = (width - PLOT_INSETS.left - PLOT_INSETS.right) / columns.length;
  const labelInterval = getLabelInterval(columns, columnWidth);
  const Plot = PLOTS[chartStyle];

  return (
    <View testID="energy-chart" onLayout={handleLayout} style={[styles.chart, { height }]}>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={joinDetails(
              column.title,
              formatQuantityWithUnit(column.consumption, unit),
              ...column.flagSources.map(formatFlagSource),
            )}
            onPress={() => setSelectedIndex(index === selectedIndex ? -1 : index)}
            style={[
              styles.column,
              column.isMissing && styles.missing,
              index === selectedIndex && styles.selected,
            ]}
          >
            <View style={[styles.label, styles.marker]}>
              <StatusMarker status={column.status} />
            </View>
            {index % labelInterval === 0 && (
              <View style={[styles.label, styles.axisLabel]}>
                <Text variant="detail">{column.axisLabel}</Text>
              </View>
            )}
          </Pressable>
        ))}
      </View>
      <View aria-hidden style={styles.plot}>
        {width > 0 && <Plot columns={columns} width={width} height={height} />}
      </View>
      {selectedColumn && (
        <ChartTooltip
          column={selectedColumn}
          unit={unit}
          style={{ left: getTooltipLeft(selectedIndex, columnWidth, width) }}
          onOpen={selectedColumn.canOpen ? () => onOpenPeriod(selectedColumn.period) : undefined}
          onClose={() => setSelectedIndex(-1)}
        />
      )}
    </View>
  );
}

export function StatusMarker({ status }: Pick<ChartColumn, 'status'>): ReactNode {
  if (status === 'normal') return null;
  return (
    <Icon
      name={status === 'flagged' ? 'warning' : 'pencil'}
      size={14}
      color={energyColors[status]}
    />
  );
}

function getLabelInterval(columns: readonly ChartColumn[], columnWidth: number): number {
  const maxLength = Math.max(...columns.map(({ axisLabel }) => axisLabel.length));
  const labelWidth = maxLength * LABEL_CHARACTER_WIDTH + spacing.sm;
  return (
    LABEL_INTERVALS.find((interval) => interval * columnWidth >= labelWidth) ?? MAX_LABEL_INTERVAL
  );
}

/** Places the tooltip beside its column, on the side that has more room. */
function getTooltipLeft(index: number, columnWidth: number, chartWidth: number): number {
  const columnLeft = PLOT_INSETS.left + index * columnWidth;
  const left =
    columnLeft > chartWidth / 2
      ? columnLeft - TOOLTIP_WIDTH - spacing.xs
      : columnLeft + columnWidth + spacing.xs;
  return clampNumber(left, 0, chartWidth - TOOLTIP_WIDTH);
}

const styles = StyleSheet.create({
  // The plot's own padding lies in that of the card.
  chart: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  plot: { position: 'absolute', pointerEvents: 'none' },
  columns: { position: 'absolute', flexDirection: 'row', ...PLOT_INSETS },
  column: { flex: 1 },
  missing: { backgroundColor: energyColors.missing },
  selected: { backgroundColor: tones.info.background },
  label: {
    position: 'absolute',
    left: '50%',
    width: LABEL_BOX_WIDTH,
    marginLeft: -LABEL_BOX_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  marker: { top: -PLOT_INSETS.top },
  axisLabel: { top: '100%', marginTop: spacing.sm },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { TrendPlaceholder } from './TrendPlaceholder';
import { TrendShading, TrendShadingLegend } from './TrendShading';
import { TrendTooltip } from './TrendTooltip';
import { useMeasuredSize } from '../../hooks/common/useMeasuredSize';
import { useLiveReading } from '../../hooks/equipment/useLiveReading';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { colors, tones } from '../../theme';
import { chartTheme } from '../../theme/charts';
import type { PointRead, Trend } from '../../types/api';
import { formatMeasurement } from '../../utils/numbers';
import {
  formatAxisValue,
  getDisplayRange,
  getValueZone,
  splitIntoZones,
} from '../../utils/thresholds';
import { DAY_MS, formatDate, formatDateTime, SECOND_MS } from '../../utils/time';
import {
  buildTrendRows,
  getTimeSpan,
  listShadedRanges,
  listTimeTicks,
  type TimePeriod,
  type TrendRow,
} from '../../utils/trend';
import { Text } from '../ui';

const BAND_OPACITY = 0.12;
const BAND_BACKING_OPACITY = 0.8;
const DIGIT_WIDTH = 7.5;
// The space that LineChart leaves around its plot, beside the labels of the value axis.
const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 18 };
const TICK_LABEL_WIDTH = 80;
// Transparent, because the shading lies behind the chart.
const THEME = { ...chartTheme, background: 'transparent', plotBackground: 'transparent' };

interface Props {
  point: PointRead;
  trend: Trend;
  height: number;
  warningPeriods: readonly TimePeriod[];
}

export function TrendPlot({ point, trend, height, warningPeriods }: Props): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(point.projectId);
  const [{ width }, handleLayout] = useMeasuredSize();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const rows = buildTrendRows(trend, useLiveReading(point));
  const values = rows
    .flatMap(({ minimum, maximum }) => [minimum, maximum])
    .filter((value) => value !== null);

  if (values.length === 0) {
    return <TrendPlaceholder message={t('equipment.trend.empty')} height={height} />;
  }

  const isBinary = point.kind === 'binary';
  const valueRange = getDisplayRange(isBinary ? [0, 1, ...values] : values, point);
  const zones = isBinary ? [] : splitIntoZones(valueRange, point);
  const axisWidth =
    DIGIT_WIDTH *
    Math.max(
      3,
      ...[valueRange.min, valueRange.max].map(
        (value) => formatMeasurement(Number(value.toPrecision(3))).length,
      ),
    );
  const plotInsets = { ...PLOT_INSETS, left: axisWidth + PLOT_INSETS.left };
  const plotWidth = Math.max(width - plotInsets.left - plotInsets.right, 1);
  const timeSpan = getTimeSpan(rows);
  const shadedRanges = listShadedRanges(warningPeriods, timeSpan);
  const formatBucketTime = trend.bucketSec * SECOND_MS < DAY_MS ? formatDateTime : formatDate;
  const latestIndex = rows.findLastIndex(({ average }) => average !== null);
  // The lowest and highest reading of each bucket are drawn too, so that no spike is averaged away.
  const extremeStyle = { color: colors.primaryLight, strokeWidth: 1.5 };

  function renderDot({
    seriesKey,
    dataIndex,
    value,
    x,
    y,
  }: LineChartDotRenderProps<TrendRow>): ReactNode {
    if (seriesKey !== 'average' || value == null) return null;
    if (dataIndex === latestIndex) {
      const zone = getValueZone(value, point);
      return (
        <Circle
          cx={x}
          cy={y}
          r={5}
          fill={zone === 'normal' ? colors.primary : tones[zone].indicator}
          stroke={colors.surface}
          strokeWidth={2}
        />
      );
    }
    // A reading between two gaps has no line to be part of.
    const isIsolated = rows[dataIndex - 1]?.average == null && rows[dataIndex + 1]?.average == null;
    return isIsolated ? <Circle cx={x} cy={y} r={2.5} fill={colors.primary} /> : null;
  }

  return (
    <View
      role="img"
      aria-label={t('equipment.trend.label', { name: point.name })}
      onLayout={handleLayout}
    >
      <View style={{ height }}>
        <TrendShading ranges={shadedRanges} insets={plotInsets} />
        {width > 0 && (
          <LineChart
            data={rows}
            xKey="time"
            series={[
              { yKey: 'maximum', label: t('equipment.trend.maximum'), ...extremeStyle },
              { yKey: 'minimum', label: t('equipment.trend.minimum'), ...extremeStyle },
              {
                yKey: 'average',
                label: t('equipment.trend.average'),
                color: colors.primary,
                strokeWidth: 2,
              },
            ]}
            width={width}
            height={height}
            theme={THEME}
            curve={isBinary ? 'step' : 'linear'}
            decimation={false}
            yDomain={[valueRange.min, valueRange.max]}
            yAxisLabelWidth={axisWidth}
            referenceBands={zones
              .filter(({ zone }) => zone !== 'normal')
              .flatMap(({ min: y1, max: y2, zone }) => [
                // The backing keeps the shading from changing the colour of the band.
                { y1, y2, color: colors.surface, opacity: BAND_BACKING_OPACITY },
                { y1, y2, color: tones[zone].indicator, opacity: BAND_OPACITY },
              ])}
            renderDot={renderDot}
            showHorizontalGridLines
            legend={false}
            labelStrategy="hide"
            interaction={{ mode: 'tap', onSelect: ({ index }) => setSelectedIndex(index) }}
            tooltip
            renderTooltip={({ series, xLabel }) => (
              <TrendTooltip series={series} xLabel={xLabel} chartWidth={width} />
            )}
            activeDot={{ fill: colors.surface }}
            // LineChart formats every row on each render, and converting to a zone is slow.
            formatXLabel={(time, index) =>
              index === selectedIndex ? formatBucketTime(time, timeZone) : ''
            }
            formatYLabel={(value) => formatAxisValue(value, point.kind)}
          />
        )}
      </View>
      <View style={[styles.timeAxis, { marginLeft: plotInsets.left }]}>
        {listTimeTicks(timeSpan, timeZone, plotWidth).map(({ position, label }) => (
          <Text
            key={position}
            variant="detail"
            align="center"
            style={[styles.tick, { left: `${position * 100}%` }]}
          >
            {label}
          </Text>
        ))}
        <Text variant="detail" align="right">
          {t('common.time.now')}
        </Text>
      </View>
      {shadedRanges.length > 0 && <TrendShadingLegend />}
    </View>
  );
}

const styles = StyleSheet.create({
  timeAxis: { marginRight: PLOT_INSETS.right },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
});

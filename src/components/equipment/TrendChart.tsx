import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { useMeasuredSize } from '../../hooks/common/useMeasuredSize';
import { useLiveReading } from '../../hooks/equipment/useLiveReading';
import { useTrend } from '../../hooks/equipment/useTrend';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { colors, radius, tones } from '../../theme';
import { chartTheme } from '../../theme/charts';
import type { PointRead, Trend, TrendRange } from '../../types/api';
import { formatMeasurement } from '../../utils/numbers';
import { getDisplayRange, getValueZone, splitIntoZones } from '../../utils/thresholds';
import { formatDateTime } from '../../utils/time';
import { buildTrendRows, listTimeTicks } from '../../utils/trend';
import { QueryView, Skeleton, Text } from '../ui';

const BAND_OPACITY = 0.12;
const DIGIT_WIDTH = 7.5;
// The space that LineChart leaves around its plot, beside the labels of the value axis.
const PLOT_INSETS = { left: 18, right: 14 };
const TICK_LABEL_WIDTH = 80;

interface Props {
  /** Its limits are drawn as bands. */
  point: PointRead;
  range?: TrendRange;
  height?: number;
}

export function TrendChart({ point, range = '24h', height = 190 }: Props): ReactNode {
  const query = useTrend(point.id, range);
  return (
    <QueryView query={query} skeleton={<Skeleton height={height} />}>
      {(trend) => <TrendPlot point={point} trend={trend} height={height} />}
    </QueryView>
  );
}

function TrendPlot({
  point,
  trend,
  height,
}: {
  point: PointRead;
  trend: Trend;
  height: number;
}): ReactNode {
  const { t } = useTranslation();
  const timeZone = useTimeZone(point.projectId);
  const [{ width }, handleLayout] = useMeasuredSize();
  const rows = buildTrendRows(trend, useLiveReading(point));
  const values = rows
    .flatMap(({ minimum, maximum }) => [minimum, maximum])
    .filter((value) => value !== null);

  if (values.length === 0) {
    return (
      <View onLayout={handleLayout} style={[styles.empty, { height }]}>
        <Text color={colors.textSecondary}>{t('equipment.trend.empty')}</Text>
      </View>
    );
  }

  const valueRange = getDisplayRange(values, point);
  const axisWidth =
    DIGIT_WIDTH *
    Math.max(
      3,
      ...[valueRange.min, valueRange.max].map(
        (value) => formatMeasurement(Number(value.toPrecision(3))).length,
      ),
    );
  const latestIndex = rows.findLastIndex(({ average }) => average !== null);
  // The lowest and highest reading of each bucket are drawn too, so that no spike is averaged away.
  const extremeStyle = { color: colors.primaryLight, strokeWidth: 1.5 };

  function renderDot({
    seriesKey,
    dataIndex,
    value,
    x,
    y,
  }: {
    seriesKey: string;
    dataIndex: number;
    value?: number | null;
    x: number;
    y: number;
  }): ReactNode {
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
            theme={chartTheme}
            curve={point.kind === 'binary' ? 'step' : 'linear'}
            decimation={false}
            yDomain={[valueRange.min, valueRange.max]}
            yAxisLabelWidth={axisWidth}
            referenceBands={splitIntoZones(valueRange, point)
              .filter(({ zone }) => zone !== 'normal')
              .map(({ min, max, zone }) => ({
                y1: min,
                y2: max,
                color: tones[zone].indicator,
                opacity: BAND_OPACITY,
              }))}
            renderDot={renderDot}
            showHorizontalGridLines
            legend={false}
            labelStrategy="hide"
            interaction="tap"
            tooltip={{ width: 170 }}
            formatXLabel={(time) => formatDateTime(time, timeZone)}
            formatYLabel={(value) => formatMeasurement(value)}
          />
        )}
      </View>
      <View style={[styles.timeAxis, { marginLeft: axisWidth + PLOT_INSETS.left }]}>
        {listTimeTicks(trend, timeZone).map(({ position, label }) => (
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
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  timeAxis: { marginRight: PLOT_INSETS.right },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
});

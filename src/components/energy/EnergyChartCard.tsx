import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CHART_STYLES, EnergyChart, StatusMarker, type ChartStyle } from './EnergyChart';
import { NoMetersState } from './NoMetersState';
import { PeriodStepper } from './PeriodStepper';
import { useLayout } from '../../hooks/common/useLayout';
import type { EnergySelection, MeterReference } from '../../hooks/energy/useEnergySelection';
import { colors, textVariants } from '../../theme';
import { energyColors } from '../../theme/charts';
import type { EnergyReport } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { buildChartColumns, type ChartColumn } from '../../utils/energyBuckets';
import { ENERGY_UNITS } from '../../utils/energyFormats';
import {
  formatPeriodName,
  PERIOD_UNITS,
  shiftPeriod,
  type Period,
} from '../../utils/energyPeriods';
import {
  Card,
  ChipPill,
  EmptyState,
  Legend,
  QueryView,
  Row,
  SegmentedControl,
  Select,
  Skeleton,
  Swatch,
} from '../ui';

const CHART_HEIGHTS = { tablet: 260, phone: 210 };

interface Props {
  selection: EnergySelection;
  query: QueryState<EnergyReport>;
}

export function EnergyChartCard({ selection, query }: Props): ReactNode {
  const { t } = useTranslation();
  const { isTablet, isWide } = useLayout();
  const [chartStyle, setChartStyle] = useState<ChartStyle>('bar');
  const { projectId, type, period, clock, selectPeriod } = selection;
  const columns = query.data ? buildChartColumns(query.data, period, clock) : [];
  const hasValues = columns.some(
    (column) => (column.consumption ?? column.previous?.consumption) != null,
  );
  const height = CHART_HEIGHTS[isTablet ? 'tablet' : 'phone'];

  function renderChart({ meters }: EnergyReport): ReactNode {
    if (meters.length === 0) return <NoMetersState projectId={projectId} type={type} />;
    if (!hasValues) {
      return (
        <EmptyState
          icon="bar-chart"
          title={t('energy.chart.emptyTitle')}
          message={t('energy.chart.emptyMessage')}
        />
      );
    }
    return (
      <>
        <EnergyChart
          key={`${period.from} ${period.to}`}
          columns={columns}
          chartStyle={chartStyle}
          unit={ENERGY_UNITS[type]}
          height={height}
          onOpenPeriod={selectPeriod}
        />
        <Row justify="center">
          <ChartLegend columns={columns} period={period} />
        </Row>
      </>
    );
  }

  const hasNoMeters = query.data?.meters.length === 0;
  const viewControls = !hasNoMeters && (
    <Row justify="space-between" rowGap="xs" wrap>
      <MeterFilter selection={selection} meters={query.data?.meters} />
      <SegmentedControl
        label={t('energy.chart.style')}
        options={CHART_STYLES.map((value) => ({ value, label: t(`energy.chart.${value}`) }))}
        value={chartStyle}
        onChange={setChartStyle}
      />
    </Row>
  );
  return (
    <Card style={hasNoMeters && styles.grow}>
      <Row justify="space-between" rowGap="xs" wrap>
        <SegmentedControl
          label={t('energy.period')}
          options={PERIOD_UNITS.map((value) => ({
            value,
            label: t(`energy.periodUnits.${value}`),
          }))}
          value={period.unit}
          onChange={selection.selectUnit}
          grow={!isTablet}
        />
        <Row style={(isWide || !isTablet) && styles.grow}>
          <PeriodStepper
            period={period}
            today={clock.today}
            onChange={selectPeriod}
            grow={!isTablet}
          />
        </Row>
        {isWide && viewControls}
      </Row>
      <View style={[styles.grow, { minHeight: height + textVariants.detail.lineHeight }]}>
        <QueryView query={query} skeleton={<Skeleton height={height} />}>
          {renderChart}
        </QueryView>
      </View>
      {!isWide && viewControls}
    </Card>
  );
}

interface MeterFilterProps {
  selection: EnergySelection;
  meters: readonly MeterReference[] | undefined;
}

function MeterFilter({
  selection: { meter, selectMeter },
  meters = [],
}: MeterFilterProps): ReactNode {
  const { t } = useTranslation();
  // The chosen meter stays an option while a period loads, and in one that it has no part in.
  const choices =
    meter && !meters.some(({ pointId }) => pointId === meter.pointId) ? [meter, ...meters] : meters;
  return (
    <Select
      label={t('energy.meter')}
      options={[
        { value: undefined, label: t('energy.allMeters') },
        ...choices.map(({ pointId, name }) => ({ value: pointId, label: name })),
      ]}
      value={meter?.pointId}
      onChange={(pointId) => selectMeter(choices.find((choice) => choice.pointId === pointId))}
    >
      <ChipPill
        label={meter?.name ?? t('energy.allMeters')}
        isSelected={meter !== undefined}
        trailingIcon="chevron-down"
      />
    </Select>
  );
}

function ChartLegend({ columns, period }: { columns: ChartColumn[]; period: Period }): ReactNode {
  const { t } = useTranslation();
  const items = [
    {
      label: formatPeriodName(period),
      marker: <Swatch color={energyColors.normal} />,
      isVisible: true,
    },
    {
      label: formatPeriodName(shiftPeriod(period, -1)),
      marker: <Swatch color={energyColors.previous} />,
      isVisible: columns.some(({ previous }) => previous?.consumption != null),
    },
    ...(['flagged', 'corrected'] as const).map((status) => ({
      label: t(`energy.chart.${status}`),
      marker: <StatusMarker status={status} />,
      isVisible: columns.some((column) => column.status === status),
    })),
    {
      label: t('energy.noData'),
      marker: <Swatch color={energyColors.missing} borderColor={colors.borderStrong} />,
      isVisible: columns.some(({ isMissing }) => isMissing),
    },
  ];
  return <Legend items={items.filter(({ isVisible }) => isVisible)} />;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});

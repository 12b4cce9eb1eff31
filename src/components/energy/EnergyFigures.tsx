import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/common/useLayout';
import type { EnergySelection } from '../../hooks/energy/useEnergySelection';
import { useOpeningHours } from '../../hooks/energy/useEnergySettings';
import { useProject } from '../../hooks/projects/useProjects';
import { tones } from '../../theme';
import type { EnergyReport } from '../../types/api';
import {
  describePreviousConsumption,
  ENERGY_UNITS,
  formatChange,
  formatQuantity,
  INTENSITY_UNIT,
} from '../../utils/energyFormats';
import { formatPeriodName, shiftPeriod } from '../../utils/energyPeriods';
import { formatTimeRange, formatWeekdays } from '../../utils/energySettings';
import { formatMeasurement, formatNumber } from '../../utils/numbers';
import { StatisticCard, StatisticTiles, type StatisticProps } from '../ui';

interface Props {
  selection: EnergySelection;
  report: EnergyReport | undefined;
}

/** The figures above the chart. A phone has room for two, and shows `EfficiencyCard` below it. */
export function HeadlineFigures(props: Props): ReactNode {
  const { isTablet } = useLayout();
  const consumptionItems = useConsumptionFigures(props);
  const efficiencyItems = useEfficiencyFigures(props) ?? [];
  if (!isTablet) return <StatisticCard items={consumptionItems} />;
  return <StatisticTiles items={consumptionItems?.concat(efficiencyItems)} />;
}

export function EfficiencyCard(props: Props): ReactNode {
  return <StatisticCard items={useEfficiencyFigures(props)} />;
}

function useConsumptionFigures({
  selection: { type, period },
  report,
}: Props): StatisticProps[] | undefined {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  if (!report) return undefined;

  const { changePercent, isSameSpan } = report.comparison;
  const unit = ENERGY_UNITS[type];
  const periodName = formatPeriodName(period);
  const previousName = formatPeriodName(shiftPeriod(period, -1));
  const spanText = isSameSpan ? t('energy.tiles.soFar', { period: periodName }) : periodName;
  const consumption = {
    label: t('energy.tiles.consumption'),
    value: formatQuantity(report.totalConsumption),
    unit,
    detail: report.totalConsumption === null ? t('energy.noData') : spanText,
  };
  const comparison = {
    label: t(isTablet ? 'energy.tiles.comparison' : 'energy.tiles.shortComparison', {
      period: previousName,
    }),
    value: formatChange(changePercent),
    unit: '%',
    color: (changePercent ?? 0) < 0 ? tones.normal.foreground : undefined,
    detail: describePreviousConsumption(report.comparison, period, unit),
  };
  return [consumption, comparison];
}

function useEfficiencyFigures({
  selection: { projectId, type },
  report,
}: Props): StatisticProps[] | undefined {
  const { t } = useTranslation();
  const project = useProject(projectId);
  const hours = useOpeningHours(projectId).data;
  if (!report) return undefined;

  const intensity = {
    label: t('energy.tiles.intensity'),
    value: formatQuantity(report.intensity),
    unit: INTENSITY_UNIT,
    detail:
      project && t('energy.tiles.floorArea', { area: formatMeasurement(project.floorArea, 'm²') }),
  };
  const outsideHours = {
    label: t('energy.tiles.outsideHours'),
    value: formatNumber(report.outsideHoursPercent, 1),
    unit: '%',
    detail: hours && `${formatWeekdays(hours.weekdays)} ${formatTimeRange(hours)}`,
  };
  return type === 'electricity' ? [intensity, outsideHours] : [outsideHours];
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EnergyReport, RatedTotal, RateKind } from '../../types/api';
import { formatCost, formatEmissions } from '../../utils/energyFormats';
import { NO_VALUE } from '../../utils/numbers';
import { StatisticCard } from '../ui';

interface Props {
  report: EnergyReport;
  onPress: () => void;
}

export function CostCard({
  report: { cost, emissions, totalConsumption },
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();

  function describeCoverage(total: RatedTotal | null, kind: RateKind): string | undefined {
    if (totalConsumption === null) return t('energy.noData');
    if (!total) return t(`energy.rates.${kind}.missing`);
    return total.isPartial ? t(`energy.rates.${kind}.partial`) : undefined;
  }

  const items = [
    {
      label: t('energy.cost'),
      value: cost ? formatCost(cost.amount) : NO_VALUE,
      unit: cost?.currency ?? undefined,
      detail: describeCoverage(cost, 'price'),
    },
    {
      label: t('energy.emissions'),
      ...(emissions ? formatEmissions(emissions.amount) : { value: NO_VALUE }),
      detail: describeCoverage(emissions, 'emission_factor'),
    },
  ];
  return <StatisticCard items={items} onPress={onPress} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthlyEnergy } from '../../types/api';
import {
  describePreviousConsumption,
  ENERGY_UNITS,
  formatChange,
  formatQuantityWithUnit,
} from '../../utils/energyFormats';
import { formatPeriodName, shiftPeriod, type Period } from '../../utils/energyPeriods';
import { NO_VALUE } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { ENERGY_ICONS } from '../energy/energyIcons';
import { Badge, IconTile, ListCard, ListRow } from '../ui';

interface Props {
  energy: readonly MonthlyEnergy[];
  month: Period;
}

export function MonthlyEnergyCard({ energy, month }: Props): ReactNode {
  const { t } = useTranslation();
  const previousName = formatPeriodName(shiftPeriod(month, -1));
  return (
    <ListCard
      title={t('reports.energy', { month: previousName })}
      emptyText={t('reports.noMeters')}
    >
      {energy.map(({ type, consumption, comparison }) => (
        <ListRow
          key={type}
          leading={<IconTile icon={ENERGY_ICONS[type]} />}
          title={joinDetails(
            t(`energy.types.${type}`),
            formatQuantityWithUnit(consumption, ENERGY_UNITS[type]),
          )}
          subtitle={describePreviousConsumption(comparison, month, ENERGY_UNITS[type])}
          trailing={<ChangeBadge percent={comparison.changePercent} />}
        />
      ))}
    </ListCard>
  );
}

function ChangeBadge({ percent }: { percent: number | null }): ReactNode {
  if (percent === null) return <Badge tone="offline" label={NO_VALUE} />;
  return <Badge tone={percent < 0 ? 'normal' : 'offline'} label={`${formatChange(percent)}%`} />;
}

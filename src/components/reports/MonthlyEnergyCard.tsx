import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthlyReport } from '../../types/api';
import { ENERGY_UNITS, formatChange, formatQuantityWithUnit } from '../../utils/energyFormats';
import { formatPeriodName, shiftPeriod, type Period } from '../../utils/energyPeriods';
import { NO_VALUE } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { ENERGY_ICONS } from '../energy/energyIcons';
import { Badge, IconTile, ListCard, ListRow } from '../ui';

export function MonthlyEnergyCard({
  report,
  month,
}: {
  report: MonthlyReport;
  month: Period;
}): ReactNode {
  const { t } = useTranslation();
  const previousName = formatPeriodName(shiftPeriod(month, -1));
  return (
    <ListCard
      title={t('reports.energy', { month: previousName })}
      emptyText={t('reports.noMeters')}
    >
      {report.energy.map(({ type, consumption, previousConsumption, changePercent }) => (
        <ListRow
          key={type}
          leading={<IconTile icon={ENERGY_ICONS[type]} />}
          title={joinDetails(
            t(`energy.types.${type}`),
            formatQuantityWithUnit(consumption, ENERGY_UNITS[type]),
          )}
          subtitle={t(report.isUnfinished ? 'energy.tiles.sameSpan' : 'energy.tiles.wholeSpan', {
            consumption: formatQuantityWithUnit(previousConsumption, ENERGY_UNITS[type]),
            period: previousName,
          })}
          trailing={
            <Badge
              tone={(changePercent ?? 0) < 0 ? 'normal' : 'offline'}
              label={changePercent === null ? NO_VALUE : `${formatChange(changePercent)}%`}
            />
          }
        />
      ))}
    </ListCard>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnergyToday } from '../../hooks/energy/useEnergy';
import { useOpenEnergyToday } from '../../hooks/energy/useEnergySelection';
import { describeTodayChange, ENERGY_UNITS, formatQuantity } from '../../utils/energyFormats';
import { PortfolioTotal } from '../portfolio/PortfolioTotal';

export function EnergyTodayTotal(): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useEnergyToday();
  const openEnergy = useOpenEnergyToday(undefined);
  const consumption = data?.total.consumption;
  const placeholder = error ? t('energy.today.unavailable') : undefined;
  return (
    <PortfolioTotal
      label={t('energy.today.electricity')}
      value={formatQuantity(consumption)}
      unit={consumption == null ? undefined : ENERGY_UNITS.electricity}
      detail={data ? describeTodayChange(data.total) : placeholder}
      onPress={openEnergy}
    />
  );
}

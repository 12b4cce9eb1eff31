import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import { useEnergyToday } from '../../hooks/energy/useEnergy';
import { ENERGY_UNITS, formatQuantityWithUnit } from '../../utils/energyFormats';
import { Text } from '../ui';

export function ProjectEnergyToday({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const project = useEnergyToday().data?.projects.find((item) => item.projectId === projectId);
  if (!project) return null;
  if (project.consumption === null)
    return <Text variant="detail">{t('energy.today.noProjectData')}</Text>;
  return (
    <Text variant="detail">
      <Trans
        t={t}
        i18nKey="energy.today.project"
        values={{
          consumption: formatQuantityWithUnit(project.consumption, ENERGY_UNITS.electricity),
        }}
        components={{ figure: <Text variant="detailStrong" /> }}
      />
    </Text>
  );
}

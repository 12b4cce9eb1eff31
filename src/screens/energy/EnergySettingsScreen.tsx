import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OpeningHoursCard } from '../../components/energy/OpeningHoursCard';
import { RatesCard } from '../../components/energy/RatesCard';
import { Screen, ScreenScroll } from '../../components/shell';
import { QueryView, ResponsiveColumns } from '../../components/ui';
import { useRefreshEnergy } from '../../hooks/energy/useEnergy';
import { useOpeningHours, useRates } from '../../hooks/energy/useEnergySettings';
import { useProject } from '../../hooks/projects/useProjects';
import type { RouteProps } from '../../navigation/types';

export function EnergySettingsScreen({ route }: RouteProps<'EnergySettings'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const project = useProject(projectId);
  const hours = useOpeningHours(projectId);
  const rates = useRates(projectId);
  const query = {
    data: hours.data && rates.data && { hours: hours.data, rates: rates.data },
    error: hours.error ?? rates.error,
    refetch: useRefreshEnergy(),
  };

  return (
    <Screen title={t('energy.settings')} subtitle={project?.name}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query}>
          {(settings) => (
            <>
              <OpeningHoursCard projectId={projectId} hours={settings.hours} />
              <ResponsiveColumns
                first={
                  <RatesCard projectId={projectId} kind="price" projectRates={settings.rates} />
                }
                second={
                  <RatesCard
                    projectId={projectId}
                    kind="emission_factor"
                    projectRates={settings.rates}
                  />
                }
              />
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

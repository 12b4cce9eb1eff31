import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EnergyChartCard } from '../../components/energy/EnergyChartCard';
import { EnergyDetails } from '../../components/energy/EnergyDetails';
import { HeadlineFigures } from '../../components/energy/EnergyFigures';
import { ProjectFilter } from '../../components/projects/ProjectFilter';
import { HeaderButton, Screen, ScreenScroll } from '../../components/shell';
import { EmptyState, isUnavailableError, QueryView, SegmentedControl } from '../../components/ui';
import { useLayout } from '../../hooks/common/useLayout';
import { useEnergyReport, useRefreshEnergy } from '../../hooks/energy/useEnergy';
import { useEnergySelection } from '../../hooks/energy/useEnergySelection';
import { useFilteredProject, useProjects } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import { listEnergyTypeOptions } from '../../utils/energyFormats';

export function EnergyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useProfile();
  const projects = useProjects();
  const project = useFilteredProject() ?? projects.data?.[0];
  if (project) return <ProjectEnergy projectId={project.id} />;

  const createAction = {
    icon: 'add',
    label: t('portfolio.newProject'),
    onPress: () => navigation.navigate('ProjectForm', {}),
  } as const;
  return (
    <Screen title={t('common.destinations.Energy')}>
      <ScreenScroll onRefresh={projects.refetch}>
        <QueryView query={projects}>
          {() => (
            <EmptyState
              icon="flash"
              title={t('portfolio.noProjectsTitle')}
              message={t(isAdmin ? 'portfolio.firstProjectMessage' : 'portfolio.noProjectsMessage')}
              action={isAdmin ? createAction : undefined}
            />
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function ProjectEnergy({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const selection = useEnergySelection(projectId);
  const query = useEnergyReport(selection);
  const refreshEnergy = useRefreshEnergy();
  const isLoading = !query.data && !query.error;
  const report =
    query.data?.meters.length && !isUnavailableError(query.error) ? query.data : undefined;
  const openSettings = (): void => navigation.navigate('EnergySettings', { projectId });

  return (
    <Screen
      title={t('common.destinations.Energy')}
      subtitle={selection.meter?.name ?? t('energy.allMeters')}
      actions={
        <HeaderButton
          icon="options-outline"
          isIconOnly
          label={t('energy.settings')}
          onPress={openSettings}
        />
      }
      toolbar={
        <>
          <SegmentedControl
            label={t('energy.type')}
            options={listEnergyTypeOptions()}
            value={selection.type}
            onChange={selection.selectType}
            grow={!isTablet}
          />
          <ProjectFilter requiredProjectId={projectId} />
        </>
      }
    >
      <ScreenScroll onRefresh={refreshEnergy}>
        {(isLoading || report) && <HeadlineFigures selection={selection} report={report} />}
        <EnergyChartCard selection={selection} query={query} />
        {report && (
          <EnergyDetails selection={selection} report={report} onOpenSettings={openSettings} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

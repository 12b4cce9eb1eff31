import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildingsCard } from '../../components/setup/BuildingsCard';
import { DeleteProjectButton } from '../../components/setup/DeleteProjectButton';
import { GatewaysCard } from '../../components/setup/GatewaysCard';
import {
  ProjectDetailsCard,
  ProjectEquipmentCard,
  ProjectLinksCard,
} from '../../components/setup/ProjectCards';
import { UnsentChangesCard } from '../../components/setup/UnsentChangesCard';
import { Screen, ScreenScroll } from '../../components/shell';
import { QueryView, ResponsiveColumns } from '../../components/ui';
import { useBuildings } from '../../hooks/projects/useProjects';
import { useGateways } from '../../hooks/setup/useGateways';
import { useProjectDetails } from '../../hooks/setup/useProjectDetails';
import type { RouteProps } from '../../navigation/types';

export function ProjectSetupScreen({ route }: RouteProps<'ProjectSetup'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const query = useProjectDetails(projectId);
  const queries = [query, useBuildings(projectId), useGateways(projectId)];

  return (
    <Screen title={t('setup.project.title')} subtitle={query.data?.name}>
      <ScreenScroll onRefresh={() => Promise.all(queries.map(({ refetch }) => refetch()))}>
        <UnsentChangesCard />
        <QueryView query={query}>
          {(project) => (
            <ResponsiveColumns
              first={
                <>
                  <ProjectDetailsCard project={project} />
                  <BuildingsCard projectId={projectId} />
                </>
              }
              second={
                <>
                  <ProjectEquipmentCard project={project} />
                  <GatewaysCard projectId={projectId} />
                  <ProjectLinksCard project={project} />
                  <DeleteProjectButton project={project} />
                </>
              }
            />
          )}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms';
import { ProjectForm } from '../../components/setup/ProjectForm';
import { useProjectSnapshot } from '../../hooks/setup/useSnapshots';
import type { RouteProps } from '../../navigation/types';

export function ProjectFormScreen({ route }: RouteProps<'ProjectForm'>): ReactNode {
  const { projectId } = route.params;
  return projectId ? <EditProject projectId={projectId} /> : <ProjectForm />;
}

function EditProject({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useProjectSnapshot(projectId);
  return (
    <FormLoader title={t('setup.project.edit')} query={query}>
      {(project) => <ProjectForm project={project} />}
    </FormLoader>
  );
}

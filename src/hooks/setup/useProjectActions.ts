import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { allProjectsOptions } from '../../services/projects';
import type { ProjectCreate, ProjectRead } from '../../types/api';
import { useWrites } from '../queue/useQueue';

interface ProjectActions {
  /** Returns the id of the new project, or undefined while the write is queued. */
  createProject: (values: ProjectCreate) => Promise<string | undefined>;
  updateProject: (project: ProjectRead, values: ProjectCreate) => Promise<unknown>;
  deleteProject: (project: ProjectRead, typedName: string) => Promise<unknown>;
}

export function useProjectActions(): ProjectActions {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { submitAction } = useWrites();

  return {
    async createProject(body) {
      const outcome = await submitAction(
        { kind: 'createProject', payload: { body }, subject: body.name, recordIds: [] },
        t('setup.added', { name: body.name }),
      );
      return outcome.status === 'sent' ? outcome.data.id : undefined;
    },
    updateProject({ id, version }, values) {
      const payload = { path: { id }, body: { ...values, version } };
      return submitAction(
        { kind: 'updateProject', payload, subject: values.name, recordIds: [id] },
        t('common.saved'),
      );
    },
    async deleteProject({ id, name }, typedName) {
      const payload = { path: { id }, query: { name: typedName } };
      const outcome = await submitAction(
        { kind: 'deleteProject', payload, subject: name, recordIds: [id] },
        t('setup.deleted', { name }),
      );
      if (outcome.status === 'queued') return;
      // Portfolio opens before its list is refetched.
      queryClient.setQueryData(allProjectsOptions.queryKey, (projects) =>
        projects?.filter((project) => project.id !== id),
      );
    },
  };
}

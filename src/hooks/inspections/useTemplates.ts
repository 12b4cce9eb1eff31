import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTemplateOptions, listTemplatesInfiniteOptions } from '../../services/api';
import type { TemplateDetail } from '../../types/api';
import type { ListState, QueryState } from '../../types/queries';
import { buildTemplateBody, type TemplateValues } from '../../utils/templateForm';
import { applyTemplateActions, type LocalTemplate } from '../../utils/templates';
import { usePagedList } from '../common/usePagedList';
import { useUnreflectedActions, useWrites } from '../queue/useQueue';

interface TemplateActions {
  createTemplate: (values: TemplateValues) => Promise<unknown>;
  updateTemplate: (id: string, values: TemplateValues) => Promise<unknown>;
  deleteTemplate: (template: TemplateDetail) => Promise<unknown>;
}

export function useTemplateList(projectId: string | undefined): ListState<LocalTemplate> {
  const { data, dataUpdatedAt, ...list } = usePagedList(
    listTemplatesInfiniteOptions({ query: { projectId } }),
  );
  const actions = useUnreflectedActions(dataUpdatedAt);
  const templates = useMemo(
    () =>
      data &&
      applyTemplateActions(data, actions).filter(
        (template) => !projectId || template.projectId === projectId,
      ),
    [data, actions, projectId],
  );
  return { ...list, data: templates };
}

export function useTemplate(templateId: string): QueryState<TemplateDetail> {
  // An edit must start from the current version, and no event reports a change to a template.
  return useQuery({ ...getTemplateOptions({ path: { id: templateId } }), staleTime: 0 });
}

export function useTemplateActions(): TemplateActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();
  return {
    createTemplate(values) {
      const body = { ...buildTemplateBody(values), projectId: values.projectId };
      return submitAction(
        { kind: 'createTemplate', payload: { body }, subject: values.name, recordIds: [] },
        t('inspections.templates.created'),
      );
    },
    updateTemplate(id, values) {
      const body = { ...buildTemplateBody(values), version: values.version };
      return submitAction(
        {
          kind: 'updateTemplate',
          payload: { path: { id }, body },
          subject: values.name,
          recordIds: [id],
        },
        t('inspections.templates.updated'),
      );
    },
    deleteTemplate: ({ id, name }) =>
      submitAction(
        { kind: 'deleteTemplate', payload: { path: { id } }, subject: name, recordIds: [id] },
        t('inspections.templates.deleted'),
      ),
  };
}

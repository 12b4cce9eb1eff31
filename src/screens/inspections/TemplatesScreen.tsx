import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectFilter } from '../../components/projects/ProjectFilter';
import { PendingBadge } from '../../components/queue/PendingBadge';
import { HeaderButton, ListDetailLayout, Screen } from '../../components/shell';
import { Badge, IconTile, ListRow, PagedList } from '../../components/ui';
import { useTemplateList } from '../../hooks/inspections/useTemplates';
import { useFilteredProject, useProjectNameLookup } from '../../hooks/projects/useProjects';
import type { RouteProps } from '../../navigation/types';
import { joinDetails } from '../../utils/text';

export function TemplatesScreen({ navigation }: RouteProps<'Templates'>): ReactNode {
  const { t } = useTranslation();
  const projectId = useFilteredProject()?.id;
  const list = useTemplateList(projectId);
  const findProjectName = useProjectNameLookup();
  const createAction = {
    icon: 'add',
    label: t('inspections.templates.new'),
    onPress: () => navigation.navigate('TemplateForm', { projectId }),
  } as const;

  return (
    <Screen
      title={t('inspections.templates.title')}
      toolbar={<ProjectFilter />}
      actions={<HeaderButton variant="primary" {...createAction} />}
    >
      <ListDetailLayout>
        <PagedList
          list={list}
          getKey={({ id }) => id}
          renderItem={(template) => (
            <ListRow
              leading={<IconTile icon="list" />}
              title={template.name}
              subtitle={joinDetails(
                t('inspections.stopCount', { count: template.equipmentIds.length }),
                t('inspections.templates.itemCount', { count: template.items.length }),
              )}
              footnote={joinDetails(template.assignee?.name, findProjectName(template.projectId))}
              trailing={
                template.isPending ? (
                  <PendingBadge />
                ) : (
                  <Badge
                    tone="offline"
                    icon="repeat"
                    label={t(`inspections.frequency.${template.frequency}`)}
                  />
                )
              }
              // A second edit would carry the version that the queued one replaces.
              onPress={
                template.isPending
                  ? undefined
                  : () => navigation.navigate('TemplateForm', { templateId: template.id })
              }
            />
          )}
          empty={{
            icon: 'list',
            title: t('inspections.templates.emptyTitle'),
            message: t('inspections.templates.emptyMessage'),
            action: createAction,
          }}
        />
      </ListDetailLayout>
    </Screen>
  );
}

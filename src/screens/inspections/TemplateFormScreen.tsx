import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDeleteButton, FormLoader } from '../../components/forms';
import { TemplateForm } from '../../components/inspections/TemplateForm';
import { useTemplate, useTemplateActions } from '../../hooks/inspections/useTemplates';
import type { RouteProps } from '../../navigation/types';
import { createTemplateValues, getTemplateValues } from '../../utils/templateForm';

export function TemplateFormScreen({ navigation, route }: RouteProps<'TemplateForm'>): ReactNode {
  const { t } = useTranslation();
  const { createTemplate } = useTemplateActions();
  const { templateId, projectId = '' } = route.params;
  if (templateId) return <TemplateEditor templateId={templateId} />;

  return (
    <TemplateForm
      title={t('inspections.templates.new')}
      submitLabel={t('inspections.actions.createTemplate')}
      initialValues={createTemplateValues(projectId)}
      onSubmit={(values) => createTemplate(values).then(() => navigation.goBack())}
    />
  );
}

function TemplateEditor({ templateId }: { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplate(templateId);
  const { updateTemplate, deleteTemplate } = useTemplateActions();
  const title = t('inspections.actions.updateTemplate');

  return (
    <FormLoader title={title} query={query}>
      {(template) => (
        <TemplateForm
          title={title}
          subtitle={template.projectName}
          submitLabel={t('common.save')}
          initialValues={getTemplateValues(template)}
          onSubmit={(values) => updateTemplate(templateId, values).then(() => navigation.goBack())}
        >
          <FormDeleteButton
            label={t('inspections.actions.deleteTemplate')}
            title={t('inspections.templates.deleteTitle', { name: template.name })}
            message={t('inspections.templates.deleteMessage')}
            onConfirm={() => deleteTemplate(template)}
          />
        </TemplateForm>
      )}
    </FormLoader>
  );
}

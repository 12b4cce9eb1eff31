import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateForm } from '../../components/inspections/TemplateForm';
import { HeaderButton, Screen } from '../../components/shell';
import { ConfirmDialog, QueryView } from '../../components/ui';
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
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const template = query.data;
  const title = t('inspections.actions.updateTemplate');

  // The form is unmounted first, so that it does not ask about unsaved changes.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (!template || isDeleted) {
    return (
      <Screen title={title}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <>
      <TemplateForm
        title={title}
        subtitle={template.projectName}
        actions={
          <HeaderButton
            variant="dangerSecondary"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        }
        submitLabel={t('common.save')}
        initialValues={getTemplateValues(template)}
        onSubmit={(values) => updateTemplate(templateId, values).then(() => navigation.goBack())}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={t('inspections.templates.deleteTitle', { name: template.name })}
          message={t('inspections.templates.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => deleteTemplate(template).then(() => setIsDeleted(true))}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

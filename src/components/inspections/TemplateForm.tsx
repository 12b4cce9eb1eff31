import { useFormikContext } from 'formik';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckItemsField } from './CheckItemsField';
import { RouteField } from './RouteField';
import { useProjects } from '../../hooks/projects/useProjects';
import { Frequency } from '../../types/api';
import { templateSchema, type TemplateValues } from '../../utils/templateForm';
import { FormScreen, FormSection, SegmentedField, SelectField, TextField } from '../forms';
import type { ScreenHeaderProps } from '../shell/ScreenHeader';
import { Column, Notice, Text } from '../ui';
import { AssigneeField } from '../workOrders/WorkOrderPickerFields';

interface Props extends ScreenHeaderProps {
  /** A newer version replaces the form's values, unless the user has changed them. */
  initialValues: TemplateValues;
  submitLabel: string;
  onSubmit: (values: TemplateValues) => Promise<void>;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function TemplateForm({ children, ...props }: Props): ReactNode {
  return (
    <FormScreen {...props} schema={templateSchema}>
      <TemplateFields latestValues={props.initialValues} />
      {children}
    </FormScreen>
  );
}

function TemplateFields({ latestValues }: { latestValues: TemplateValues }): ReactNode {
  const { t } = useTranslation();
  const projects = useProjects().data ?? [];
  const { values, dirty, resetForm, setValues } = useFormikContext<TemplateValues>();
  const isNew = values.version === undefined;

  useEffect(() => {
    if (!dirty && values.version !== latestValues.version) resetForm({ values: latestValues });
  }, [dirty, values.version, latestValues, resetForm]);

  return (
    <>
      {!isNew && <Notice message={t('inspections.templates.editHint')} />}
      <FormSection>
        {isNew && (
          <SelectField
            name="projectId"
            label={t('common.project')}
            options={projects.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={(projectId) =>
              void setValues({ ...values, projectId, assignee: null, equipment: [] })
            }
          />
        )}
        <TextField
          name="name"
          label={t('inspections.templates.name')}
          placeholder={t('inspections.templates.namePlaceholder')}
        />
        <SegmentedField
          name="frequency"
          label={t('inspections.templates.frequency')}
          hint={t(`inspections.templates.frequencyHints.${values.frequency}`)}
          options={Object.values(Frequency).map((value) => ({
            value,
            label: t(`inspections.frequency.${value}`),
          }))}
        />
        {values.projectId !== '' && (
          <Column gap="sm">
            <AssigneeField projectId={values.projectId} />
            <Text variant="detail">{t('inspections.templates.assigneeHint')}</Text>
          </Column>
        )}
      </FormSection>
      <CheckItemsField />
      <RouteField projectId={values.projectId} />
    </>
  );
}

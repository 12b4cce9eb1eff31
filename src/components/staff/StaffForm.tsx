import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectScopeField } from './ProjectScopeField';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { Role } from '../../types/api';
import { staffSchema, type StaffValues } from '../../utils/staffSchemas';
import {
  EmailField,
  FormScreen,
  FormSection,
  SegmentedField,
  SelectField,
  TextField,
} from '../forms';

interface Props {
  title: string;
  submitLabel: string;
  initialValues: StaffValues;
  onSubmit: (values: StaffValues) => Promise<void>;
}

export function StaffForm(props: Props): ReactNode {
  const { t } = useTranslation();
  const roleOptions = Object.values(Role).map((value) => ({
    value,
    label: t(`settings.roles.${value}`),
  }));

  return (
    <FormScreen schema={staffSchema} {...props}>
      {({ values: { role } }) => (
        <>
          <FormSection>
            <TextField
              name="name"
              label={t('staff.form.name')}
              autoCapitalize="words"
              autoCorrect={false}
            />
            <EmailField name="email" label={t('auth.email')} autoComplete="off" />
            <SegmentedField
              name="language"
              label={t('staff.form.language')}
              hint={t('staff.form.languageHint')}
              options={LANGUAGE_OPTIONS}
            />
          </FormSection>
          <FormSection title={t('staff.form.access')}>
            <SelectField
              name="role"
              label={t('staff.form.role')}
              hint={t(`staff.form.roleHints.${role}`)}
              options={roleOptions}
            />
            {role !== 'admin' && <ProjectScopeField name="projectIds" />}
          </FormSection>
        </>
      )}
    </FormScreen>
  );
}

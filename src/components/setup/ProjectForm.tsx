import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CityFields } from './CityFields';
import { useOpenTab } from '../../hooks/navigation/useOpenTab';
import { useProjectActions } from '../../hooks/setup/useProjectActions';
import type { ProjectRead } from '../../types/api';
import {
  convertMinutesToSeconds,
  getProjectFormValues,
  projectSchema,
  type ProjectFormOutput,
} from '../../utils/setupForms';
import { FormScreen, FormSection, NumberField, TextField } from '../forms';

/** Edits `project`, or creates one. */
export function ProjectForm({ project }: { project?: ProjectRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { createProject, updateProject } = useProjectActions();

  async function saveProject({
    escalationTimeoutMinutes,
    ...fields
  }: ProjectFormOutput): Promise<void> {
    const values = {
      ...fields,
      escalationTimeoutSec: convertMinutesToSeconds(escalationTimeoutMinutes),
    };
    if (project) {
      await updateProject(project, values);
      navigation.goBack();
      return;
    }
    const projectId = await createProject(values);
    if (projectId) openTab('ProjectDashboard', { projectId });
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t(project ? 'setup.project.edit' : 'portfolio.newProject')}
      subtitle={project?.name}
      submitLabel={t(project ? 'common.save' : 'setup.project.create')}
      initialValues={getProjectFormValues(project)}
      schema={projectSchema}
      onSubmit={saveProject}
    >
      <FormSection>
        <TextField name="name" label={t('setup.project.name')} autoFocus={!project} />
        <NumberField
          name="floorArea"
          label={t('setup.project.floorArea')}
          hint={t('setup.project.floorAreaHint')}
          unit="m²"
        />
      </FormSection>
      <FormSection title={t('setup.location')}>
        <CityFields />
      </FormSection>
      <FormSection title={t('common.destinations.Alarms')}>
        <NumberField
          name="escalationTimeoutMinutes"
          label={t('setup.project.escalation')}
          hint={t('setup.project.escalationHint')}
          unit={t('setup.minuteUnit')}
        />
      </FormSection>
    </FormScreen>
  );
}

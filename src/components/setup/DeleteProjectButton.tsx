import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectActions } from '../../hooks/setup/useProjectActions';
import type { ProjectRead } from '../../types/api';
import { shortTextRule, yup } from '../../utils/validation';
import { FormDialog, TextField } from '../forms';
import { Button, Text } from '../ui';

export function DeleteProjectButton({ project }: { project: ProjectRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteProject } = useProjectActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="trash-outline"
        label={t('setup.project.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <FormDialog
          title={t('setup.deleteTitle', { name: project.name })}
          submitLabel={t('setup.project.delete')}
          isDestructive
          initialValues={{ name: '' }}
          schema={yup.object({
            name: shortTextRule.oneOf([project.name], t('errors.name_mismatch')),
          })}
          onSubmit={async ({ name }) => {
            await deleteProject(project, name);
            // A reset also removes the project's dashboard from the history of the tabs.
            navigation.reset({ routes: [{ name: 'Main' }] });
          }}
          onClose={() => setIsConfirming(false)}
        >
          <Text>{t('setup.project.deleteMessage')}</Text>
          <TextField
            name="name"
            label={t('setup.project.typeName')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FormDialog>
      )}
    </>
  );
}

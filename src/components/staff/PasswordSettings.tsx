import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPassword } from '../../hooks/staff/useSetPassword';
import { MIN_PASSWORD_LENGTH, passwordSchema } from '../../utils/staffSchemas';
import { FormDialog, PasswordField } from '../forms';
import { IconTile, ListCard, ListRow, Notice } from '../ui';

export function PasswordSettings(): ReactNode {
  const { t } = useTranslation();
  const setPassword = useSetPassword();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="key" />}
          title={t('staff.password.title')}
          subtitle={t('staff.password.summary')}
          onPress={() => setIsEditing(true)}
        />
      </ListCard>
      {isEditing && (
        <FormDialog
          title={t('staff.password.title')}
          initialValues={{ password: '', confirmation: '' }}
          schema={passwordSchema}
          submitLabel={t('common.save')}
          onSubmit={({ password }) => setPassword(password)}
          onClose={() => setIsEditing(false)}
        >
          <PasswordField
            name="password"
            label={t('staff.password.newPassword')}
            hint={t('staff.password.lengthHint', { min: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
          />
          <PasswordField
            name="confirmation"
            label={t('staff.password.confirmation')}
            autoComplete="new-password"
          />
          <Notice message={t('staff.password.otherDevices')} />
        </FormDialog>
      )}
    </>
  );
}

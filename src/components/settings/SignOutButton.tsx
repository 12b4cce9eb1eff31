import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentActions } from '../../hooks/queue/useUnsentActions';
import { useProfile } from '../../hooks/session/useProfile';
import { useSignOut } from '../../hooks/session/useSignOut';
import { Button, ConfirmDialog } from '../ui';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { name } = useProfile();
  const signOut = useSignOut();
  const unsentCount = useUnsentActions().length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.signOutTitle', { name })}
          message={
            unsentCount > 0
              ? t('settings.unsentWarning', { count: unsentCount })
              : t('settings.signOutMessage')
          }
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsubmittedRoundCount } from '../../hooks/inspections/useUnsubmittedRoundCount';
import { useUnsentActions } from '../../hooks/queue/useUnsentActions';
import { useProfile } from '../../hooks/session/useProfile';
import { useSignOut } from '../../hooks/session/useSignOut';
import { Button, ConfirmDialog } from '../ui';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { name } = useProfile();
  const signOut = useSignOut();
  const unsentCount = useUnsentActions().length;
  const roundCount = useUnsubmittedRoundCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = [
    unsentCount > 0 && t('settings.unsentWarning', { count: unsentCount }),
    roundCount > 0 && t('settings.unsubmittedWarning', { count: roundCount }),
  ].filter(Boolean);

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
          message={warnings.length > 0 ? warnings.join('\n\n') : t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

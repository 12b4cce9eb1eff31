import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { setPassword } from '../../services/session/authentication';
import { showToast } from '../../stores/toastStore';

/** The call bypasses the queue, so that the password is never stored on the device. */
export function useSetPassword(): (password: string) => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  return async (password) => {
    await setPassword(account.key, password);
    showToast(t('staff.password.saved'));
  };
}

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { AccountContext, SessionContext } from './AccountContext';
import { useDeviceServices } from './DeviceServicesContext';
import { openAccount, type Account } from '../services/account/account';
import { useSessionStore } from '../stores/sessionStore';

interface Props {
  accountKey: string;
  children: ReactNode;
}

export function AccountProvider({ accountKey, children }: Props): ReactNode {
  const services = useDeviceServices();
  const session = useSessionStore((state) => state.session);
  const [account, setAccount] = useState<Account>();
  const [error, setError] = useState<Error>();

  useEffect(() => {
    const opening = openAccount(accountKey, services);
    opening.then(setAccount, setError);
    return () => void opening.then((openedAccount) => openedAccount.close(), setError);
  }, [accountKey, services]);

  if (error) throw error;
  if (!account || !session) return null;
  return (
    <SessionContext value={session}>
      <AccountContext value={account}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </SessionContext>
  );
}

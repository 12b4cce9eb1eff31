import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Account } from '../services/account/account';
import type { Session } from '../stores/sessionStore';

export const AccountContext = createContext<Account | null>(null);
AccountContext.displayName = 'AccountContext';

export const SessionContext = createContext<Session | null>(null);
SessionContext.displayName = 'SessionContext';

export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}

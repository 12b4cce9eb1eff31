import { Image } from 'expo-image';

import { useAccount } from '../../context/AccountContext';
import { signOut } from '../../services/account/account';

export function useSignOut(): () => Promise<void> {
  const account = useAccount();
  return async () => {
    await signOut(account);
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  };
}

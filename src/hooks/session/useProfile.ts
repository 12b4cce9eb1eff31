import { useSession } from '../../context/AccountContext';
import type { Profile } from '../../stores/sessionStore';

interface CurrentProfile extends Profile {
  isAdmin: boolean;
  /** True for managers and admins. */
  canManage: boolean;
}

export function useProfile(): CurrentProfile {
  const { profile } = useSession();
  return {
    ...profile,
    isAdmin: profile.role === 'admin',
    canManage: profile.role !== 'technician',
  };
}

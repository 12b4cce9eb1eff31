import { useEffect, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { findCachedEquipment } from '../../services/scanLookup';
import { showErrorToast } from '../../stores/toastStore';
import type { ScanMatch } from '../../utils/scan';

interface CacheLookup {
  isSearching: boolean;
  match: ScanMatch | undefined;
}

/** Looks `equipmentId` up in the cached lists, for when its own detail cannot be loaded. */
export function useCachedEquipment(equipmentId: string): CacheLookup {
  const account = useAccount();
  const [match, setMatch] = useState<ScanMatch>();
  const [isSearching, setIsSearching] = useState(true);
  useEffect(() => {
    void findCachedEquipment(account, equipmentId)
      .then(setMatch, showErrorToast)
      .finally(() => setIsSearching(false));
  }, [account, equipmentId]);
  return { isSearching, match };
}

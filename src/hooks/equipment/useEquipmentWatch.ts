import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '../../context/AccountContext';

/** Receives the live values of `equipmentId` while the screen is in view. */
export function useEquipmentWatch(equipmentId: string): void {
  const { realtime } = useAccount();
  useFocusEffect(useCallback(() => realtime.watchEquipment(equipmentId), [realtime, equipmentId]));
}

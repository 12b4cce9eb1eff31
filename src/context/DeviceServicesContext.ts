import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { DeviceServices } from '../types/deviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);
DeviceServicesContext.displayName = 'DeviceServicesContext';

export function useDeviceServices(): DeviceServices {
  return useRequiredContext(DeviceServicesContext);
}

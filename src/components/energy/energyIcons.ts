import type { EnergyType } from '../../types/api';
import type { IconName } from '../ui';

export const ENERGY_ICONS: Record<EnergyType, IconName> = {
  electricity: 'flash',
  water: 'water',
  gas: 'flame',
};

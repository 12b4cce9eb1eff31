import type { SystemType } from '../../types/api';
import type { IconName } from '../ui';

export const SYSTEM_ICONS = {
  hvac: 'snow',
  power: 'flash',
  water: 'water',
  lift: 'swap-vertical',
  fire: 'flame',
  lighting: 'bulb',
  security: 'shield-checkmark',
  other: 'cube',
} as const satisfies Record<SystemType, IconName>;

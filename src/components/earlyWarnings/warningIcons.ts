import type { EarlyWarningKind } from '../../types/api';
import type { IconName } from '../ui';

export const WARNING_ICONS: Record<EarlyWarningKind, IconName> = {
  high: 'arrow-up',
  low: 'arrow-down',
  rising: 'trending-up',
  falling: 'trending-down',
  frozen: 'pause',
};

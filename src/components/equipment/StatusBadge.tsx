import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EquipmentStatus } from '../../types/api';
import { Badge, TONE_ICONS } from '../ui';

export const STATUS_DISPLAY_ORDER: EquipmentStatus[] = ['normal', 'warning', 'alarm', 'offline'];

interface Props {
  /** An equipment status, or an alarm severity. */
  status: EquipmentStatus;
  isMonitored?: boolean;
}

export function StatusBadge({ status, isMonitored = true }: Props): ReactNode {
  const { t } = useTranslation();
  if (!isMonitored && status === 'normal')
    return <Badge tone="offline" label={t('equipment.notMonitored')} />;
  return <Badge tone={status} icon={TONE_ICONS[status]} label={t(`equipment.status.${status}`)} />;
}

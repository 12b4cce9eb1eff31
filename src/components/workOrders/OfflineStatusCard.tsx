import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfflineStatus, type OfflineStatus } from '../../hooks/workOrders/useOfflinePrefetch';
import type { Tone } from '../../theme';
import { IconTile, ListCard, ListRow, type IconName } from '../ui';

const STATUS_APPEARANCES: Record<OfflineStatus, { icon: IconName; tone: Tone }> = {
  saving: { icon: 'cloud-download', tone: 'info' },
  saved: { icon: 'cloud-done', tone: 'normal' },
  incomplete: { icon: 'cloud-offline', tone: 'warning' },
  truncated: { icon: 'cloud-offline', tone: 'warning' },
};

export function OfflineStatusCard(): ReactNode {
  const { t } = useTranslation();
  const status = useOfflineStatus();
  return (
    <ListCard>
      <ListRow
        leading={<IconTile {...STATUS_APPEARANCES[status]} />}
        title={t(`workOrders.myWork.offline.${status}.title`)}
        subtitle={t(`workOrders.myWork.offline.${status}.message`)}
      />
    </ListCard>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

/** Marks a record that has a change in the queue. */
export function PendingBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge tone="offline" icon="cloud-upload" label={t('queue.toSend')} />;
}

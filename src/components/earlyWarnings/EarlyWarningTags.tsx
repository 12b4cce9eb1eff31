import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalEarlyWarning } from '../../utils/earlyWarnings';
import { PendingBadge } from '../queue/PendingBadge';
import { Badge } from '../ui';

export function EarlyWarningTags({ warning }: { warning: LocalEarlyWarning }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {warning.endedAt !== null && (
        <Badge tone="offline" icon="checkmark" label={t('earlyWarnings.ended')} />
      )}
      {warning.isDismissed && (
        <Badge tone="offline" icon="eye-off" label={t('earlyWarnings.dismissed')} />
      )}
      {warning.isPending && <PendingBadge />}
    </>
  );
}

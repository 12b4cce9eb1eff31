import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasDraftConflict, type LocalRound } from '../../utils/rounds';
import { PendingBadge } from '../queue/PendingBadge';
import { Badge } from '../ui';
import { OverdueBadge } from '../workOrders/WorkOrderBadges';

interface Props {
  round: LocalRound;
  /** Shown for a round that is only waiting to be started. */
  fallback?: ReactNode;
}

/** The most important fact about the state of a round. */
export function RoundBadge({ round, fallback }: Props): ReactNode {
  const { t } = useTranslation();
  if (round.isPending) return <PendingBadge />;
  if (hasDraftConflict(round))
    return <Badge tone="warning" icon="warning" label={t('queue.conflict')} />;
  if (round.failure) return <Badge tone="alarm" icon="alert-circle" label={t('queue.failed')} />;
  switch (round.state) {
    case 'scheduled':
      return fallback;
    case 'in_progress':
      return <Badge tone="info" icon="play" label={t('inspections.inProgress')} />;
    case 'overdue':
      return <OverdueBadge />;
    case 'submitted':
      return round.flagCount > 0 ? (
        <Badge
          tone="warning"
          icon="flag"
          label={t('inspections.flagCount', { count: round.flagCount })}
        />
      ) : (
        <Badge tone="normal" icon="checkmark" label={t('inspections.views.submitted')} />
      );
  }
}

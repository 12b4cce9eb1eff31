import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import type { WorkOrderPriority, WorkOrderState } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Badge, type IconName } from '../ui';

export const STATE_APPEARANCES: Record<WorkOrderState, { tone: Tone; icon: IconName }> = {
  open: { tone: 'offline', icon: 'person-outline' },
  assigned: { tone: 'offline', icon: 'ellipse-outline' },
  in_progress: { tone: 'info', icon: 'play' },
  paused: { tone: 'offline', icon: 'pause' },
  done: { tone: 'normal', icon: 'checkmark' },
  cancelled: { tone: 'offline', icon: 'close' },
};

const PRIORITY_TONES: Record<WorkOrderPriority, Tone> = {
  urgent: 'alarm',
  high: 'warning',
  normal: 'info',
  low: 'offline',
};

interface StateBadgeProps {
  state: WorkOrderState;
  detail?: string;
}

export function StateBadge({ state, detail }: StateBadgeProps): ReactNode {
  const { t } = useTranslation();
  const label = joinDetails(t(`workOrders.state.${state}`), detail);
  return <Badge {...STATE_APPEARANCES[state]} label={label} />;
}

export function PriorityBadge({ priority }: { priority: WorkOrderPriority }): ReactNode {
  const { t } = useTranslation();
  const label = t(`workOrders.priority.${priority}`);
  return <Badge tone={PRIORITY_TONES[priority]} icon="flag" label={label} />;
}

/** Marks one overdue order or round, or with `count` a number of them. */
export function OverdueBadge({ count }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  const label =
    count === undefined ? t('workOrders.overdue') : t('workOrders.overdueCount', { count });
  return <Badge tone="warning" icon="time" label={label} />;
}

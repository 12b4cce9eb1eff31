import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverdueBadge, PriorityBadge, StateBadge } from './WorkOrderBadges';
import { useNow } from '../../hooks/common/useNow';
import { useProfile } from '../../hooks/session/useProfile';
import type { WorkOrderRead } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { formatDate, MINUTE_MS } from '../../utils/time';
import { formatDueTime, isFinished, isOverdue, type LocalWorkOrder } from '../../utils/workOrders';
import { PendingBadge } from '../queue/PendingBadge';
import { Column, IconTile, ListRow, type ListRowProps } from '../ui';

interface Props extends Partial<ListRowProps> {
  workOrder: LocalWorkOrder<WorkOrderRead>;
  /** Shown in a list of several projects. */
  projectName?: string;
}

export function WorkOrderRow({ workOrder, projectName, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const { userId } = useProfile();
  const now = useNow(MINUTE_MS);
  const { priority, finishedAt, timeZone } = workOrder;
  const person = workOrder.completer ?? workOrder.assignee;
  const showsPriority = !isFinished(workOrder) && (priority === 'urgent' || priority === 'high');
  const statusBadge = renderStatusBadge(workOrder, now);

  return (
    <ListRow
      leading={<IconTile icon="construct" tone={isOverdue(workOrder, now) ? 'warning' : 'info'} />}
      title={workOrder.title}
      subtitle={joinDetails(
        workOrder.number,
        projectName ?? workOrder.equipment.name,
        person?.userId !== userId && person?.name,
        workOrder.state === 'open' && t('workOrders.state.open'),
        finishedAt ? formatDate(finishedAt, timeZone) : formatDueTime(workOrder),
      )}
      trailing={
        showsPriority || statusBadge ? (
          <Column gap="xs" align="flex-end">
            {showsPriority && <PriorityBadge priority={priority} />}
            {statusBadge}
          </Column>
        ) : undefined
      }
      {...row}
    />
  );
}

function renderStatusBadge(workOrder: Props['workOrder'], now: number): ReactNode {
  const { state, isPending } = workOrder;
  if (isPending) return <PendingBadge />;
  if (isOverdue(workOrder, now)) return <OverdueBadge />;
  return state !== 'open' && state !== 'assigned' && <StateBadge state={state} />;
}

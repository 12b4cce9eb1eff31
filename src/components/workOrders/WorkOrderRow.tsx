import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverdueBadge, PriorityBadge, STATE_APPEARANCES, StateBadge } from './WorkOrderBadges';
import { useNow } from '../../hooks/common/useNow';
import type { WorkOrderRead } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { formatDate, MINUTE_MS } from '../../utils/time';
import { formatShortDueTime, isOverdue, type LocalWorkOrder } from '../../utils/workOrders';
import { PendingBadge } from '../queue/PendingBadge';
import { IconTile, ListRow, type ListRowProps } from '../ui';

interface Props extends Partial<ListRowProps> {
  workOrder: LocalWorkOrder<WorkOrderRead>;
  /** Shown in a list of several projects. */
  projectName?: string;
  /** For a list of one person's work: no assignee, and only the most important badge. */
  isCompact?: boolean;
}

export function WorkOrderRow({ workOrder, projectName, isCompact, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { state, priority, finishedAt, timeZone } = workOrder;
  const { icon, tone } = STATE_APPEARANCES[state];
  const isUnstarted = state === 'open' || state === 'assigned';
  const isLate = isOverdue(workOrder, now);
  const showsPriority = !finishedAt && (priority === 'urgent' || priority === 'high');

  const identity = joinDetails(workOrder.number, projectName ?? workOrder.equipment.name);
  const stateLabel = t(`workOrders.state.${state}`);
  const person = workOrder.completer ?? workOrder.assignee;
  const time = finishedAt ? formatDate(finishedAt, timeZone) : formatShortDueTime(workOrder, now);
  const badges = [
    workOrder.isPending && <PendingBadge key="pending" />,
    isLate && <OverdueBadge key="overdue" />,
    showsPriority && <PriorityBadge key="priority" priority={priority} />,
  ].filter(Boolean);

  const layout: Partial<ListRowProps> = isCompact
    ? { subtitle: identity, footnote: isUnstarted ? time : stateLabel, trailing: badges[0] }
    : {
        subtitle: identity,
        tags: badges,
        // A subtitle from the caller also replaces the line that names the state.
        footnote:
          row.subtitle === undefined ? joinDetails(stateLabel, time, person?.name) : undefined,
        trailing: row.subtitle !== undefined && <StateBadge state={state} />,
      };
  const stateTone = isUnstarted ? 'info' : tone;
  return (
    <ListRow
      leading={
        <IconTile icon={isUnstarted ? 'construct' : icon} tone={isLate ? 'warning' : stateTone} />
      }
      title={workOrder.title}
      {...layout}
      {...row}
    />
  );
}

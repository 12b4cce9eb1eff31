import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverdueBadge, PriorityBadge, STATE_APPEARANCES, StateBadge } from './WorkOrderBadges';
import { useNow } from '../../hooks/common/useNow';
import type { WorkOrderRead } from '../../types/api';
import { formatShortDueTime } from '../../utils/dueDates';
import { joinDetails } from '../../utils/text';
import { formatDate, MINUTE_MS } from '../../utils/time';
import { isOverdue, type LocalWorkOrder } from '../../utils/workOrders';
import { PendingBadge } from '../queue/PendingBadge';
import { IconTile, ListRow } from '../ui';

interface Props {
  workOrder: LocalWorkOrder<WorkOrderRead>;
  /** An `agenda` is one person's work, and a `history` is that of one piece of equipment. */
  variant?: 'list' | 'agenda' | 'history';
  /** Shown in a list of several projects. */
  projectName?: string;
  isSelected?: boolean;
  /** Defaults to opening the order. */
  onPress?: () => void;
}

export function WorkOrderRow({
  workOrder,
  variant = 'list',
  projectName,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { id: workOrderId, number, state, priority, createdAt, finishedAt, timeZone } = workOrder;
  const { icon, tone } = STATE_APPEARANCES[state];
  const isUnstarted = state === 'open' || state === 'assigned';
  const isLate = isOverdue(workOrder, now);
  const showsPriority = !finishedAt && (priority === 'urgent' || priority === 'high');

  const identity = joinDetails(number, projectName ?? workOrder.equipment.name);
  const stateLabel = t(`workOrders.state.${state}`);
  const person = workOrder.completer ?? workOrder.assignee;
  const time = finishedAt ? formatDate(finishedAt, timeZone) : formatShortDueTime(workOrder, now);
  const badges = [
    workOrder.isPending && <PendingBadge key="pending" />,
    isLate && <OverdueBadge key="overdue" />,
    showsPriority && <PriorityBadge key="priority" priority={priority} />,
  ].filter(Boolean);

  const layouts = {
    list: {
      subtitle: identity,
      footnote: joinDetails(stateLabel, time, person?.name),
      tags: badges,
      trailing: false,
    },
    agenda: { subtitle: identity, footnote: isUnstarted ? time : stateLabel, trailing: badges[0] },
    history: {
      subtitle: joinDetails(number, formatDate(createdAt, timeZone), person?.name),
      tags: badges,
      trailing: <StateBadge state={state} />,
    },
  };
  const stateTone = isUnstarted ? 'info' : tone;
  return (
    <ListRow
      leading={
        <IconTile icon={isUnstarted ? 'construct' : icon} tone={isLate ? 'warning' : stateTone} />
      }
      title={workOrder.title}
      {...layouts[variant]}
      isSelected={isSelected}
      onPress={onPress ?? (() => navigation.navigate('WorkOrderDetail', { workOrderId }))}
    />
  );
}

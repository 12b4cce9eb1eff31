import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OverdueBadge, PriorityBadge, STATE_APPEARANCES, StateBadge } from './WorkOrderBadges';
import { useLayout } from '../../hooks/common/useLayout';
import { useNow } from '../../hooks/common/useNow';
import type { WorkOrderRead } from '../../types/api';
import { formatShortDueTime } from '../../utils/dueDates';
import { joinDetails } from '../../utils/text';
import { formatDate, MINUTE_MS } from '../../utils/time';
import { isOverdue, type LocalWorkOrder } from '../../utils/workOrders';
import { PendingBadge } from '../queue/PendingBadge';
import { Chevron, IconTile, ListRow, Row } from '../ui';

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
  const { isTablet, isWide } = useLayout();
  const now = useNow(MINUTE_MS);
  const { id: workOrderId, number, state, priority, createdAt, finishedAt, timeZone } = workOrder;
  const { icon, tone } = STATE_APPEARANCES[state];
  const isUnstarted = state === 'open' || state === 'assigned';
  const isLate = isOverdue(workOrder, now);
  const showsPriority = !finishedAt && (priority === 'urgent' || priority === 'high');

  const location = joinDetails(workOrder.equipment.name, projectName);
  const stateLabel = t(`workOrders.state.${state}`);
  const person = workOrder.completer ?? workOrder.assignee;
  const time = finishedAt ? formatDate(finishedAt, timeZone) : formatShortDueTime(workOrder, now);
  const pendingBadge = workOrder.isPending && <PendingBadge />;
  const overdueBadge = isLate && <OverdueBadge />;
  const priorityBadge = showsPriority && <PriorityBadge priority={priority} />;
  const firstBadge = pendingBadge || overdueBadge || priorityBadge;
  const badges = firstBadge && (
    <Row gap="sm" rowGap="xs" wrap style={styles.badges}>
      {pendingBadge}
      {overdueBadge}
      {priorityBadge}
    </Row>
  );
  // A tablet's list spans the window when no detail is beside it.
  const hasTrailingBadges = isTablet && !isWide;

  const layouts = {
    list: {
      // Beside the number, a phone has room for only one name.
      subtitle: joinDetails(number, isTablet ? location : (projectName ?? location)),
      footnote: joinDetails(stateLabel, time, person?.name),
      tags: !hasTrailingBadges && badges,
      trailing: hasTrailingBadges && (
        <>
          {badges}
          <Chevron />
        </>
      ),
    },
    agenda: {
      subtitle: location,
      footnote: joinDetails(number, isUnstarted ? time : stateLabel),
      trailing: firstBadge || <Chevron />,
    },
    history: {
      subtitle: joinDetails(number, formatDate(createdAt, timeZone), person?.name),
      trailing: pendingBadge || overdueBadge || <StateBadge state={state} />,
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

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
});

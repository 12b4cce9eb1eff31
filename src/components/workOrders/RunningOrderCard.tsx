import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OverdueBadge, PriorityBadge, StateBadge } from './WorkOrderBadges';
import { useNow } from '../../hooks/common/useNow';
import { formatFloor, joinDetails } from '../../utils/text';
import { formatDuration, SECOND_MS } from '../../utils/time';
import { getWorkedSec, isOverdue, type LocalWorkOrder } from '../../utils/workOrders';
import { SYSTEM_ICONS } from '../equipment/systemIcons';
import { PendingBadge } from '../queue/PendingBadge';
import { Button, Card, Column, IconTile, Row, Text } from '../ui';

export function RunningOrderCard({ workOrder }: { workOrder: LocalWorkOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SECOND_MS);
  const { equipment } = workOrder;

  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <Row gap="sm" wrap grow>
          <StateBadge
            state={workOrder.state}
            detail={formatDuration(getWorkedSec(workOrder, now) * SECOND_MS)}
          />
          {isOverdue(workOrder, now) && <OverdueBadge />}
          {workOrder.isPending && <PendingBadge />}
        </Row>
        <PriorityBadge priority={workOrder.priority} />
      </Row>
      <Row>
        <IconTile icon={SYSTEM_ICONS[equipment.systemType]} size="medium" />
        <Column gap="none" grow>
          <Text variant="subheading" numberOfLines={3}>
            {workOrder.title}
          </Text>
          <Text variant="detail">
            {joinDetails(workOrder.number, equipment.name, formatFloor(equipment.floor))}
          </Text>
        </Column>
      </Row>
      <Button
        icon="play"
        label={t('workOrders.myWork.continue')}
        onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: workOrder.id })}
      />
    </Card>
  );
}

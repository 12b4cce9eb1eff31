import type { ReactNode } from 'react';

import { PriorityBadge } from './WorkOrderBadges';
import { useHasNextStep, WorkOrderButtons, WorkOrderEditButtons } from './WorkOrderButtons';
import type { DialogKind } from './WorkOrderDialog';
import { WorkOrderLinks } from './WorkOrderLinks';
import { hasPhotoSection, WorkOrderPhotos } from './WorkOrderPhotos';
import { WorkOrderSummary } from './WorkOrderSummary';
import { WorkOrderTimeline } from './WorkOrderTimeline';
import { useWorkOrder } from '../../hooks/workOrders/useWorkOrder';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/text';
import { DetailPane } from '../shell';
import { Column, QueryView, Row, Text } from '../ui';

interface Props {
  workOrderId: string;
  onOpenDialog: (kind: DialogKind) => void;
}

export function WorkOrderPane({ workOrderId, onOpenDialog }: Props): ReactNode {
  const query = useWorkOrder(workOrderId);
  const hasNextStep = useHasNextStep(query);

  return (
    <DetailPane
      footer={
        hasNextStep &&
        query.data && <WorkOrderButtons workOrder={query.data} onOpenDialog={onOpenDialog} />
      }
    >
      <QueryView query={query}>
        {(workOrder) => (
          <Column gap="lg">
            <Column gap="xs">
              <Row justify="space-between">
                <Text color={colors.textSecondary}>
                  {joinDetails(workOrder.number, workOrder.projectName)}
                </Text>
                <PriorityBadge priority={workOrder.priority} />
              </Row>
              <WorkOrderSummary workOrder={workOrder} />
            </Column>
            <WorkOrderLinks workOrder={workOrder} onAssign={() => onOpenDialog('assign')} />
            {hasPhotoSection(workOrder) && <WorkOrderPhotos workOrder={workOrder} />}
            {workOrder.timeline.length > 0 && <WorkOrderTimeline workOrder={workOrder} />}
            <WorkOrderEditButtons workOrder={workOrder} onOpenDialog={onOpenDialog} />
          </Column>
        )}
      </QueryView>
    </DetailPane>
  );
}

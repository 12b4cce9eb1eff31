import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll } from '../../components/shell';
import { Card, QueryView, ResponsiveColumns } from '../../components/ui';
import { ConflictNotices } from '../../components/workOrders/ConflictNotices';
import { PriorityBadge } from '../../components/workOrders/WorkOrderBadges';
import {
  useHasNextStep,
  WorkOrderButtons,
  WorkOrderEditButtons,
} from '../../components/workOrders/WorkOrderButtons';
import { WorkOrderDialog, type DialogKind } from '../../components/workOrders/WorkOrderDialog';
import { WorkOrderLinks } from '../../components/workOrders/WorkOrderLinks';
import { hasPhotoSection, WorkOrderPhotos } from '../../components/workOrders/WorkOrderPhotos';
import { WorkOrderSummary } from '../../components/workOrders/WorkOrderSummary';
import { WorkOrderTimeline } from '../../components/workOrders/WorkOrderTimeline';
import { useWorkOrder } from '../../hooks/workOrders/useWorkOrder';
import type { RouteProps } from '../../navigation/types';

export function WorkOrderDetailScreen({ route }: RouteProps<'WorkOrderDetail'>): ReactNode {
  const { workOrderId } = route.params;
  const { t } = useTranslation();
  const query = useWorkOrder(workOrderId);
  const hasNextStep = useHasNextStep(query);
  const [dialogKind, setDialogKind] = useState<DialogKind | null>(null);
  const { number, projectName, priority } = query.data ?? {};

  return (
    <Screen
      title={number ? t('workOrders.numberedTitle', { number }) : t('workOrders.workOrder')}
      subtitle={projectName}
      actions={priority && <PriorityBadge priority={priority} />}
      footer={
        hasNextStep &&
        query.data && <WorkOrderButtons workOrder={query.data} onOpenDialog={setDialogKind} />
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryView query={query}>
          {(workOrder) => (
            <ResponsiveColumns
              secondWeight={0.8}
              first={
                <>
                  <ConflictNotices workOrderId={workOrder.id} />
                  <Card>
                    <WorkOrderSummary workOrder={workOrder} />
                  </Card>
                  {hasPhotoSection(workOrder) && (
                    <Card>
                      <WorkOrderPhotos workOrder={workOrder} />
                    </Card>
                  )}
                </>
              }
              second={
                <>
                  <WorkOrderLinks workOrder={workOrder} onAssign={() => setDialogKind('assign')} />
                  {workOrder.timeline.length > 0 && (
                    <Card>
                      <WorkOrderTimeline workOrder={workOrder} />
                    </Card>
                  )}
                  <WorkOrderEditButtons workOrder={workOrder} onOpenDialog={setDialogKind} />
                </>
              }
            />
          )}
        </QueryView>
      </ScreenScroll>
      {dialogKind && (
        <WorkOrderDialog
          kind={dialogKind}
          workOrderId={workOrderId}
          onClose={() => setDialogKind(null)}
        />
      )}
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderDetail, WorkOrderEventRead } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';
import { Column, SectionHeader, Timeline } from '../ui';

export function WorkOrderTimeline({ workOrder }: { workOrder: WorkOrderDetail }): ReactNode {
  const { t } = useTranslation();

  function describeEvent({ kind, actor, assignee }: WorkOrderEventRead): string {
    if (kind === 'created') return t(`workOrders.timeline.created.${workOrder.source}`);
    if (kind === 'assigned' && assignee?.userId === actor?.userId)
      return t('workOrders.timeline.claimed');
    return t(`workOrders.timeline.${kind}`, { name: assignee?.name });
  }

  return (
    <Column>
      <SectionHeader title={t('workOrders.timeline.title')} />
      <Timeline
        entries={workOrder.timeline.map((event) => ({
          key: event.id,
          title: describeEvent(event),
          // The summary shows the completion note.
          detail: joinDetails(event.actor?.name, event.kind !== 'completed' && event.note),
          time: formatRecentTime(event.occurredAt, workOrder.timeZone),
        }))}
      />
    </Column>
  );
}

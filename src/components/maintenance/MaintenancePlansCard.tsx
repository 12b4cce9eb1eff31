import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MaintenancePlanDialog } from './MaintenancePlanDialog';
import { useMaintenancePlans } from '../../hooks/maintenance/useMaintenancePlans';
import { useTimeZone } from '../../hooks/projects/useProjects';
import { useProfile } from '../../hooks/session/useProfile';
import type { EquipmentRead } from '../../types/api';
import { formatInterval, type LocalPlan } from '../../utils/maintenancePlans';
import { joinDetails } from '../../utils/text';
import { formatLocalDate } from '../../utils/time';
import { PendingBadge } from '../queue/PendingBadge';
import { IconTile, ListRow, QueryListCard } from '../ui';

export function MaintenancePlansCard({ equipment }: { equipment: EquipmentRead }): ReactNode {
  const { t } = useTranslation();
  const { canManage } = useProfile();
  const timeZone = useTimeZone(equipment.projectId);
  const query = useMaintenancePlans(equipment.id);
  const [dialog, setDialog] = useState<{ plan?: LocalPlan } | null>(null);
  if (!canManage && !query.data?.length) return null;

  function describePlan(plan: LocalPlan): string {
    const { nextDate, unfinishedWorkOrder } = plan;
    return joinDetails(
      formatInterval(plan),
      nextDate && t('maintenance.plans.nextDate', { date: formatLocalDate(nextDate, timeZone) }),
      plan.assignee?.name,
      unfinishedWorkOrder &&
        t('maintenance.plans.unfinishedOrder', { number: unfinishedWorkOrder.number }),
    );
  }

  return (
    <>
      <QueryListCard
        query={query}
        title={t('maintenance.plans.title')}
        emptyText={t('maintenance.plans.empty')}
        action={
          canManage
            ? { label: t('maintenance.plans.add'), onPress: () => setDialog({}) }
            : undefined
        }
      >
        {query.data?.map((plan) => (
          <ListRow
            key={plan.id}
            leading={<IconTile icon="repeat" />}
            title={plan.title}
            subtitle={describePlan(plan)}
            trailing={plan.isPending ? <PendingBadge /> : undefined}
            onPress={canManage && plan.version ? () => setDialog({ plan }) : undefined}
          />
        ))}
      </QueryListCard>
      {dialog && (
        <MaintenancePlanDialog
          equipment={equipment}
          plan={dialog.plan}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}

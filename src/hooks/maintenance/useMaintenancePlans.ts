import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listMaintenancePlans, listMaintenancePlansQueryKey } from '../../services/api';
import { fetchAllPages } from '../../services/api/pagination';
import type { QueryState } from '../../types/queries';
import { applyPlanActions, type LocalPlan, type PlanValues } from '../../utils/maintenancePlans';
import { useUnreflectedActions, useWrites } from '../queue/useQueue';

interface MaintenancePlanActions {
  createPlan: (equipmentId: string, values: PlanValues) => Promise<void>;
  updatePlan: (plan: LocalPlan, values: PlanValues) => Promise<void>;
  deletePlan: (plan: LocalPlan) => Promise<void>;
}

export function useMaintenancePlans(equipmentId: string): QueryState<readonly LocalPlan[]> {
  const { data, dataUpdatedAt, error, refetch } = useQuery({
    queryKey: listMaintenancePlansQueryKey({ query: { equipmentId } }),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => listMaintenancePlans({ query: { ...page, equipmentId }, signal })),
  });
  const actions = useUnreflectedActions(dataUpdatedAt);
  return { data: data && applyPlanActions(data, actions, equipmentId), error, refetch };
}

export function useMaintenancePlanActions(): MaintenancePlanActions {
  const { t } = useTranslation();
  const { submitAction } = useWrites();

  return {
    async createPlan(equipmentId, values) {
      const payload = { body: { ...values, equipmentId } };
      await submitAction(
        { kind: 'createMaintenancePlan', payload, subject: values.title, recordIds: [] },
        t('maintenance.plans.saved'),
      );
    },
    async updatePlan({ id, version }, values) {
      const payload = { path: { id }, body: { ...values, version } };
      await submitAction(
        { kind: 'updateMaintenancePlan', payload, subject: values.title, recordIds: [id] },
        t('maintenance.plans.saved'),
      );
    },
    async deletePlan({ id, title }) {
      const payload = { path: { id } };
      await submitAction(
        { kind: 'deleteMaintenancePlan', payload, subject: title, recordIds: [id] },
        t('maintenance.plans.deleted'),
      );
    },
  };
}

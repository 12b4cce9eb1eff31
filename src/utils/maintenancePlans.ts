import { longTextRule, numberRule, yup } from './validation';
import { MAX_TITLE_LENGTH } from './workOrderForm';
import { i18n } from '../i18n';
import {
  IntervalUnit,
  WorkOrderPriority,
  type MaintenancePlanCreate,
  type MaintenancePlanRead,
} from '../types/api';
import type { PendingAction } from '../types/queue';

/** A plan as the user's queued actions leave it. It has no `version` until the server lists it. */
export type LocalPlan = MaintenancePlanCreate &
  Partial<MaintenancePlanRead> & { id: string; isPending?: boolean };

const MAX_INTERVAL_COUNT = 999;
const MAX_DUE_AFTER_DAYS = 365;

export const planSchema = yup.object({
  title: yup.string().trim().max(MAX_TITLE_LENGTH).required(),
  description: longTextRule,
  intervalCount: numberRule.integer().min(1).max(MAX_INTERVAL_COUNT).required(),
  intervalUnit: yup.string().oneOf(Object.values(IntervalUnit)).required(),
  firstDate: yup.string().required(),
  dueAfterDays: numberRule.integer().min(0).max(MAX_DUE_AFTER_DAYS).required(),
  priority: yup.string().oneOf(Object.values(WorkOrderPriority)).required(),
  assigneeId: yup.string().nullable().default(null),
});

export type PlanValues = yup.InferType<typeof planSchema>;

export function formatInterval({ intervalCount: count, intervalUnit }: LocalPlan): string {
  // Chinese omits the number 1 too, but has no singular form that could select such a text.
  return count === 1
    ? i18n.t(`maintenance.plans.singleInterval.${intervalUnit}`)
    : i18n.t(`maintenance.plans.interval.${intervalUnit}`, { count });
}

export function applyPlanActions(
  plans: readonly LocalPlan[],
  actions: readonly PendingAction[],
  equipmentId: string,
): readonly LocalPlan[] {
  return actions.reduce((result, action) => {
    switch (action.kind) {
      case 'createMaintenancePlan': {
        const plan = {
          ...action.payload.body,
          id: action.id,
          isPending: action.status === 'pending',
        };
        // The server assigns the id, so only the content shows whether the plan is listed already.
        const isListed = result.some(
          ({ title, firstDate }) => title === plan.title && firstDate === plan.firstDate,
        );
        return plan.equipmentId === equipmentId && !isListed ? [...result, plan] : result;
      }
      case 'updateMaintenancePlan':
        return result.map((plan) => applyPlanUpdate(plan, action));
      case 'deleteMaintenancePlan':
        return result.filter(({ id }) => id !== action.payload.path.id);
      default:
        return result;
    }
  }, plans);
}

function applyPlanUpdate(
  plan: LocalPlan,
  { payload: { path, body }, status }: PendingAction<'updateMaintenancePlan'>,
): LocalPlan {
  if (plan.id !== path.id || !plan.version || plan.version !== body.version) return plan;
  return {
    ...plan,
    ...body,
    version: plan.version + 1,
    // The server derives these two.
    nextDate: undefined,
    assignee: body.assigneeId === plan.assigneeId ? plan.assignee : undefined,
    isPending: status === 'pending',
  };
}

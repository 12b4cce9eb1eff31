import { i18n } from '../i18n';
import type { AssignmentCounts, StaffRead, StaffWorkload } from '../types/api';
import type { PendingAction } from '../types/queue';

/** A staff record as the user's queued actions leave it. */
export type LocalStaff = StaffRead & { isPending?: boolean };

type Scope = Pick<StaffRead, 'role' | 'projectIds'>;

const ASSIGNMENT_COUNT_NAMES = [
  'workOrderCount',
  'roundCount',
  'templateCount',
  'planCount',
] as const;

export function applyStaffActions(staff: StaffRead, actions: readonly PendingAction[]): LocalStaff {
  return actions.reduce<LocalStaff>((result, action) => {
    if (action.kind !== 'updateStaff') return result;
    const { path, body } = action.payload;
    // An edit of another version is either included already, or will be refused.
    if (path.userId !== staff.userId || body.version !== result.version) return result;
    return {
      ...result,
      ...body,
      version: result.version + 1,
      isPending: action.status === 'pending',
    };
  }, staff);
}

/** Returns whether `nextScope` can exclude a project that `scope` includes. */
export function isScopeReduced(scope: Scope, nextScope: Scope): boolean {
  if (nextScope.role === 'admin') return false;
  return (
    scope.role === 'admin' || scope.projectIds.some((id) => !nextScope.projectIds.includes(id))
  );
}

/** Describes the work that a change unassigns. `counts` is null if it could not be counted. */
export function describeUnassignedWork(counts: AssignmentCounts | null): string {
  if (!counts) return i18n.t('staff.unassignment.unknown');
  const lines = ASSIGNMENT_COUNT_NAMES.filter((name) => counts[name] > 0).map(
    (name) => `•  ${i18n.t(`staff.unassignment.${name}`, { count: counts[name] })}`,
  );
  if (lines.length === 0) return i18n.t('staff.unassignment.none');
  return [i18n.t('staff.unassignment.heading'), ...lines].join('\n');
}

export function sortByWorkload(workloads: readonly StaffWorkload[]): StaffWorkload[] {
  return [...workloads].sort(
    ({ workOrders: first }, { workOrders: second }) =>
      second.openCount - first.openCount || second.overdueCount - first.overdueCount,
  );
}

/** Returns the first character of the first word, and of the last if there are several. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/session/useProfile';
import { useFilterableAssignees } from '../../hooks/workOrders/useFilterableAssignees';
import { useWorkSummary } from '../../hooks/workOrders/useWorkSummary';
import { WorkOrderState, type WorkOrderRead } from '../../types/api';
import { appendCount } from '../../utils/text';
import { getStateGroup, type WorkOrderFilters } from '../../utils/workOrderFilters';
import { Chip, FilterBar, FilterSelect } from '../ui';

interface Props {
  filters: WorkOrderFilters;
  /** Their assignees are offered too, which keeps the filter usable offline. */
  listedOrders: readonly WorkOrderRead[];
  onChange: (changes: WorkOrderFilters) => void;
}

export function WorkOrderFilterBar({ filters, listedOrders, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const ownUserId = useProfile().userId;
  const counts = useWorkSummary(filters.projectId).data?.workOrders;
  const stateGroup = getStateGroup(filters.state);
  const people = [
    ...useFilterableAssignees(filters.projectId),
    ...listedOrders.flatMap(({ assignee }) => assignee ?? []),
  ].filter(({ userId }) => userId !== ownUserId);
  const namesByUserId = new Map([
    [ownUserId, t('workOrders.list.mine')],
    ...people.map(({ userId, name }) => [userId, name] as const),
  ]);

  return (
    <FilterBar>
      <FilterSelect<WorkOrderFilters['state']>
        label={t('workOrders.list.status')}
        allLabel={t('workOrders.list.allStatuses')}
        options={Object.values(WorkOrderState)
          .filter((state) => getStateGroup(state) === stateGroup)
          .map((state) => ({ value: state, label: t(`workOrders.state.${state}`) }))}
        value={filters.state === stateGroup ? undefined : filters.state}
        onChange={(state) => onChange({ state: state ?? stateGroup })}
      />
      <FilterSelect
        label={t('workOrders.assignee')}
        allLabel={t('workOrders.list.allAssignees')}
        options={[...namesByUserId].map(([value, label]) => ({ value, label }))}
        value={filters.assigneeId}
        onChange={(assigneeId) => onChange({ assigneeId, isUnassigned: undefined })}
      />
      {stateGroup === 'unfinished' && (
        <>
          <Chip
            role="checkbox"
            label={appendCount(t('workOrders.overdue'), counts?.overdueCount)}
            isSelected={filters.isOverdue}
            onPress={() => onChange({ isOverdue: !filters.isOverdue || undefined })}
          />
          <Chip
            role="checkbox"
            label={appendCount(t('workOrders.state.open'), counts?.unassignedCount)}
            isSelected={filters.isUnassigned}
            onPress={() =>
              onChange({ isUnassigned: !filters.isUnassigned || undefined, assigneeId: undefined })
            }
          />
        </>
      )}
    </FilterBar>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssignees } from '../../hooks/staff/useAssignees';
import type { StaffReference } from '../../types/api';
import { Badge, Dialog, IconTile, ListCard, ListRow, QueryView } from '../ui';

interface Props {
  projectId: string;
  selectedUserId: string | null | undefined;
  onSelect: (assignee: StaffReference) => void;
  /** Offers to leave the work unassigned. */
  onUnassign?: () => void;
  /** Called on cancel, and after a choice. */
  onClose: () => void;
}

export function AssigneePickerDialog({
  projectId,
  selectedUserId,
  onSelect,
  onUnassign,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const query = useAssignees(projectId);

  function chooseAssignee(assignee: StaffReference | null): void {
    onClose();
    if (assignee) onSelect(assignee);
    else onUnassign?.();
  }

  return (
    <Dialog title={t('common.pickers.assignee')} onClose={onClose}>
      <QueryView query={query}>
        {(assignees) => (
          <ListCard>
            {assignees.map(({ userId, name, role, workOrders }) => (
              <ListRow
                key={userId}
                leading={<IconTile icon={userId === selectedUserId ? 'checkmark' : 'person'} />}
                title={name}
                subtitle={t(`settings.roles.${role}`)}
                trailing={
                  <Badge
                    tone="offline"
                    label={t('common.pickers.openOrderCount', { count: workOrders.openCount })}
                  />
                }
                isSelected={userId === selectedUserId}
                onPress={() => chooseAssignee({ userId, name })}
              />
            ))}
            {onUnassign && (
              <ListRow
                leading={<IconTile icon="person-remove" tone="offline" />}
                title={t('common.unassigned')}
                trailing={false}
                onPress={() => chooseAssignee(null)}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </Dialog>
  );
}

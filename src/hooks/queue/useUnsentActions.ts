import { useTranslation } from 'react-i18next';

import { useQueuedActions } from './useQueue';
import { useAccount } from '../../context/AccountContext';
import { getActionDefinition } from '../../services/queue/actionSender';
import type { PendingAction } from '../../types/queue';
import { canRetryAction, findBlockedActionIds } from '../../utils/queueRules';

export interface UnsentAction {
  action: PendingAction;
  label: string;
  isBlocked: boolean;
  /** Absent if a retry cannot succeed. */
  retry?: () => Promise<void>;
  discard: () => Promise<void>;
}

export function useUnsentActions(): UnsentAction[] {
  const { t } = useTranslation();
  const { queue } = useAccount();
  const actions = useQueuedActions();
  const blockedActionIds = findBlockedActionIds(actions);

  return actions
    .filter((action) => action.status !== 'sent')
    .map((action) => ({
      action,
      label: t(getActionDefinition(action.kind).labelKey),
      isBlocked: blockedActionIds.has(action.id),
      retry: canRetryAction(action) ? () => queue.retry(action.id) : undefined,
      discard: () => queue.discard(action.id),
    }));
}

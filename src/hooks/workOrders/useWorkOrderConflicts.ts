import { useMemo } from 'react';

import { useAccount } from '../../context/AccountContext';
import { findConflicts, type WorkOrderConflict } from '../../utils/workOrderConflicts';
import { useQueuedActions } from '../queue/useQueue';

export function useWorkOrderConflicts(): WorkOrderConflict[] {
  const actions = useQueuedActions();
  return useMemo(() => findConflicts(actions), [actions]);
}

export function useDismissConflict(): (conflict: WorkOrderConflict) => Promise<void> {
  const { queue } = useAccount();
  return async ({ rejectedActions }) => {
    // Newest first, because the queue sends whatever a discarded action no longer blocks.
    for (const { id } of [...rejectedActions].reverse()) await queue.discard(id);
  };
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../context/AccountContext';
import { selectIsOffline, useConnectionStore } from '../../stores/connectionStore';
import { showToast } from '../../stores/toastStore';
import type { ActionKind, ActionOutcome, NewAction, PendingAction } from '../../types/queue';
import { selectUnreflectedActions } from '../../utils/queueRules';

interface Writes {
  /** For field work: resolves once stored. A refusal stays in Settings with the user's input. */
  enqueueAction: <Kind extends ActionKind>(
    action: NewAction<Kind>,
    successMessage?: string,
  ) => Promise<void>;
  /** For forms: waits for the server while online, and rejects if it refuses. */
  submitAction: <Kind extends ActionKind>(
    action: NewAction<Kind>,
    successMessage?: string,
  ) => Promise<ActionOutcome<Kind>>;
}

/** The way in which every business write is made. With a `successMessage`, it shows a toast. */
export function useWrites(): Writes {
  const { t } = useTranslation();
  const { queue } = useAccount();

  function confirmWrite(successMessage: string | undefined, isQueued: boolean): void {
    if (!successMessage) return;
    if (isQueued) showToast(t('queue.savedForLater'), 'queued');
    else showToast(successMessage);
  }

  return {
    async enqueueAction(action, successMessage) {
      await queue.enqueue(action);
      confirmWrite(successMessage, selectIsOffline(useConnectionStore.getState()));
    },
    async submitAction(action, successMessage) {
      const outcome = await queue.submit(action);
      confirmWrite(successMessage, outcome.status === 'queued');
      return outcome;
    },
  };
}

/** Returns every action in the queue, in order: pending, failed and recently sent. */
export function useQueuedActions(): PendingAction[] {
  return useStore(useAccount().queue.store, (state) => state.actions);
}

/**
 * Returns the actions to apply over data that was fetched at `dataUpdatedAt`. The data may already
 * include one whose response was lost, so applying an action twice must change nothing.
 */
export function useUnreflectedActions(dataUpdatedAt: number): PendingAction[] {
  const actions = useQueuedActions();
  return useMemo(() => selectUnreflectedActions(actions, dataUpdatedAt), [actions, dataUpdatedAt]);
}

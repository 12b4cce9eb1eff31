import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useAccount } from '../../context/AccountContext';
import { showErrorToast } from '../../stores/toastStore';
import { useQueuedActions } from '../queue/useQueue';

export interface CompletionDraft {
  loadNote: () => Promise<string | null>;
  saveNote: (note: string) => Promise<void>;
  removeNote: () => Promise<unknown>;
}

function getDraftKey(workOrderId: string): string {
  return `completionNote:${workOrderId}`;
}

/** Returns the storage of the completion note that is being typed for an order. */
export function useCompletionDraft(workOrderId: string): CompletionDraft {
  const { drafts } = useAccount();
  // A note that was typed for a queued order follows it to the alarm's existing order.
  const formerId = useQueuedActions().find(({ idChange }) => idChange?.to === workOrderId)?.idChange
    ?.from;

  return useMemo(() => {
    const key = getDraftKey(workOrderId);
    const formerKey = getDraftKey(formerId ?? workOrderId);
    return {
      loadNote: async () => (await drafts.getItem(key)) ?? drafts.getItem(formerKey),
      saveNote: (note) => drafts.setItem(key, note),
      removeNote: () => Promise.all([drafts.removeItem(key), drafts.removeItem(formerKey)]),
    };
  }, [drafts, workOrderId, formerId]);
}

/** Passes a stored note to `onRestore`, and from then on stores each change of `note`. */
export function useNoteAutosave(
  draft: CompletionDraft,
  note: string,
  onRestore: (note: string) => void,
): void {
  const [isRestored, setIsRestored] = useState(false);
  const restoreNote = useEffectEvent((storedNote: string | null) => {
    if (storedNote && note === '') onRestore(storedNote);
    setIsRestored(true);
  });

  useEffect(() => {
    draft.loadNote().then((storedNote) => restoreNote(storedNote), showErrorToast);
  }, [draft]);
  useEffect(() => {
    if (isRestored) draft.saveNote(note).catch(showErrorToast);
  }, [draft, isRestored, note]);
}

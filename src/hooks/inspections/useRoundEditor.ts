import { useMemo } from 'react';

import { useDraftUpdate, useRoundDrafts } from './useRoundDrafts';
import type { SaveStatus } from '../../stores/roundDraftStore';
import { listImageIds, type AnswerInput, type RoundEntries } from '../../utils/roundAnswers';
import { getServerInstant } from '../../utils/serverClock';

/** No method rejects: `useSaveStatus` reports a failed write. */
export interface RoundEditor {
  retrySave: () => Promise<void>;
  openStop: (stopIndex: number) => void;
  recordScan: (equipmentId: string, stopIndex: number) => void;
  setInput: (answerKey: string, input: AnswerInput) => void;
  updatePhotos: (answerKey: string, update: (imageIds: string[]) => string[]) => Promise<void>;
  setUnreachableReason: (equipmentId: string, reason: string | undefined) => void;
}

export function useSaveStatus(roundId: string): SaveStatus {
  return useRoundDrafts(({ saveStatuses }) => saveStatuses[roundId] ?? 'saved');
}

export function useRoundEditor(roundId: string): RoundEditor {
  const updateDraft = useDraftUpdate(roundId);
  return useMemo(() => createEditor(updateDraft), [updateDraft]);
}

function createEditor(updateDraft: ReturnType<typeof useDraftUpdate>): RoundEditor {
  function updateEntries(update: (entries: RoundEntries) => Partial<RoundEntries>): Promise<void> {
    return updateDraft(({ entries }) => ({ entries: { ...entries, ...update(entries) } }));
  }

  return {
    retrySave: () => updateDraft((draft) => draft),
    openStop: (stopIndex) => void updateEntries(() => ({ stopIndex })),
    recordScan: (equipmentId, stopIndex) =>
      void updateEntries(({ scanTimes }) => ({
        stopIndex,
        scanTimes: { ...scanTimes, [equipmentId]: getServerInstant() },
      })),
    setInput: (answerKey, input) =>
      void updateEntries(({ inputs }) => ({ inputs: { ...inputs, [answerKey]: input } })),
    updatePhotos: (answerKey, update) =>
      updateEntries(({ inputs }) => ({
        inputs: { ...inputs, [answerKey]: update(listImageIds(inputs[answerKey])) },
      })),
    setUnreachableReason: (equipmentId, reason) =>
      void updateEntries(({ unreachableReasons }) => ({
        unreachableReasons: { ...unreachableReasons, [equipmentId]: reason },
      })),
  };
}

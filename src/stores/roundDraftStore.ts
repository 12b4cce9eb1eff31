import { createStore, type StoreApi } from 'zustand';

import { deleteDraft, readDrafts, writeDraft } from './roundDraftStorage';
import type { AccountStorage } from '../services/account/accountStorage';
import { AppError } from '../utils/errors';
import type { RoundDraft } from '../utils/rounds';

export type SaveStatus = 'saving' | 'saved' | 'failed';

export interface RoundDraftState {
  isLoaded: boolean;
  loadError: Error | null;
  /** By round id. */
  drafts: Record<string, RoundDraft>;
  /** By round id. A draft that is unchanged since it was loaded has no status. */
  saveStatuses: Record<string, SaveStatus>;
  loadDrafts: () => Promise<void>;
  /** Updates the state at once. The outcome of the write is reported in `saveStatuses`. */
  saveDraft: (draft: RoundDraft) => Promise<void>;
  removeDraft: (roundId: string) => Promise<void>;
}

/** Creates the store of one account's unsubmitted answers. */
export function createRoundDraftStore(storage: AccountStorage): StoreApi<RoundDraftState> {
  let storedDrafts: Record<string, RoundDraft> = {};
  let lastWrite = Promise.resolve();

  return createStore((set, get) => {
    function setSaveStatus(roundId: string, status: SaveStatus): void {
      set({ saveStatuses: { ...get().saveStatuses, [roundId]: status } });
    }

    async function writeLatestDraft(roundId: string): Promise<void> {
      const draft = get().drafts[roundId];
      if (!draft) {
        delete storedDrafts[roundId];
        return deleteDraft(storage, roundId);
      }
      await writeDraft(storage, draft, storedDrafts[roundId]);
      storedDrafts[roundId] = draft;
      if (get().drafts[roundId] === draft) setSaveStatus(roundId, 'saved');
    }

    function scheduleWrite(roundId: string): Promise<void> {
      lastWrite = lastWrite
        .then(() => writeLatestDraft(roundId))
        .catch(() => setSaveStatus(roundId, 'failed'));
      return lastWrite;
    }

    return {
      isLoaded: false,
      loadError: null,
      drafts: {},
      saveStatuses: {},
      async loadDrafts() {
        if (get().isLoaded) return;
        try {
          storedDrafts = await readDrafts(storage);
          set({ isLoaded: true, loadError: null, drafts: { ...storedDrafts } });
        } catch {
          set({ loadError: new AppError('unknown') });
        }
      },
      saveDraft(draft) {
        const roundId = draft.snapshot.round.id;
        // A failure stays in view until a write succeeds.
        if (get().saveStatuses[roundId] !== 'failed') setSaveStatus(roundId, 'saving');
        set({ drafts: { ...get().drafts, [roundId]: draft } });
        return scheduleWrite(roundId);
      },
      removeDraft(roundId) {
        const drafts = { ...get().drafts };
        delete drafts[roundId];
        set({ drafts });
        return scheduleWrite(roundId);
      },
    };
  });
}

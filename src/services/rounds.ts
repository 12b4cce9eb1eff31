import type { StoreApi } from 'zustand';

import type { Account } from './account/account';
import { createRoundDraftStore, type RoundDraftState } from '../stores/roundDraftStore';

const draftStores = new WeakMap<Account, StoreApi<RoundDraftState>>();

/** Returns the round drafts of `account`, which are loaded on the first call. */
export function getRoundDraftStore(account: Account): StoreApi<RoundDraftState> {
  const store = draftStores.get(account) ?? openRoundDraftStore(account);
  draftStores.set(account, store);
  return store;
}

function openRoundDraftStore({ drafts: storage, queue }: Account): StoreApi<RoundDraftState> {
  const store = createRoundDraftStore(storage);

  // A draft is kept until the server accepts its submission, so a refusal or a discard loses nothing.
  function removeSubmittedDrafts(): void {
    for (const { kind, status, payload } of queue.actions) {
      if (kind !== 'submitRound' || status !== 'sent') continue;
      const { drafts, removeDraft } = store.getState();
      if (payload.path.id in drafts) void removeDraft(payload.path.id);
    }
  }

  queue.store.subscribe(removeSubmittedDrafts);
  void store.getState().loadDrafts().then(removeSubmittedDrafts);
  return store;
}

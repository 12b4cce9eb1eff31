import { createRoundDraftStore } from './roundDraftStore';
import { buildRound } from '../../test/factories/inspections';
import { createAccountStorage } from '../services/account/accountStorage';
import { EMPTY_ENTRIES } from '../utils/roundAnswers';

let storage;
const draft = { snapshot: { round: buildRound(), fetchedAt: 1 }, entries: EMPTY_ENTRIES };
const editedDraft = { ...draft, entries: { ...EMPTY_ENTRIES, stopIndex: 1 } };

async function openStore() {
  const store = createRoundDraftStore(storage);
  await store.getState().loadDrafts();
  return store;
}

beforeEach(() => {
  storage = createAccountStorage('user-1', 'drafts');
  return storage.clear();
});

test('the last of several quick changes is stored', async () => {
  const { saveDraft } = (await openStore()).getState();
  await Promise.all([saveDraft(draft), saveDraft(editedDraft)]);
  expect((await openStore()).getState().drafts).toEqual({ 'round-1': editedDraft });
});

test('a draft does not count as saved while it is being written', async () => {
  const store = await openStore();
  const statuses = [];
  jest
    .spyOn(storage, 'setItem')
    .mockImplementation(async () => void statuses.push(store.getState().saveStatuses['round-1']));
  await store.getState().saveDraft(draft);
  expect([...statuses, store.getState().saveStatuses['round-1']]).toEqual([
    'saving',
    'saving',
    'saved',
  ]);
});

test('an answer does not rewrite the snapshot', async () => {
  const { saveDraft } = (await openStore()).getState();
  await saveDraft(draft);
  const setItem = jest.spyOn(storage, 'setItem');
  await saveDraft(editedDraft);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['round.entries.round-1']);
});

test('a draft of another format version is not loaded', async () => {
  await (await openStore()).getState().saveDraft(draft);
  await storage.setItem('round.entries.round-1', JSON.stringify({ version: 2, value: [] }));
  expect((await openStore()).getState().drafts).toEqual({});
});

test('a removed draft leaves nothing in storage', async () => {
  const { saveDraft, removeDraft } = (await openStore()).getState();
  await saveDraft(draft);
  await removeDraft('round-1');
  expect(await storage.listEntries()).toEqual([]);
});

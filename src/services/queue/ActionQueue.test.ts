import { buildAction, openQueue, queueStorage, runRetries } from '../../../test/queueHarness';
import { AppError } from '../../utils/errors';
import { canRetryAction } from '../../utils/queueRules';

function createRefusingSender(status: number | null, refusedSubject = 'first') {
  return jest.fn(async ({ subject }) => {
    if (subject === refusedSubject) throw new AppError('refused', status);
  });
}

async function runQueue(options, actions = [buildAction('first')]) {
  const queue = await openQueue(options);
  for (const action of actions) await queue.enqueue(action);
  await runRetries();
  return queue;
}

const listStatuses = (queue) => queue.actions.map(({ status }) => status);

test.each([
  [500, 5],
  [null, 5],
  [422, 1],
  [409, 1],
  [403, 1],
])('status %s fails an action after %i attempts', async (status, expectedAttemptCount) => {
  const sendAction = createRefusingSender(status);
  expect(listStatuses(await runQueue({ sendAction }))).toEqual(['failed']);
  expect(sendAction).toHaveBeenCalledTimes(expectedAttemptCount);
});

test.each([
  ['being offline', null, true],
  ['a 401', 401, false],
])('%s uses no attempt', async (_name, status, isOffline) => {
  const queue = await runQueue({
    sendAction: createRefusingSender(status),
    isOffline: () => isOffline,
  });
  expect(queue.actions).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test.each([
  [500, true],
  [422, true],
  [409, false],
  [403, false],
])('after status %i, a retry is offered: %s', async (status, expected) => {
  const queue = await runQueue({ sendAction: createRefusingSender(status) });
  expect(canRetryAction(queue.actions[0])).toBe(expected);
});

test('a new write does not overtake one that is backing off', async () => {
  const sendAction = createRefusingSender(500);
  await runQueue({ sendAction }, [buildAction('first'), buildAction('second')]);
  expect(sendAction.mock.calls.findIndex(([{ subject }]) => subject === 'second')).toBe(5);
});

test('only the actions that depend on a failed one wait', async () => {
  const queue = await runQueue({ sendAction: createRefusingSender(422) }, [
    buildAction('first', ['photo']),
    buildAction('attach', ['photo', 'order']),
    buildAction('complete', ['order']),
    buildAction('unrelated'),
  ]);
  expect(listStatuses(queue)).toEqual(['failed', 'pending', 'pending', 'sent']);
});

test('discarding a failed action releases those that waited', async () => {
  const queue = await runQueue({ sendAction: createRefusingSender(422) }, [
    buildAction('first', ['order']),
    buildAction('second', ['order']),
  ]);
  await queue.discard(queue.actions[0].id);
  await runRetries();
  expect(queue.actions).toMatchObject([{ subject: 'second', status: 'sent' }]);
});

test('later actions move to the record that the server returned for a create', async () => {
  const sendAction = jest.fn(async (_action) => ({ id: 'existing' }));
  await runQueue({ sendAction }, [
    buildAction('create', ['local'], { body: { id: 'local' } }),
    buildAction('start', ['local'], { path: { id: 'local' } }),
  ]);
  expect(sendAction.mock.lastCall[0].payload).toEqual({ path: { id: 'existing' } });
});

test('a refused submit rejects and leaves nothing in the queue', async () => {
  const queue = await openQueue({ sendAction: createRefusingSender(422) });
  await expect(queue.submit(buildAction('first'))).rejects.toMatchObject({ status: 422 });
  expect(await queueStorage.listEntries()).toEqual([]);
});

test('a submit that meets a server error is queued', async () => {
  const queue = await openQueue({ sendAction: createRefusingSender(503) });
  expect(await queue.submit(buildAction('first'))).toEqual({ status: 'queued' });
});

test('a submit stops waiting behind a slow action', async () => {
  const queue = await runQueue({ sendAction: () => new Promise(() => undefined) });
  const outcome = queue.submit(buildAction('second'));
  await runRetries();
  expect(await outcome).toEqual({ status: 'queued' });
});

test('an action that cannot be stored is not accepted', async () => {
  const storage = { ...queueStorage, setItem: () => Promise.reject(new AppError('storage')) };
  const queue = await openQueue({ storage });
  await expect(queue.enqueue(buildAction('first'))).rejects.toMatchObject({ code: 'storage' });
  expect(queue.actions).toEqual([]);
});

test('an action stored in format version 1 is sent after a restart', async () => {
  await queueStorage.setItem(
    'key-1',
    '{"version":1,"action":{"id":"key-1","sequence":1,"createdAt":0,"attempts":0,"status":"pending","kind":"resolveAlarm","payload":{"path":{"id":"a"},"body":{"note":"Fixed"}},"subject":"Pump","recordIds":["a"]}}',
  );
  const sendAction = jest.fn();
  await runQueue({ sendAction }, []);
  expect(sendAction.mock.lastCall[0]).toMatchObject({
    id: 'key-1',
    payload: { body: { note: 'Fixed' } },
  });
});

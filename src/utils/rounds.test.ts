import { applyLocalChanges } from './rounds';
import { buildRound } from '../../test/factories/inspections';

const USER = { userId: 'user-1', name: 'Technician' };
const NO_CHANGES = { user: USER, actions: [], completeStopCounts: {}, now: 0 };
const SUBMISSION = { results: [{ equipmentId: 'equipment-1', itemId: 'vibration', value: 12 }] };

function buildAction(kind, payload = {}, fields = {}) {
  return { kind, payload: { path: { id: 'round-1' }, ...payload }, status: 'pending', ...fields };
}

function applyActions(roundFields, ...actions) {
  return applyLocalChanges(
    { round: buildRound(roundFields), fetchedAt: 0 },
    { ...NO_CHANGES, actions },
  );
}

test.each([
  ['2027-01-09T15:59:59Z', 'scheduled'],
  ['2027-01-09T16:00:00Z', 'overdue'],
])('at %s, a cached round that is due on 9 January in Shanghai is %s', (time, expected) => {
  const snapshot = { round: buildRound({ dueDate: '2027-01-09' }), fetchedAt: 0 };
  expect(applyLocalChanges(snapshot, { ...NO_CHANGES, now: Date.parse(time) }).state).toBe(
    expected,
  );
});

test('a queued start claims an unassigned round', () => {
  expect(
    applyActions({ assigneeId: null, assignee: null }, buildAction('startRound')),
  ).toMatchObject({ state: 'in_progress', assignee: USER });
});

test('a queued assignment shows the new assignee', () => {
  const assignee = { userId: 'user-2', name: 'Colleague' };
  expect(applyActions({}, buildAction('assignRound', { assignee }))).toMatchObject({
    assignee,
    isPending: true,
  });
});

test('a queued submission shows its flags', () => {
  expect(applyActions({}, buildAction('submitRound', { body: SUBMISSION }))).toMatchObject({
    state: 'submitted',
    flagCount: 1,
    isPending: true,
  });
});

test('a refused submission leaves the round open', () => {
  const failure = { status: 422, code: 'unknown_image' };
  expect(
    applyActions(
      {},
      buildAction('submitRound', { body: SUBMISSION }, { status: 'failed', failure }),
    ),
  ).toMatchObject({ state: 'scheduled', failure });
});

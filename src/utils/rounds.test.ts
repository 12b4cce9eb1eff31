import { applyLocalChanges } from './rounds';
import { buildRound } from '../../test/factories/inspections';

const USER = { userId: 'user-1', name: 'Technician' };
const SUBMISSION = { results: [{ equipmentId: 'equipment-1', itemId: 'vibration', value: 12 }] };

function buildAction(kind, payload = {}, fields = {}) {
  return { kind, payload: { path: { id: 'round-1' }, ...payload }, status: 'pending', ...fields };
}

function applyActions(roundFields, ...actions) {
  return applyLocalChanges(
    { round: buildRound(roundFields), fetchedAt: 0 },
    { user: USER, actions, completeStopCounts: {} },
  );
}

test('a cached round is overdue after its due date', () => {
  expect(applyActions({ dueDate: '2020-01-01' }).state).toBe('overdue');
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

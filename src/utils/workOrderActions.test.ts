import { applyWorkOrderActions, isDeliverable } from './workOrderActions';
import { findConflicts } from './workOrderConflicts';
import {
  buildAction,
  buildWorkOrder,
  MANAGER,
  TECHNICIAN,
  UNASSIGNED,
} from '../../test/factories/workOrders';
import type { ActionProgress } from '../types/queue';

const path = { id: 'order-1' };
const getTime = (second: number) => new Date(second * 1000).toISOString();

function buildCreation(body = {}, progress: Partial<ActionProgress> = {}) {
  const { projectId, projectName, timeZone, equipment, assignee, alarm } = buildWorkOrder();
  const payload = {
    body: { ...path, equipmentId: equipment.id, title: 'Fix the leak', ...body },
    display: { projectId, projectName, timeZone, equipment, assignee, alarm },
  };
  return buildAction('createWorkOrder', payload, progress);
}

const buildAssignment = (assignee) =>
  buildAction(
    'assignWorkOrder',
    { path, body: { assigneeId: assignee?.userId ?? null }, display: { assignee } },
    { createdAt: 30_000 },
  );
const buildStart = (second = 0) =>
  buildAction('startWorkOrder', { path }, { createdAt: second * 1000 });
const buildPause = (second = 0) =>
  buildAction('pauseWorkOrder', { path, body: { reason: 'Break' } }, { createdAt: second * 1000 });
const buildCompletion = (second = 0) =>
  buildAction('completeWorkOrder', { path, body: { note: 'Fixed' } }, { createdAt: second * 1000 });
const buildCancellation = () => buildAction('cancelWorkOrder', { path });
const buildPhotoAddition = (imageId = 'image-1') =>
  buildAction('addWorkOrderPhotos', { path, body: { photos: [imageId] } });
const buildUpdate = (version = 1, title = 'New title') =>
  buildAction('updateWorkOrder', { path, body: { version, title } });
const markFailed = (action, code: string, status = 409) => ({
  ...action,
  status: 'failed',
  failure: { status, code },
});

const applyToOrder = (order, ...actions) => applyWorkOrderActions([order], actions, TECHNICIAN)[0];

describe('applyWorkOrderActions', () => {
  test('an order that exists only in the queue goes through its whole life', () => {
    const actions = [
      buildCreation(),
      buildStart(10),
      buildPause(70),
      buildStart(600),
      buildPhotoAddition(),
      buildCompletion(630),
    ];
    expect(applyWorkOrderActions([], actions, TECHNICIAN)).toMatchObject([
      {
        id: 'order-1',
        number: '',
        title: 'Fix the leak',
        state: 'done',
        workedSec: 90,
        runningSince: null,
        finishedAt: getTime(630),
        photos: ['image-1'],
        completer: TECHNICIAN,
        completionNote: 'Fixed',
        isPending: true,
        timeline: ['completed', 'resumed', 'paused', 'started', 'assigned', 'created'].map(
          (kind) => ({ kind }),
        ),
      },
    ]);
  });

  test.each([
    ['manual', {}],
    ['alarm', { alarmId: 'alarm-1' }],
    ['inspection', { roundId: 'round-1' }],
  ])('a queued order has the source %s', (source, body) => {
    expect(applyWorkOrderActions([], [buildCreation(body)], TECHNICIAN)[0].source).toBe(source);
  });

  test('a start runs the timer from the time of the action', () => {
    expect(applyToOrder(buildWorkOrder(), buildStart(10))).toMatchObject({
      state: 'in_progress',
      runningSince: getTime(10),
    });
  });

  test('a reassignment stops the timer', () => {
    expect(applyToOrder(buildWorkOrder(), buildStart(), buildAssignment(MANAGER))).toMatchObject({
      state: 'assigned',
      assignee: MANAGER,
      workedSec: 30,
      runningSince: null,
    });
  });

  test('removing the assignee reopens the order', () => {
    expect(applyToOrder(buildWorkOrder(), buildAssignment(null))).toMatchObject(UNASSIGNED);
  });

  test('an order without an assignee does not start', () => {
    expect(applyToOrder(buildWorkOrder(UNASSIGNED), buildStart()).state).toBe('open');
  });

  test('a device clock behind the start adds no worked time', () => {
    expect(applyToOrder(buildWorkOrder(), buildStart(100), buildPause(40)).workedSec).toBe(0);
  });

  test('a photo is removed', () => {
    const removal = buildAction('removeWorkOrderPhoto', { path: { ...path, imageId: 'image-1' } });
    const order = buildWorkOrder({ photos: ['image-1', 'image-2'] });
    expect(applyToOrder(order, removal).photos).toEqual(['image-2']);
  });

  test('each queued edit advances the version for the next', () => {
    const order = applyToOrder(buildWorkOrder(), buildUpdate(1, 'First'), buildUpdate(2, 'Second'));
    expect(order).toMatchObject({ title: 'Second', version: 3 });
  });

  test("someone else's completion is kept", () => {
    const order = buildWorkOrder({ state: 'done', completer: MANAGER, completionNote: 'Replaced' });
    expect(applyToOrder(order, buildStart(), buildPhotoAddition(), buildCompletion())).toBe(order);
  });

  test('another order is left alone', () => {
    const order = buildWorkOrder({ id: 'order-2' });
    expect(applyToOrder(order, buildStart())).toBe(order);
  });

  test('a sent action applies without the pending mark', () => {
    const order = applyToOrder(buildWorkOrder(), { ...buildStart(), status: 'sent' });
    expect(order).toMatchObject({ state: 'in_progress', isPending: false });
  });

  test("a creation that found the alarm's existing order adds no second one", () => {
    const idChange = { from: 'order-1', to: 'order-2' };
    const orders = applyWorkOrderActions(
      [buildWorkOrder({ id: 'order-2' })],
      [buildCreation({}, { status: 'sent', idChange })],
      TECHNICIAN,
    );
    expect(orders).toMatchObject([{ id: 'order-2', number: 'WO-1001' }]);
  });

  test.each([
    ['creation', buildCreation(), {}],
    ['assignment', buildAssignment(MANAGER), {}],
    ['start', buildStart(), {}],
    ['pause', buildPause(60), { state: 'in_progress', runningSince: getTime(0) } as const],
    ['completion', buildCompletion(), {}],
    ['cancellation', buildCancellation(), {}],
    ['photo', buildPhotoAddition(), {}],
    ['edit', buildUpdate(), {}],
  ])('a repeated %s changes nothing', (_name, action, fields) => {
    const order = applyToOrder(buildWorkOrder(fields), action);
    expect(applyToOrder(order, action)).toEqual(order);
  });
});

test.each([
  ['pending', buildStart(), true],
  ['out of attempts', markFailed(buildStart(), 'http_503', 503), true],
  ['refused', markFailed(buildStart(), 'not_found', 404), false],
  ['sent', { ...buildStart(), status: 'sent' }, false],
])('whether an action that is %s is deliverable', (_name, action, expected) => {
  expect(isDeliverable(action)).toBe(expected);
});

describe('findConflicts', () => {
  test('a refused completion keeps its note', () => {
    const conflicts = findConflicts([markFailed(buildCompletion(), 'work_order_already_done')]);
    expect(conflicts).toMatchObject([{ workOrderId: 'order-1', note: 'Fixed' }]);
  });

  test.each([
    ['work_order_already_done', 409],
    ['work_order_already_cancelled', 409],
    ['not_assignee', 403],
  ])('a start refused with %s takes the photos and note behind it', (code, status) => {
    const actions = [
      markFailed(buildStart(), code, status),
      buildPhotoAddition(),
      buildCompletion(),
    ];
    expect(findConflicts(actions)).toMatchObject([
      { rejectedActions: actions, note: 'Fixed', photos: ['image-1'], hasWaitingActions: false },
    ]);
  });

  test('a refused photo is shown with those behind it', () => {
    const refusedPhoto = markFailed(buildPhotoAddition(), 'work_order_already_done');
    const [conflict] = findConflicts([refusedPhoto, buildPhotoAddition('image-2')]);
    expect(conflict.photos).toEqual(['image-1', 'image-2']);
  });

  test('a completion stays valid behind a start that someone else already made', () => {
    const refusedStart = markFailed(buildStart(), 'work_order_already_started');
    expect(findConflicts([refusedStart, buildCompletion()])).toMatchObject([
      { rejectedActions: [refusedStart], hasWaitingActions: true },
    ]);
  });

  test("another order's actions are not rejected", () => {
    const refusedStart = markFailed(buildStart(), 'work_order_already_done');
    const otherStart = buildAction('startWorkOrder', { path: { id: 'order-2' } });
    expect(findConflicts([refusedStart, otherStart])[0].rejectedActions).toEqual([refusedStart]);
  });

  test('a failure that can be retried is no conflict', () => {
    expect(findConflicts([markFailed(buildCompletion(), 'http_503', 503)])).toEqual([]);
  });
});

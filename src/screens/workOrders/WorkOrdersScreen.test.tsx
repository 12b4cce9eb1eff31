import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findRecord } from '../../../test/coreRoutes';
import { buildAlarm, buildPage, getPastTime } from '../../../test/factories/core';
import {
  buildWorkOrder,
  MANAGER,
  TECHNICIAN,
  UNASSIGNED,
} from '../../../test/factories/workOrders';
import { Refusal } from '../../../test/FakeServer';
import {
  openDestination,
  pressButton,
  selectOption,
  submitDialog,
  typeText,
} from '../../../test/interactions';
import {
  renderApp,
  resizeWindow,
  restartApp,
  server,
  serverData,
  setOnline,
} from '../../../test/renderApp';
import * as api from '../../services/api';
import { useToastStore } from '../../stores/toastStore';
import type { WorkOrderDetail } from '../../types/api';

const COUNTS = { openCount: 2, inProgressCount: 0, overdueCount: 1, unassignedCount: 0 };
const NO_ROUNDS = { todayCount: 0, todaySubmittedCount: 0, overdueCount: 0, unassignedCount: 0 };

let orders: WorkOrderDetail[];

function changeOrder(id: string, changes: Partial<WorkOrderDetail>) {
  const order = findRecord(orders, id);
  if (order.finishedAt) throw new Refusal(409, `work_order_already_${order.state}`);
  return Object.assign(order, changes);
}

function finishOrder(id: string, changes: Partial<WorkOrderDetail>) {
  return changeOrder(id, { state: 'done', finishedAt: getPastTime(0), ...changes });
}

beforeEach(() => {
  orders = [buildWorkOrder()];
  const listUnfinished = () => orders.filter(({ finishedAt }) => !finishedAt);
  server.handle(api.listWorkOrders, () => buildPage(listUnfinished()));
  server.handle(api.getWorkOrder, ({ path }) => findRecord(orders, path.id));
  server.handle(api.getWorkSummary, () => ({ workOrders: COUNTS, rounds: NO_ROUNDS }));
  server.handle(api.listAssignees, () =>
    buildPage([{ ...MANAGER, role: 'manager' as const, workOrders: COUNTS }]),
  );
  server.handle(api.getMyWork, () => ({
    workOrders: listUnfinished().filter(({ assigneeId }) => assigneeId === TECHNICIAN.userId),
    claimableWorkOrders: listUnfinished().filter(({ assigneeId }) => assigneeId === null),
    rounds: [],
    claimableRounds: [],
    isTruncated: false,
  }));
  server.handle(api.createWorkOrder, ({ body: { id, title, alarmId } }) => {
    const existingOrder = alarmId && orders.find((order) => order.alarmId === alarmId);
    if (existingOrder) return existingOrder;
    orders.push(buildWorkOrder({ id, title, number: 'WO-1002' }));
    return orders.at(-1);
  });
  server.handle(api.updateWorkOrder, ({ path, body }) => changeOrder(path.id, body));
  server.handle(api.assignWorkOrder, ({ path, body }) =>
    changeOrder(path.id, { ...body, state: 'assigned' }),
  );
  server.handle(api.startWorkOrder, ({ path }) => changeOrder(path.id, { state: 'in_progress' }));
  server.handle(api.pauseWorkOrder, ({ path }) => changeOrder(path.id, { state: 'paused' }));
  server.handle(api.cancelWorkOrder, ({ path }) => finishOrder(path.id, { state: 'cancelled' }));
  server.handle(api.completeWorkOrder, ({ path }) => finishOrder(path.id, {}));
});

async function openList(options: Parameters<typeof renderApp>[0] = {}) {
  await renderApp(options);
  await openDestination('Work orders');
}

async function openMyWork() {
  await renderApp();
  await openDestination('My work');
}

async function openOrder() {
  await openMyWork();
  await screen.findByText('All available offline');
  await pressButton('Clean the strainer');
}

async function completeOrder(note: string) {
  await pressButton('Complete');
  await typeText('Note', note);
  await submitDialog('Complete');
  await screen.findByText('Completed by Technician');
}

async function waitForBody(call) {
  await waitFor(() => expect(server.listRequests(call)).toHaveLength(1));
  return server.listRequests(call)[0].body;
}

describe('the list', () => {
  beforeEach(() => {
    orders.push(
      buildWorkOrder({ id: 'order-2', title: 'Grease bearings', dueAt: getPastTime(60) }),
    );
  });

  test('opens with only overdue orders from the portfolio', async () => {
    await renderApp({ role: 'manager' });
    await pressButton('1 work order · 0 rounds');
    await screen.findByText('Grease bearings');
    expect(screen.queryByText('Clean the strainer')).toBeNull();
  });

  test('does not truncate the line that names the assignee', async () => {
    changeOrder('order-1', { assignee: { ...MANAGER, name: 'Deputy head of building services' } });
    await openList();
    expect(await screen.findByText(/Deputy head of building services$/)).not.toHaveProp(
      'numberOfLines',
    );
  });

  test('is searched on the device while offline', async () => {
    await openList();
    await screen.findByText('Clean the strainer');
    setOnline(false);
    await typeText('Search title, number or equipment', 'grease');
    await waitFor(() => expect(screen.queryAllByText('Clean the strainer').length).toBe(0));
    expect(screen.getByText('Grease bearings')).toBeOnTheScreen();
  });
});

describe('a manager', () => {
  beforeEach(() => openList({ role: 'manager', size: 'tablet' }));

  test('creates an order, which replaces the form', async () => {
    await pressButton('New work order');
    await pressButton('Equipment Choose');
    await submitDialog('Chiller 1');
    await typeText('Title', 'Fix the leak');
    await selectOption('Priority', 'High');
    await pressButton('Create work order');
    await screen.findByRole('heading', { name: 'Work order WO-1002' });
    expect(await waitForBody(api.createWorkOrder)).toMatchObject({
      equipmentId: 'equipment-1',
      title: 'Fix the leak',
      priority: 'high',
    });
  });

  test('reassigns an order', async () => {
    await pressButton('Technician');
    await submitDialog('Site manager');
    expect(await waitForBody(api.assignWorkOrder)).toMatchObject({ assigneeId: MANAGER.userId });
  });

  test('cancels an order', async () => {
    await pressButton('Cancel order');
    await submitDialog('Cancel order');
    expect(await screen.findByText('No open work orders')).toBeOnTheScreen();
  });

  test('saves an edit with the version from which it began', async () => {
    await pressButton('Edit');
    await typeText('Title', 'Replace the strainer');
    changeOrder('order-1', { version: 2, number: 'WO-2001' });
    server.emitEvent('workOrder:update');
    await screen.findByText('WO-2001');
    await pressButton('Save');
    expect(await waitForBody(api.updateWorkOrder)).toMatchObject({
      title: 'Replace the strainer',
      version: 1,
    });
  });
});

test('an order is claimed, started and paused offline, and sent on reconnect', async () => {
  orders = [buildWorkOrder(UNASSIGNED)];
  await openOrder();
  setOnline(false);
  await pressButton('Claim this order');
  await pressButton('Start work');
  await pressButton('Pause');
  await pressButton('Waiting for parts');
  await submitDialog('Pause');
  await screen.findByRole('button', { name: 'Resume work' });
  setOnline(true);
  expect(await waitForBody(api.pauseWorkOrder)).toEqual({
    reason: 'Waiting for parts',
    performedAt: expect.any(String),
  });
});

test('completing without a note is blocked', async () => {
  await openOrder();
  await pressButton('Complete');
  await submitDialog('Complete');
  expect(await screen.findByText('Write a note to complete the order')).toBeOnTheScreen();
});

test('the completion offers to resolve the alarm', async () => {
  serverData.alarms = [buildAlarm()];
  orders = [buildWorkOrder({ alarmId: 'alarm-1' })];
  await openOrder();
  await pressButton('Complete');
  fireEvent(await screen.findByLabelText('Also resolve the alarm'), 'valueChange', true);
  await typeText('Note', 'Cleaned');
  await submitDialog('Complete');
  expect(await waitForBody(api.completeWorkOrder)).toMatchObject({ resolveAlarm: true });
});

test('a queued completion that resolves the alarm clears the badge of Alarms', async () => {
  serverData.alarms = [buildAlarm()];
  orders = [buildWorkOrder({ alarmId: 'alarm-1', alarm: buildAlarm() })];
  await openOrder();
  setOnline(false);
  await pressButton('Complete');
  fireEvent(await screen.findByLabelText('Also resolve the alarm'), 'valueChange', true);
  await typeText('Note', 'Cleaned');
  resizeWindow('tablet');
  await screen.findByRole('tab', { name: 'Alarms, 1 not acknowledged' });
  await submitDialog('Complete');
  expect(await screen.findByRole('tab', { name: 'Alarms' })).toHaveAccessibleName('Alarms');
});

test('a refused completion is not confirmed beside its notice', async () => {
  await openOrder();
  await pressButton('Complete');
  await typeText('Note', 'Cleaned');
  finishOrder('order-1', { state: 'cancelled' });
  await submitDialog('Complete');
  await screen.findByText('This order was cancelled');
  expect(useToastStore.getState().toast).toBeNull();
});

test('a typed completion note survives a restart offline', async () => {
  await openOrder();
  setOnline(false);
  await pressButton('Complete');
  await typeText('Note', 'Half written');
  await screen.findByDisplayValue('Half written');
  await restartApp();
  await openDestination('My work');
  await pressButton('Clean the strainer');
  await pressButton('Complete');
  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
});

test("an order created offline becomes the alarm's existing order", async () => {
  serverData.alarms = [buildAlarm()];
  await renderApp();
  await openDestination('Alarms');
  await pressButton('Temperature high');
  setOnline(false);
  await pressButton('Create work order');
  await pressButton('Open work order');
  await pressButton('Claim this order');
  await pressButton('Start work');
  await screen.findByText('In progress');
  changeOrder('order-1', { alarmId: 'alarm-1', ...UNASSIGNED });
  setOnline(true);
  expect(await screen.findByRole('heading', { name: 'Work order WO-1001' })).toBeOnTheScreen();
  await waitFor(() => expect(orders).toMatchObject([{ state: 'in_progress' }]));
});

describe('a completion that waits behind a refused start', () => {
  beforeEach(async () => {
    await openOrder();
    setOnline(false);
    await pressButton('Start work');
    await screen.findByText('In progress');
    await completeOrder('Cleaned and refitted');
  });

  test('shows on My work after a restart, with the completer and the own note', async () => {
    finishOrder('order-1', { completer: MANAGER });
    setOnline(true);
    await screen.findByText('Your note');
    await restartApp();
    await openDestination('My work');
    await screen.findByText('Site manager already completed this order');
    expect(screen.getByText('Cleaned and refitted')).toBeOnTheScreen();
  });

  test('does not count as waiting to send', async () => {
    finishOrder('order-1', { completer: MANAGER });
    setOnline(true);
    await screen.findByText('Your note');
    await pressButton('Back');
    expect(await screen.findByLabelText('Waiting to send 0')).toBeOnTheScreen();
  });

  test('is never sent once its notice is dismissed', async () => {
    finishOrder('order-1', { state: 'cancelled' });
    setOnline(true);
    await screen.findByText('This order was cancelled');
    await pressButton('Dismiss');
    await submitDialog('Dismiss');
    await waitFor(() => expect(screen.queryAllByText('This order was cancelled').length).toBe(0));
    await pressButton('Back');
    await openDestination('Settings');
    await screen.findByText('Everything is sent');
    expect(server.listRequests(api.completeWorkOrder)).toEqual([]);
  });
});

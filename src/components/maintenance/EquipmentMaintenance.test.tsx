import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, getPastTime } from '../../../test/factories/core';
import { buildRound } from '../../../test/factories/inspections';
import { buildMaintenancePlan, buildMaintenanceWindow } from '../../../test/factories/maintenance';
import { buildWorkOrder } from '../../../test/factories/workOrders';
import {
  openDestination,
  pressButton,
  pressControl,
  submitDialog,
  typeText,
} from '../../../test/interactions';
import { renderApp, server, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

async function openEquipment(role: 'manager' | 'technician' = 'manager') {
  await renderApp({ role, size: 'tablet' });
  await openDestination('Equipment');
  await screen.findByText('Take an oil sample');
}

beforeEach(() => {
  server.handle(api.listMaintenancePlans, () => buildPage([buildMaintenancePlan()]));
  server.handle(api.listMaintenanceWindows, () => buildPage([]));
});

test('the history places an old order after the rounds of a later page', async () => {
  const buildRecord = (index: number) =>
    buildRound({
      id: `round-${index}`,
      name: `Record ${index}`,
      submittedAt: getPastTime(index * 60),
    });
  const workOrder = buildWorkOrder({ title: 'Record 3', createdAt: getPastTime(3600) });
  server.handle(api.listWorkOrders, () => buildPage([workOrder]));
  server.handle(api.listRounds, ({ query }) =>
    query.cursor ? buildPage([buildRecord(2)]) : { items: [buildRecord(1)], nextCursor: 'next' },
  );
  await openEquipment();
  await screen.findByText('Record 1');
  expect(screen.queryByText('Record 3')).toBeNull();
  await pressButton('Show more');
  await screen.findByText('Record 3');
  const titles = screen.getAllByText(/^Record/).map(({ props }) => props.children);
  expect(titles).toEqual(['Record 1', 'Record 2', 'Record 3']);
});

test('a round shows only the flags of this equipment', async () => {
  server.handle(api.listWorkOrders, () => buildPage([]));
  server.handle(api.listRounds, () => buildPage([buildRound({ flagCount: 5, stopFlagCount: 2 })]));
  await openEquipment();
  expect(await screen.findByText('2 flags')).toBeOnTheScreen();
});

test('a technician sees plans and planned work, but cannot change them', async () => {
  server.handle(api.listMaintenanceWindows, () => buildPage([buildMaintenanceWindow()]));
  await openEquipment('technician');
  await screen.findByText('Planned work on Chiller 1');
  expect(
    screen.queryByRole('button', { name: /End now|Add plan|oil sample|Start planned work/ }),
  ).toBeNull();
});

test('a window started offline shows at once and is sent on reconnect', async () => {
  server.handle(api.createMaintenanceWindow, ({ body }) => buildMaintenanceWindow(body));
  await openEquipment();
  setOnline(false);
  await pressButton(/Start planned work/);
  await pressControl('radio', 'Whole building');
  await submitDialog('Start now');
  await screen.findByText('Planned work on Tower A');
  expect(screen.getByText('To send')).toBeOnTheScreen();
  setOnline(true);
  await waitFor(() =>
    expect(server.listRequests(api.createMaintenanceWindow)).toMatchObject([
      { body: { buildingId: 'building-1' } },
    ]),
  );
});

test('a plan is edited with its version', async () => {
  server.handle(api.updateMaintenancePlan, () => buildMaintenancePlan());
  await openEquipment();
  await pressButton(/Take an oil sample/);
  await typeText('Repeat every', '6');
  await submitDialog('Save');
  await screen.findByText('Plan saved');
  expect(server.listRequests(api.updateMaintenancePlan)).toMatchObject([
    { body: { intervalCount: 6, version: 1 } },
  ]);
});

test('a plan deleted offline leaves the list at once', async () => {
  await openEquipment();
  setOnline(false);
  await pressButton(/Take an oil sample/);
  await pressButton('Delete maintenance plan');
  await pressButton('Delete');
  expect(await screen.findByText(/A plan creates a work order/)).toBeOnTheScreen();
});

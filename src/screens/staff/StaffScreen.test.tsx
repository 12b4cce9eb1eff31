import { screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/core';
import { buildStaff, buildWorkload } from '../../../test/factories/staff';
import { Refusal } from '../../../test/FakeServer';
import {
  openDestination,
  pressButton,
  pressControl,
  submitDialog,
  typeText,
} from '../../../test/interactions';
import { renderApp, server, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

let staff = buildStaff();

async function openDirectory(size: 'phone' | 'tablet' = 'tablet') {
  await renderApp({ role: 'admin', size });
  await openDestination('Staff');
  await screen.findByRole('button', { name: /Night technician/ });
}

async function sendInvitation() {
  await pressButton('Invite');
  await typeText('Name', 'Day technician');
  await typeText('Email', 'day@example.com');
  await pressButton('Send invitation');
}

beforeEach(() => {
  staff = buildStaff();
  server.handle(api.listStaff, () => buildPage([staff]));
  server.handle(api.getStaff, () => staff);
  server.handle(api.updateStaff, ({ body }) => {
    if (body.version !== staff.version) throw new Refusal(409, 'stale_version');
    return Object.assign(staff, body, { version: staff.version + 1 });
  });
  server.handle(api.previewUnassignment, () => ({
    workOrderCount: 3,
    roundCount: 1,
    templateCount: 0,
    planCount: 0,
  }));
});

test('the workload is listed busiest first', async () => {
  server.handle(api.listWorkloads, () =>
    buildPage([buildWorkload('A'), buildWorkload('B', { openCount: 4, overdueCount: 1 })]),
  );
  await renderApp({ role: 'manager' });
  await openDestination('Staff');
  const rows = await screen.findAllByRole('button', { name: /^[AB]: / });
  expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
    'B: 4 open, 0 in progress, 1 overdue',
    'A: 0 open, 0 in progress, 0 overdue',
  ]);
});

test('a manager has no controls for managing staff', async () => {
  await renderApp({ role: 'manager' });
  await openDestination('Staff');
  await screen.findByText('Work orders per technician, busiest first');
  expect(screen.queryByRole('radio', { name: 'People' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
});

test('a workload row opens the orders of its technician', async () => {
  server.handle(api.listWorkloads, () => buildPage([buildWorkload('A', { openCount: 1 })]));
  server.handle(api.listWorkOrders, () => buildPage([]));
  await renderApp({ role: 'manager' });
  await openDestination('Staff');
  await pressButton(/^A: /);
  await waitFor(() =>
    expect(server.listRequests(api.listWorkOrders).at(-1).query.assigneeId).toBe('A'),
  );
});

test('a duplicate email is reported in the form', async () => {
  server.handle(api.inviteStaff, () => {
    throw new Refusal(409, 'duplicate_email', 'email');
  });
  await openDirectory();
  await sendInvitation();
  expect(await screen.findByText(/already has this email/)).toBeOnTheScreen();
});

test('an invitation made offline is listed at once', async () => {
  await openDirectory();
  setOnline(false);
  await sendInvitation();
  await screen.findByText('To send');
  expect(screen.getByText('day@example.com')).toBeOnTheScreen();
});

test('an invitation is resent to a person who has not signed in', async () => {
  staff.lastSignedInAt = null;
  server.handle(api.resendInvitation, () => staff);
  await openDirectory();
  await pressButton('Resend invitation');
  expect(await screen.findByText('Invitation sent to night@example.com')).toBeOnTheScreen();
});

test('deactivating counts the unassigned work first', async () => {
  await openDirectory('phone');
  await pressButton(/Night technician/);
  await pressButton('Deactivate');
  await screen.findByText(/3 work orders • 1 inspection round$/);
  expect(staff.active).toBe(true);
  await submitDialog('Deactivate');
  await screen.findByText('Night technician is deactivated');
  expect(staff.active).toBe(false);
});

test('a reduced scope is saved only after a confirmation', async () => {
  await openDirectory();
  await pressButton('Edit');
  await pressControl('checkbox', /Riverside Tower/);
  await pressButton('Save');
  await screen.findByText(/3 work orders/);
  expect(staff.projectIds).toEqual(['project-1']);
  await submitDialog('Reduce access');
  await screen.findByText('Saved');
  expect(staff.projectIds).toEqual([]);
});

test('a project that another admin deletes leaves the person’s scope', async () => {
  await openDirectory();
  await screen.findByText('Shanghai');
  staff.projectIds = [];
  server.emitEvent('setup:update', { projectId: 'project-1' });
  expect(await screen.findByText(/^Without a project/)).toBeOnTheScreen();
});

test('an edit does not overwrite a change made while the form was open', async () => {
  await openDirectory();
  await pressButton('Edit');
  await typeText('Name', 'Renamed here');
  staff = buildStaff({ name: 'Renamed elsewhere', version: 2 });
  server.emitEvent('access:update');
  await screen.findAllByText('Renamed elsewhere', { includeHiddenElements: true });
  await pressButton('Save');
  expect(await screen.findByText(/Nothing was overwritten/)).toBeOnTheScreen();
});

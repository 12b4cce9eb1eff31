import { screen } from '@testing-library/react-native';

import { buildEquipment, buildPage, buildProject } from '../../../test/factories/core';
import { buildRound, buildTemplate } from '../../../test/factories/inspections';
import { Refusal } from '../../../test/FakeServer';
import { openDestination, pressButton, submitDialog, typeText } from '../../../test/interactions';
import { renderApp, server, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

const ORDER_COUNTS = { openCount: 0, inProgressCount: 0, overdueCount: 0, unassignedCount: 0 };
const WORK_SUMMARY = {
  workOrders: ORDER_COUNTS,
  rounds: { todayCount: 5, todaySubmittedCount: 3, overdueCount: 1, unassignedCount: 0 },
};

test("the dashboard shows the progress of today's rounds", async () => {
  server.handle(api.getDashboard, () => ({
    statusCounts: buildProject().statusCounts,
    buildings: [],
    latestAlarms: [],
  }));
  server.handle(api.getWorkSummary, () => WORK_SUMMARY);
  await renderApp({ role: 'manager' });
  await pressButton(/Riverside Tower/);
  expect(
    await screen.findByRole('progressbar', { name: "Today's inspections" }),
  ).toHaveAccessibilityValue({ now: 60 });
});

test("the portfolio's overdue total opens the overdue rounds", async () => {
  server.handle(api.getWorkSummary, () => WORK_SUMMARY);
  await renderApp({ role: 'manager' });
  await openDestination('Inspections');
  await openDestination('Portfolio');
  await pressButton('0 work orders · 1 round');
  expect(await screen.findByRole('radio', { name: 'Overdue 1' })).toBeChecked();
});

test('a manager assigns a round beside the list', async () => {
  const round = buildRound({ assigneeId: null, assignee: null });
  server.handle(api.listRounds, () => buildPage([round]));
  server.handle(api.getRound, () => round);
  server.handle(api.assignRound, () => round);
  server.handle(api.listAssignees, () =>
    buildPage([
      { userId: 'user-2', name: 'Colleague', role: 'technician', workOrders: ORDER_COUNTS },
    ]),
  );
  await renderApp({ role: 'manager', size: 'tablet' });
  await openDestination('Inspections');
  await pressButton('Assign');
  await pressButton('Colleague');
  await screen.findByText('Assigned to Colleague');
  expect(server.listRequests(api.assignRound)[0].body).toEqual({ assigneeId: 'user-2' });
});

describe('templates', () => {
  const template = buildTemplate({
    version: 3,
    equipment: [buildEquipment(), buildEquipment({ id: 'equipment-2', name: 'Pump 2' })],
  });

  beforeEach(async () => {
    server.handle(api.listTemplates, () => buildPage([template]));
    server.handle(api.getTemplate, () => template);
    server.handle(api.updateTemplate, () => template);
    await renderApp({ role: 'admin' });
    await openDestination('Inspections');
    await pressButton('Templates');
  });

  test('a new template needs a check and a route', async () => {
    await pressButton('New template');
    await pressButton('Create template');
    expect(await screen.findByText('Add at least one check')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one piece of equipment')).toBeOnTheScreen();
  });

  test('an edit sends the reordered route with its version', async () => {
    await pressButton('Chiller room daily');
    await pressButton('Move Pump 2 up');
    await pressButton('Save');
    await screen.findByText('Template saved');
    expect(server.listRequests(api.updateTemplate)[0].body).toMatchObject({
      version: 3,
      equipmentIds: ['equipment-2', 'equipment-1'],
      items: template.items,
    });
  });

  test('a stale edit is refused and keeps its input', async () => {
    server.handle(api.updateTemplate, () => {
      throw new Refusal(409, 'stale_version');
    });
    await pressButton('Chiller room daily');
    await typeText('Name', 'Plant daily');
    await pressButton('Save');
    await screen.findByText(/Someone else changed this/);
    expect(screen.getByDisplayValue('Plant daily')).toBeOnTheScreen();
  });

  test('an edit made offline shows in the list', async () => {
    await pressButton('Chiller room daily');
    await typeText('Name', 'Plant daily');
    setOnline(false);
    await pressButton('Save');
    await screen.findByText('To send');
    expect(screen.getByText('Plant daily')).toBeOnTheScreen();
  });

  test('deleting returns to the list without asking about unsaved changes', async () => {
    server.handle(api.deleteTemplate, () => server.handle(api.listTemplates, () => buildPage([])));
    await pressButton('Chiller room daily');
    await typeText('Name', 'Plant daily');
    await pressButton('Delete template');
    await submitDialog('Delete');
    expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
  });
});

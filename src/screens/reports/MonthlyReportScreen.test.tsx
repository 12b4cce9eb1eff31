import { screen } from '@testing-library/react-native';

import { buildProject } from '../../../test/factories/core';
import { buildEnergyReport } from '../../../test/factories/energy';
import { buildMonthlyReport } from '../../../test/factories/reports';
import { Refusal } from '../../../test/FakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp, server } from '../../../test/renderApp';
import * as api from '../../services/api';

beforeEach(async () => {
  server.handle(api.getDashboard, () => ({
    statusCounts: buildProject().statusCounts,
    buildings: [],
    latestAlarms: [],
  }));
  server.handle(api.getEnergy, () => buildEnergyReport());
  server.handle(api.getMonthlyReport, () => buildMonthlyReport());
  await renderApp({ role: 'manager' });
  await pressButton('Riverside Tower');
  await pressButton('Monthly report');
  await screen.findByText('Alarms by system');
});

test('an unfinished month says so', () => {
  expect(screen.getByText(/^This month is not over yet/)).toBeOnTheScreen();
});

test('a future month cannot be opened', () => {
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('a figure with nothing to measure is a dash', () => {
  expect(screen.getByLabelText('Median time to resolve —')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Rounds done on time —/)).toBeOnTheScreen();
});

test('the share on time leaves out work that is not due yet', () => {
  expect(screen.getByLabelText('Work orders done on time 75 % 3 of 4')).toBeOnTheScreen();
});

test('energy has a change only where the previous month is complete', () => {
  expect(screen.getByText(/^[+−][\d.]+%$/)).toHaveTextContent('+20%');
  expect(screen.getByText('Same span: Partial data')).toBeOnTheScreen();
});

test('the report of a project that is deleted meanwhile is withdrawn', async () => {
  server.handle(api.getMonthlyReport, () => {
    throw new Refusal(404, 'not_found');
  });
  server.emitEvent('setup:update', { projectId: 'project-1' });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('the month in view is the one that is mailed', async () => {
  server.handle(api.emailMonthlyReport, () => ({ email: 'user@example.com' }));
  await pressButton('Previous month');
  await pressButton('Email me this report');
  await screen.findByText('The report is on its way to user@example.com');
  const reportRequests = server.listRequests(api.getMonthlyReport);
  const [{ body }] = server.listRequests(api.emailMonthlyReport);
  expect(body).toEqual(reportRequests.at(-1).query);
  expect(body).not.toEqual(reportRequests[0].query);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/core';
import {
  buildComparison,
  buildCorrection,
  buildEnergyReport,
  buildOpeningHours,
  buildRate,
} from '../../../test/factories/energy';
import { Refusal } from '../../../test/FakeServer';
import {
  openDestination,
  pressButton,
  pressControl,
  selectOption,
  submitDialog,
  typeText,
} from '../../../test/interactions';
import { renderApp, server, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';
import type { Role } from '../../types/api';

beforeEach(() => {
  const total = { consumption: 9840, previousConsumption: 10271, changePercent: -4.2 };
  server.handle(api.getEnergyToday, () => ({
    total,
    projects: [{ ...total, projectId: 'project-1' }],
  }));
  server.handle(api.getEnergy, () => buildEnergyReport());
  server.handle(api.getOpeningHours, buildOpeningHours);
  server.handle(api.listEnergyCorrections, () => buildPage([]));
  server.handle(api.listEnergyRates, () => buildPage([buildRate()]));
});

async function openEnergy(role: Role = 'manager') {
  await renderApp({ role, size: 'tablet' });
  await openDestination('Energy');
}

function expectRequest(call, expectedRequest) {
  return waitFor(() => expect(server.listRequests(call).at(-1)).toMatchObject(expectedRequest));
}

test.each([
  [{ previousConsumption: 150, changePercent: -20 }, '−20 % Same span: 150 kWh'],
  [{ previousConsumption: 0 }, '— Same span: 0 kWh'],
  [{ previousConsumption: null }, '— Same span: No data'],
  [{ isPreviousPartial: true }, '— Same span: Partial data'],
])('the comparison %j reads "%s"', async (fields, expectedText) => {
  server.handle(api.getEnergy, () => buildEnergyReport({ comparison: buildComparison(fields) }));
  await openEnergy();
  const labelPattern = new RegExp(`^Compared with \\w+ ${expectedText}$`);
  expect(await screen.findByLabelText(labelPattern)).toBeOnTheScreen();
});

test('the share outside opening hours names the open days', async () => {
  await openEnergy();
  const label = 'Outside opening hours 31 % Mon–Fri 08:00–18:00';
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('an open screen fetches its total again within 10 seconds', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  await openEnergy();
  await screen.findByLabelText(/^Consumption 120 kWh/);
  server.handle(api.getEnergy, () => buildEnergyReport({ totalConsumption: 125 }));
  act(() => jest.advanceTimersByTime(10_000));
  jest.useRealTimers();
  expect(await screen.findByLabelText(/^Consumption 125 kWh/)).toBeOnTheScreen();
});

test('a day without data differs from a day of 0', async () => {
  await openEnergy();
  expect(await screen.findByLabelText('Sat 1 Mar · 0 kWh')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sun 2 Mar · No data')).toBeOnTheScreen();
});

test.each(['Bar', 'Line'])('the tooltip of the %s chart opens its day', async (chartStyle) => {
  await openEnergy();
  await pressControl('radio', chartStyle);
  fireEvent(await screen.findByTestId('energy-chart'), 'layout', {
    nativeEvent: { layout: { width: 600, height: 260 } },
  });
  await pressButton(/^Mon 3 Mar/);
  expect(await screen.findByText('95 kWh')).toBeOnTheScreen();
  await pressButton('View day');
  await expectRequest(api.getEnergy, {
    query: { interval: 'hour', from: '2025-03-03', to: '2025-03-03' },
  });
});

test('changing the energy type clears the chosen meter', async () => {
  await openEnergy();
  await pressButton('Chiller plant 40 kWh');
  await expectRequest(api.getEnergy, { query: { pointId: 'meter-2' } });
  await pressControl('radio', 'Water');
  await expectRequest(api.getEnergy, { query: { type: 'water' } });
  expect(server.listRequests(api.getEnergy).at(-1).query.pointId).toBeUndefined();
});

test.each([
  ['admin', 'Add a meter'],
  ['manager', 'Ask your administrator to add this project’s meters.'],
] as const)('without meters, the %s is told the next step', async (role, expectedText) => {
  server.handle(api.getEnergy, () => buildEnergyReport({ meters: [] }));
  await openEnergy(role);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('"Add a meter" starts a meter of the selected energy type', async () => {
  server.handle(api.getEnergy, () => buildEnergyReport({ meters: [] }));
  server.handle(api.listPoints, () => buildPage([]));
  await openEnergy('admin');
  await pressControl('radio', 'Water');
  await pressButton('Add a meter');
  await pressButton(/Chiller 1/);
  expect(await screen.findByText(/^Converts the counter to m³/)).toBeOnTheScreen();
});

test('a flagged day is corrected only with a reason', async () => {
  server.handle(api.createEnergyCorrection, () => buildCorrection());
  await openEnergy();
  await pressButton('Correct');
  await typeText('Actual consumption', '95,5');
  await submitDialog('Save correction');
  await screen.findByText('Give a reason for the correction');
  await pressButton('Meter replaced');
  await submitDialog('Save correction');
  await expectRequest(api.createEnergyCorrection, {
    body: { pointId: 'meter-1', day: '2025-03-03', consumption: 95.5, reason: 'Meter replaced' },
  });
});

test('a refused reversal says why', async () => {
  server.handle(api.listEnergyCorrections, () => buildPage([buildCorrection()]));
  server.handle(api.revertEnergyCorrection, () => {
    throw new Refusal(409, 'correction_reverted');
  });
  await openEnergy();
  await pressButton('Revert');
  await screen.findByText('Revert the correction of 3 Mar · Main meter?');
  await submitDialog('Revert');
  expect(await screen.findByText(/already been reverted/)).toBeOnTheScreen();
});

test('opening hours are saved with the version that was edited', async () => {
  server.handle(api.setOpeningHours, buildOpeningHours);
  await openEnergy();
  await pressButton('Energy settings');
  await pressButton('Edit');
  await selectOption('Closes', '24:00');
  await pressControl('checkbox', 'Sat');
  await pressButton('Save');
  await expectRequest(api.setOpeningHours, {
    body: { opensAtMinute: 480, closesAtMinute: 1440, weekdays: [1, 2, 3, 4, 5, 6], version: 3 },
  });
});

async function fillEmissionFactor(value: string) {
  await openEnergy();
  await pressButton('Energy settings');
  await pressButton('Add factor');
  await typeText('kg of CO₂ per kWh', value);
}

test('an emission factor is sent without a currency', async () => {
  server.handle(api.createEnergyRate, ({ body }) => buildRate(body));
  await fillEmissionFactor('0.5703');
  await submitDialog('Save');
  await expectRequest(api.createEnergyRate, {
    body: { kind: 'emission_factor', value: 0.5703, currency: null },
  });
});

test('an emission factor added offline is listed at once', async () => {
  await fillEmissionFactor('0.5703');
  setOnline(false);
  await submitDialog('Save');
  expect(await screen.findByText('0.5703 kg CO₂/kWh')).toBeOnTheScreen();
});

test('the portfolio total opens the hours of today', async () => {
  await renderApp({ role: 'manager' });
  await pressButton('4.2% less than yesterday by now');
  await expectRequest(api.getEnergy, { query: { interval: 'hour', type: 'electricity' } });
});

test('a technician sees the energy of today without a link', async () => {
  await renderApp({ role: 'technician' });
  expect(await screen.findByText('9,840 kWh today')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Electricity today' })).toBeNull();
});

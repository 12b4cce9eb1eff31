import { screen, waitFor } from '@testing-library/react-native';

import { buildAlarm, buildPage, getPastTime } from '../../../test/factories/core';
import { buildEarlyWarning } from '../../../test/factories/earlyWarnings';
import { openDestination, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, server, serverData, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

const TITLE = 'Temperature is unusually high';
const SENTENCE = `${TITLE} for the time of day`;

let warning = buildEarlyWarning();

async function openAlarms(size: 'phone' | 'tablet' = 'phone') {
  await renderApp({ size });
  await openDestination('Alarms');
  await screen.findByRole('heading', { name: 'Early warnings' });
}

beforeEach(() => {
  warning = buildEarlyWarning();
  server.handle(api.listEarlyWarnings, () =>
    buildPage(warning.dismissedAt || warning.endedAt ? [] : [warning]),
  );
  server.handle(api.getEarlyWarning, () => warning);
  server.handle(api.listEarlyWarningPeriods, () => buildPage([warning]));
  server.handle(api.dismissEarlyWarning, () =>
    Object.assign(warning, { dismissedAt: getPastTime(0) }),
  );
});

test('a warning opens beside the alarms in a wide window', async () => {
  serverData.alarms = [buildAlarm()];
  await openAlarms('tablet');
  await pressButton(TITLE);
  expect(await screen.findByRole('heading', { name: SENTENCE })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Temperature high' })).toBeOnTheScreen();
});

test('warnings are not listed under resolved alarms', async () => {
  await openAlarms();
  await pressControl('radio', 'Resolved');
  await screen.findByText('No resolved alarms');
  expect(screen.queryByText('Early warnings')).toBeNull();
});

test('the next page of warnings is loaded on request', async () => {
  server.handle(api.listEarlyWarnings, ({ query }) =>
    query.cursor
      ? buildPage([buildEarlyWarning({ id: 'warning-2', kind: 'low' })])
      : { items: [warning], nextCursor: 'page-2' },
  );
  await openAlarms();
  await pressButton('Show more');
  expect(await screen.findByText('Temperature is unusually low')).toBeOnTheScreen();
});

test('a warning that ends while it is open is marked as ended', async () => {
  await openAlarms();
  await pressButton(TITLE);
  await screen.findByText('Early warning period');
  warning.endedAt = getPastTime(0);
  server.emitEvent('earlyWarning:update');
  expect(await screen.findByText('Ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

test('a dismissal made offline shows at once, and is sent on reconnect', async () => {
  await openAlarms();
  setOnline(false);
  await pressButton(TITLE);
  await pressButton('Dismiss');
  expect(await screen.findByText('To send')).toBeOnTheScreen();
  setOnline(true);
  await waitFor(() => expect(server.listRequests(api.dismissEarlyWarning)).toHaveLength(1));
});

test.each([
  ['lists its warning', TITLE],
  ['shades its trend', 'Early warning period'],
])('equipment detail %s', async (_name, expectedText) => {
  await renderApp();
  await openDestination('Equipment');
  await pressButton('Chiller 1');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

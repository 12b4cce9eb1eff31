import { screen, waitFor } from '@testing-library/react-native';

import { buildBuilding, buildPage, buildProject } from '../../test/factories/core';
import { pressButton, typeText } from '../../test/interactions';
import { renderApp, server } from '../../test/renderApp';
import * as api from '../services/api';

test('leaving a form during its submit closes no other screen', async () => {
  const project = buildProject();
  let sendResponse;
  server.handle(api.getProject, () => project);
  server.handle(api.getDashboard, () => ({ ...project, buildings: [], latestAlarms: [] }));
  server.handle(api.listGateways, () => buildPage([]));
  server.handle(api.createBuilding, () => new Promise((resolve) => (sendResponse = resolve)));
  await renderApp({ role: 'admin' });
  await pressButton('Riverside Tower');
  await pressButton('Set up');
  await pressButton('Add building');
  await typeText('Building name', 'Tower B');
  await typeText('Floors above ground', '3');
  await pressButton('Save');
  await waitFor(() => expect(sendResponse).toBeDefined());

  await pressButton('Back');
  sendResponse(buildBuilding());
  await screen.findByText('Added Tower B');

  expect(await screen.findByRole('button', { name: 'Add gateway' })).toBeOnTheScreen();
});

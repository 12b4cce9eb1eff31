import { fireEvent, screen } from '@testing-library/react-native';

import { buildProject } from '../../../test/factories/core';
import { pressButton, pressControl, submitDialog } from '../../../test/interactions';
import { renderApp, serverData } from '../../../test/renderApp';

beforeEach(async () => {
  serverData.projects.push(
    buildProject({ id: 'project-2', name: 'Harbour Mall' }),
    buildProject({ id: 'project-3', name: 'Bay Park', city: 'Shenzhen', lat: 22.5, lng: 114 }),
  );
  await renderApp();
  await pressControl('radio', 'Map');
  fireEvent(await screen.findByTestId('drawing-card'), 'layout', {
    nativeEvent: { layout: { width: 356, height: 380 } },
  });
});

test('the pin of one project opens it', async () => {
  await pressButton('Shenzhen · 1 project · No open alarms');
  expect(await screen.findByRole('heading', { name: 'Bay Park' })).toBeOnTheScreen();
});

test('a shared pin opens the list of its projects', async () => {
  await pressButton(/^Shanghai · 2 projects/);
  expect(screen.queryByText('Bay Park')).toBeNull();
  await submitDialog(/Harbour Mall/);
  expect(await screen.findByRole('heading', { name: 'Harbour Mall' })).toBeOnTheScreen();
});

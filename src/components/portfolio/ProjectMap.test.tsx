import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { buildProject } from '../../../test/factories/core';
import { pressButton, pressControl, submitDialog } from '../../../test/interactions';
import { renderApp, serverData } from '../../../test/renderApp';

const LONG_CITY_NAME = '克孜勒苏柯尔克孜自治州阿图什';

beforeEach(async () => {
  serverData.projects.push(
    buildProject({ id: 'project-2', name: 'Harbour Mall' }),
    buildProject({ id: 'project-3', name: 'Bay Park', city: 'Shenzhen', lat: 22.5, lng: 114 }),
    buildProject({
      id: 'project-4',
      name: 'West Park',
      city: LONG_CITY_NAME,
      lat: 39.7,
      lng: 76.2,
    }),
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

test('at 130% font scale a label has room for each of its characters', () => {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }));
  const label = screen.getByText(LONG_CITY_NAME, { includeHiddenElements: true });
  const { width, fontSize } = StyleSheet.flatten(label.props.style);
  expect(width).toBeGreaterThan(LONG_CITY_NAME.length * fontSize * 1.3);
});

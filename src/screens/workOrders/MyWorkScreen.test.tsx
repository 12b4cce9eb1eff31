import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildWorkOrder } from '../../../test/factories/workOrders';
import { openDestination, pressButton } from '../../../test/interactions';
import { renderApp, restartApp, server, serverData, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

const loadImage = jest.spyOn(Image, 'loadAsync');

async function openMyWork() {
  await renderApp();
  await openDestination('My work');
}

describe('the offline copy', () => {
  beforeEach(() => {
    loadImage.mockReset().mockResolvedValue({ release: jest.fn() } as never);
    server.handle(api.getMyWork, () => ({
      workOrders: [buildWorkOrder({ photos: ['photo-1'] })],
      claimableWorkOrders: [],
      rounds: [],
      claimableRounds: [],
      isTruncated: false,
    }));
    const size = { width: 800, height: 600 };
    serverData.buildings[0].floorPlans = {
      '-2': { imageId: 'plan-1', ...size },
      '3': { imageId: 'plan-2', ...size },
    };
  });

  test("holds the plan of an order's floor and its thumbnails", async () => {
    await openMyWork();
    await screen.findByText('All available offline');
    expect(new Set(loadImage.mock.calls.map(([source]) => source['cacheKey']))).toEqual(
      new Set([
        `${server.url}/images/plan-1?size=full`,
        `${server.url}/images/photo-1?size=thumbnail`,
      ]),
    );
  });

  test('is reported as incomplete if an image fails to load', async () => {
    loadImage.mockRejectedValue(new Error('Failed to load an image'));
    await openMyWork();
    expect(await screen.findByText('Not all available offline')).toBeOnTheScreen();
  });

  test("opens an order's equipment after a cold start offline", async () => {
    await openMyWork();
    await screen.findByText('All available offline');
    setOnline(false);
    await restartApp();
    await openDestination('My work');
    await pressButton('Clean the strainer');
    await pressButton('Chiller 1');
    expect(await screen.findByRole('radio', { name: 'Temperature' })).toBeOnTheScreen();
  });
});

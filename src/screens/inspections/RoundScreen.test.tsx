import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { buildEquipment, getPastTime } from '../../../test/factories/core';
import { buildCheckItem, buildRound, buildStop } from '../../../test/factories/inspections';
import { Refusal } from '../../../test/FakeServer';
import { openDestination, pressButton, submitDialog, typeText } from '../../../test/interactions';
import {
  renderApp,
  restartApp,
  server,
  serverData,
  services,
  setOnline,
} from '../../../test/renderApp';
import * as api from '../../services/api';
import type { RoundDetail } from '../../types/api';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  useCameraPermissions: jest.requireActual('expo').createPermissionHook({
    getMethod: async () => ({ status: mockCameraStatus }),
    requestMethod: async () => ({ status: mockCameraStatus }),
  }),
}));

const PUMP = { id: '0b0e6c1a-5d0f-4c7e-9a51-3f6d2b8c9e10', code: 'P-02', name: 'Pump 2' };
const COLLEAGUE = { userId: 'user-2', name: 'Colleague' };
let round: RoundDetail;
let mockCameraStatus: 'granted' | 'denied';

function markSubmitted(submitter = round.assignee) {
  return Object.assign(round, { state: 'submitted', submittedAt: getPastTime(0), submitter });
}

function refuseWith(status: number, code: string) {
  return () => {
    throw new Refusal(status, code);
  };
}

async function openRound() {
  await openDestination('Inspections');
  await pressButton('Chiller room daily');
}

async function startRound() {
  await renderApp();
  await openRound();
  await pressButton('Start round');
}

async function submitAnswer(text: string) {
  await typeText('Vibration', text);
  await pressButton('Review round');
  await pressButton('Submit round');
}

async function waitForSubmission() {
  await waitFor(() => expect(round.state).toBe('submitted'));
  return server.listRequests(api.submitRound).at(-1).body;
}

async function scanContent(content: string) {
  await pressButton('Scan a label');
  fireEvent(await screen.findByTestId('qr-scanner'), 'scan', content);
}

beforeEach(() => {
  round = buildRound();
  mockCameraStatus = 'granted';
  server.handle(api.getMyWork, () => ({
    workOrders: [],
    claimableWorkOrders: [],
    rounds: round.state !== 'submitted' && round.assigneeId === 'user-1' ? [round] : [],
    claimableRounds: [],
    isTruncated: false,
  }));
  server.handle(api.getRound, () => round);
  server.handle(api.startRound, () => Object.assign(round, { state: 'in_progress' }));
  server.handle(api.submitRound, () => markSubmitted());
});

test('an item shows its limits and previous value', async () => {
  round.previousValues = [{ equipmentId: 'equipment-1', itemId: 'vibration', value: 6.5 }];
  await startRound();
  expect(await screen.findByText('0 to 10 · last time 6.5')).toBeOnTheScreen();
});

test('a flagged answer shows the work order that was raised from it', async () => {
  round.workOrders = [
    {
      id: 'order-1',
      number: 'WO-1042',
      title: 'Vibration',
      state: 'open',
      equipmentId: 'equipment-1',
      itemId: 'vibration',
    },
  ];
  await startRound();
  await typeText('Vibration', '12');
  expect(await screen.findByText('WO-1042 raised')).toBeOnTheScreen();
});

test('a work order raised offline shows at its flagged answer', async () => {
  await startRound();
  setOnline(false);
  await typeText('Vibration', '12');
  await pressButton('Create work order');
  await screen.findByDisplayValue('Vibration: 12 mm/s');
  await pressButton('Create work order');
  expect(await screen.findByText('Work order raised')).toBeOnTheScreen();
});

test('the review blocks an incomplete round and jumps to the missing answer', async () => {
  await startRound();
  await pressButton('Review round');
  expect(await screen.findByRole('button', { name: 'Submit round' })).toBeDisabled();
  await pressButton('Vibration');
  expect(await screen.findByText('Stop 1 of 1')).toBeOnTheScreen();
});

test('the main button skips stops that are already answered', async () => {
  round = buildRound({ stops: [buildStop(), buildStop(PUMP)] });
  await startRound();
  await pressButton('Next: Pump 2');
  await screen.findByText('Stop 2 of 2');
  await typeText('Vibration', '2');
  await pressButton('Previous stop');
  await screen.findByText('Stop 1 of 2');
  await submitAnswer('1');
  expect((await waitForSubmission()).results).toMatchObject([{ value: 1 }, { value: 2 }]);
});

test('an unreachable stop is submitted with its reason', async () => {
  await startRound();
  await pressButton('Cannot reach this equipment');
  await pressButton('Room locked');
  await submitDialog('Flag this stop');
  await screen.findByText('Equipment not reached');
  await pressButton('Review round');
  await pressButton('Submit round');
  expect((await waitForSubmission()).unreachableStops).toEqual([
    { equipmentId: 'equipment-1', reason: 'Room locked' },
  ]);
});

test('a failed save shows until a retry succeeds', async () => {
  await startRound();
  await screen.findByText('Saved');
  await jest.mocked(AsyncStorage.setItem).withImplementation(
    async (key) => {
      if (key.includes('|drafts|')) throw new Error('Disk full');
    },
    async () => {
      await typeText('Vibration', '7');
      await screen.findByText('Not saved');
    },
  );
  await pressButton('Retry');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a reassigned round keeps its answers across an offline restart', async () => {
  await startRound();
  await typeText('Vibration', '7');
  Object.assign(round, { assigneeId: COLLEAGUE.userId, assignee: COLLEAGUE });
  await screen.findByText('Saved');
  setOnline(false);
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes('|cache|')),
  );
  await restartApp();
  await openRound();
  expect(await screen.findByDisplayValue('7')).toBeOnTheScreen();
});

test('a refused start does not hold back the submission', async () => {
  server.handle(api.startRound, refuseWith(403, 'not_assignee'));
  await renderApp();
  await openRound();
  setOnline(false);
  await pressButton('Start round');
  await submitAnswer('7');
  await screen.findByText('To send');
  setOnline(true);
  expect((await waitForSubmission()).results).toMatchObject([{ value: 7 }]);
});

test('a refused submission keeps its answers for another attempt', async () => {
  server.handle(api.submitRound, refuseWith(422, 'unknown_image'));
  await startRound();
  await submitAnswer('7');
  await screen.findByText(/your answers are still here/);
  server.handle(api.submitRound, () => markSubmitted());
  await pressButton('Submit round');
  expect((await waitForSubmission()).results).toMatchObject([{ value: 7 }]);
});

test('the answers stay readable when someone else submitted first', async () => {
  server.handle(api.submitRound, () => {
    markSubmitted(COLLEAGUE);
    throw new Refusal(409, 'round_already_submitted');
  });
  await startRound();
  await submitAnswer('7');
  await screen.findByText(/Colleague submitted this round first/);
  await pressButton('View');
  expect(await screen.findByText('7 mm/s')).toBeOnTheScreen();
});

test("an accepted submission leaves the user's rounds", async () => {
  await startRound();
  await submitAnswer('7');
  await waitForSubmission();
  await pressButton('Back');
  expect(await screen.findByText('No rounds for you')).toBeOnTheScreen();
});

describe('a photo item without camera access', () => {
  const addAppStateListener = jest.mocked(AppState.addEventListener);

  beforeEach(async () => {
    addAppStateListener.mockClear();
    mockCameraStatus = 'denied';
    round.items = [buildCheckItem({ type: 'photo' })];
    await startRound();
    await screen.findByText('Camera access needed');
  });

  test('links to the system settings', async () => {
    await pressButton('Open Settings');
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('hides its notice when the user returns with access', async () => {
    mockCameraStatus = 'granted';
    addAppStateListener.mock.calls.forEach(([, listener]) => listener('active'));
    await waitFor(() => expect(screen.queryAllByText('Camera access needed').length).toBe(0));
  });
});

describe('a scan in a round', () => {
  test('jumps to its stop, with haptic feedback', async () => {
    round = buildRound({ stops: [buildStop(), buildStop(PUMP)] });
    await startRound();
    await scanContent(`plantroom://equipment/${PUMP.id}`);
    expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test.each([
    ['P-02', 'No stop on this route has this code.'],
    ['https://example.com', 'This is not a Plantroom equipment label.'],
  ])('of %s says why it finds nothing', async (content, message) => {
    await startRound();
    await scanContent(content);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('can be typed when the camera is denied', async () => {
    mockCameraStatus = 'denied';
    await startRound();
    await pressButton('Scan a label');
    await screen.findByText('Camera access needed');
    await typeText('Or type the equipment code', 'ch-01');
    await pressButton('Find');
    expect(await screen.findByText('Scanned')).toBeOnTheScreen();
  });
});

describe('a scan in the equipment list', () => {
  test('offers a choice when several projects use the code', async () => {
    serverData.equipment.push(buildEquipment({ id: 'equipment-2', projectId: 'project-2' }));
    await renderApp();
    await openDestination('Equipment');
    await scanContent('CH-01');
    expect(await screen.findByText(/More than one piece of equipment/)).toBeOnTheScreen();
  });

  test('says that an uncached code needs a connection', async () => {
    await renderApp();
    await openDestination('Equipment');
    setOnline(false);
    await scanContent('P-02');
    expect(await screen.findByText(/This equipment is not saved on this device/)).toBeOnTheScreen();
  });
});

test('sign-out warns about answers that were not submitted', async () => {
  await startRound();
  await typeText('Vibration', '4');
  await pressButton('Back');
  await openDestination('Settings');
  await pressButton('Sign out');
  expect(await screen.findByText(/^1 round has not been submitted/)).toBeOnTheScreen();
});

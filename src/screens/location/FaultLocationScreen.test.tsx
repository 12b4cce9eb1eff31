import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { findRecord } from '../../../test/coreRoutes';
import { buildBuilding, buildEquipment } from '../../../test/factories/core';
import {
  buildBuildingWithPlan,
  buildEquipmentAlarm,
  FLOOR_PLAN,
} from '../../../test/factories/location';
import { Refusal } from '../../../test/FakeServer';
import { openDestination, pressButton, submitDialog } from '../../../test/interactions';
import { renderApp, restartApp, server, serverData, setOnline } from '../../../test/renderApp';
import * as api from '../../services/api';

jest.mock('../../services/images/imagePicker', () => ({
  pickImage: async () => 'data:image/jpeg;base64,AAAA',
}));

// In this layout the plan is drawn 400 by 200, with its corner at (12, 100).
const CARD_LAYOUT = { width: 424, height: 456 };

let chiller;
let pump;

beforeEach(() => {
  pump = buildEquipment({
    id: 'pump',
    code: 'P-02',
    name: 'Pump 2',
    room: 'Pump room',
    planX: 0.75,
    planY: 0.5,
  });
  chiller = buildEquipment({ planX: 0.25, planY: 0.5, upstreamEquipment: pump });
  serverData.buildings = [buildBuildingWithPlan()];
  serverData.equipment = [chiller, pump];
  serverData.alarms = [
    buildEquipmentAlarm(chiller),
    buildEquipmentAlarm(pump, { pointName: 'Flow', code: 'low' }),
  ];
  jest.spyOn(Image, 'loadAsync').mockResolvedValue(FLOOR_PLAN);
  server.handle(api.uploadImage, ({ query }) => ({ id: query.id }));
  server.handle(api.setFloorPlan, ({ path, body }) => {
    serverData.buildings[0].floorPlans[path.floor] = { ...FLOOR_PLAN, ...body };
    return serverData.buildings[0];
  });
  server.handle(api.deleteFloorPlan, ({ path }) => {
    delete serverData.buildings[0].floorPlans[path.floor];
  });
  server.handle(api.updateEquipment, ({ path, body }) => {
    const equipment = findRecord(serverData.equipment, path.id);
    if (body.version !== equipment.version) throw new Refusal(409, 'stale_version');
    return Object.assign(equipment, body, { version: equipment.version + 1 });
  });
});

async function navigateToLocation() {
  await openDestination('Alarms');
  await pressButton(/Temperature high/);
  await pressButton(/^Fault location/);
  await screen.findByText('Building');
}

async function openLocation(role) {
  await renderApp({ role });
  await navigateToLocation();
}

async function openFloor() {
  await openLocation('admin');
  await pressButton('Floor plans');
  await pressButton(/^B2/);
}

async function openPositionEditor() {
  await pressButton('Move pin');
  await screen.findByRole('button', { name: 'Save' });
}

async function findPlan() {
  fireEvent(await screen.findByTestId('drawing-card'), 'layout', {
    nativeEvent: { layout: CARD_LAYOUT },
  });
  return screen.findByRole('img', { name: 'Floor plan of Tower A B2' });
}

async function tapPlan(planX, planY) {
  await findPlan();
  // The detector takes the callbacks of the latest render asynchronously.
  await new Promise(setImmediate);
  const point = { x: 12 + 400 * planX, y: 100 + 200 * planY };
  act(() => fireGestureHandler(getByGestureTestId('plan-tap'), [point]));
}

function waitForPosition(equipment, planX, planY) {
  return waitFor(() => expect(equipment).toMatchObject({ planX, planY }));
}

describe('fault location', () => {
  test('it names the room', async () => {
    await openLocation('technician');
    expect(screen.getByText('Chiller room')).toBeOnTheScreen();
  });

  test('it leads to the location of the upstream equipment', async () => {
    await openLocation('technician');
    await pressButton('Tower A › B2 › Pump room');
    expect(await screen.findByText('Pump room')).toBeOnTheScreen();
  });

  test.each([
    ['row', () => pressButton(/Flow low/)],
    ['dot', () => tapPlan(0.76, 0.5)],
  ])('another alarm of the floor opens from its %s', async (_name, openAlarm) => {
    await openLocation('technician');
    await openAlarm();
    expect(await screen.findByRole('heading', { name: 'Flow low' })).toBeOnTheScreen();
  });

  test('an offline start shows the cached plan and alarms', async () => {
    await openLocation('technician');
    await findPlan();
    setOnline(false);
    await restartApp();
    await navigateToLocation();
    expect(await findPlan()).toBeOnTheScreen();
    expect(await screen.findByText('Flow low')).toBeOnTheScreen();
  });

  test('an alarm that was never opened is located offline from the list', async () => {
    await renderApp();
    await openDestination('Alarms');
    await screen.findByText('Flow low');
    setOnline(false);
    await navigateToLocation();
    expect(screen.getByText('Chiller room')).toBeOnTheScreen();
    expect(await screen.findByText('Flow low')).toBeOnTheScreen();
  });

  test('without a plan, a technician is offered no set-up', async () => {
    serverData.buildings = [buildBuilding()];
    await openLocation('technician');
    expect(await screen.findByText('This floor has no plan yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /plan/ })).toBeNull();
  });

  test('equipment that is deleted meanwhile is no longer shown', async () => {
    await openLocation('technician');
    serverData.equipment = [];
    server.emitEvent('setup:update');
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('floor plans', () => {
  test('a plan added offline shows at once, and is sent with its upload', async () => {
    serverData.buildings = [buildBuilding()];
    await openFloor();
    setOnline(false);
    await pressButton('Add floor plan');
    await screen.findByText('To send');
    expect(await findPlan()).toBeOnTheScreen();
    setOnline(true);
    await waitFor(() => expect(server.listRequests(api.setFloorPlan)).toHaveLength(1));
    expect(serverData.buildings[0].floorPlans[-2].imageId).toBe(
      server.listRequests(api.uploadImage)[0].query.id,
    );
  });

  test('a plan whose upload is refused is not sent', async () => {
    server.handle(api.uploadImage, () => {
      throw new Refusal(422, 'invalid_image');
    });
    await openFloor();
    await pressButton('Replace plan');
    await submitDialog('Choose picture');
    await screen.findByText('1 change was not sent');
    await waitFor(() => expect(screen.queryByText('Choose picture')).not.toBeOnTheScreen());
    expect(server.listRequests(api.setFloorPlan)).toEqual([]);
  });

  test('a replacement says to check the positions', async () => {
    await openFloor();
    await pressButton('Replace plan');
    await submitDialog('Choose picture');
    expect(await screen.findByText(/Check the equipment’s positions/)).toBeOnTheScreen();
  });

  test('a removed plan leaves the floor empty', async () => {
    await openFloor();
    await pressButton('Remove plan');
    await submitDialog('Remove plan');
    await screen.findByText('Floor plan removed');
    expect(await screen.findByText('No plan for B2 yet')).toBeOnTheScreen();
    expect(serverData.buildings[0].floorPlans).toEqual({});
  });

  test('going back from a floor on a phone shows the floors', async () => {
    await openFloor();
    await pressButton('Back');
    expect(await screen.findByText('Tower A · Plans for 1 of 5 floors')).toBeOnTheScreen();
  });

  test('each tap places the next equipment', async () => {
    serverData.equipment.forEach((item) => Object.assign(item, { planX: null, planY: null }));
    await openFloor();
    await pressButton('Start placing');
    await tapPlan(0.25, 0.75);
    await tapPlan(0.5, 0.25);
    await waitForPosition(chiller, 0.25, 0.75);
    await waitForPosition(pump, 0.5, 0.25);
    expect(await screen.findByText('2 of 2 placed')).toBeOnTheScreen();
  });

  test('a move and its undo, both made offline, do not conflict', async () => {
    await openFloor();
    await pressButton(/Pump 2/);
    setOnline(false);
    await tapPlan(0.5, 0.25);
    await screen.findByText('To send');
    await pressButton('Undo');
    await waitFor(() => expect(screen.queryByLabelText('Undo')).not.toBeOnTheScreen());
    setOnline(true);
    await waitFor(() => expect(pump).toMatchObject({ planX: 0.75, planY: 0.5, version: 3 }));
  });
});

describe('plan position', () => {
  beforeEach(async () => {
    await openLocation('admin');
    await openPositionEditor();
  });

  test('saving a tapped position returns to the location', async () => {
    await tapPlan(0.5, 0.75);
    await pressButton('Save');
    await waitForPosition(chiller, 0.5, 0.75);
    expect(await screen.findByRole('button', { name: 'Move pin' })).toBeOnTheScreen();
  });

  test('saving offline returns without asking to discard', async () => {
    await tapPlan(0.5, 0.75);
    setOnline(false);
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Move pin' })).toBeOnTheScreen();
    expect(screen.getByText('To send')).toBeOnTheScreen();
  });

  test('a tap beside the plan changes nothing', async () => {
    await tapPlan(0.5, -0.2);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a save from stale data overwrites nothing', async () => {
    await tapPlan(0.5, 0.75);
    chiller.version = 2;
    await pressButton('Save');
    expect(await screen.findByText(/Nothing was overwritten/)).toBeOnTheScreen();
    expect(chiller.planX).toBe(0.25);
  });

  test('leaving with an unsaved position asks first', async () => {
    await tapPlan(0.5, 0.75);
    await pressButton('Back');
    await submitDialog('Discard');
    await screen.findByRole('button', { name: 'Move pin' });
    expect(server.listRequests(api.updateEquipment)).toEqual([]);
  });

  test('a position can be removed', async () => {
    await pressButton('Remove pin');
    await submitDialog('Remove pin');
    await screen.findByText('Pin removed');
    expect(chiller).toMatchObject({ planX: null, planY: null });
  });
});

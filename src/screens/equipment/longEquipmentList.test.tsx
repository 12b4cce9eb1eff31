import { screen, waitFor } from '@testing-library/react-native';

import { buildEquipment } from '../../../test/factories/core';
import { openDestination } from '../../../test/interactions';
import { renderApp, server, serverData } from '../../../test/renderApp';
import * as rowModule from '../../components/equipment/EquipmentRow';

const ITEM_COUNT = 5000;
// The viewport holds 15 rows, and the list draws a few more beyond its edge.
const MAX_ROW_COUNT = 30;

const rowComponent = jest.spyOn(rowModule, 'EquipmentRow');

function getMaxRenderedIndex() {
  return Math.max(...rowComponent.mock.calls.map(([{ equipment }]) => Number(equipment.id)));
}

beforeEach(async () => {
  serverData.equipment = Array.from({ length: ITEM_COUNT }, (_, index) =>
    buildEquipment({ id: String(index), name: `Pump ${index}`, points: [] }),
  );
  rowComponent.mockClear();
  await renderApp();
  await openDestination('Equipment');
  await screen.findByText('Pump 14');
});

test('a list of 5,000 items mounts only the rows in view', () => {
  expect(getMaxRenderedIndex()).toBeLessThan(MAX_ROW_COUNT);
});

test('500 status changes re-render only the rows in view', async () => {
  const changedEquipment = serverData.equipment.filter((_, index) => index % 10 === 0).reverse();
  for (const equipment of changedEquipment) {
    equipment.status = 'offline';
    server.emitEvent('equipment:status', { equipmentId: equipment.id, status: 'offline' });
  }
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Pump 0' })).toHaveTextContent(/Offline/),
  );
  expect(getMaxRenderedIndex()).toBeGreaterThanOrEqual(14);
  expect(getMaxRenderedIndex()).toBeLessThan(MAX_ROW_COUNT);
});

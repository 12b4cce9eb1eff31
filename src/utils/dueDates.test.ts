import { formatDueDate, formatShortDueTime } from './dueDates';
import { buildRound } from '../../test/factories/inspections';
import { buildWorkOrder } from '../../test/factories/workOrders';

// It is already 9 January in Shanghai, the zone of the factories.
const NOW = Date.parse('2027-01-08T20:00:00Z');

jest.useFakeTimers({ now: NOW });

test.each([
  ['2027-01-09', 'due today'],
  ['2027-01-08', 'due yesterday'],
  ['2027-01-31', 'due 31 Jan'],
])('a round with the due date %s is "%s"', (dueDate, expected) => {
  expect(formatDueDate(buildRound({ dueDate }))).toBe(expected);
});

test.each([
  ['2027-01-09T09:00:00Z', 'due 17:00'],
  ['2027-01-09T16:00:00Z', 'due tomorrow'],
])('an order with the due time %s is "%s"', (dueAt, expected) => {
  expect(formatShortDueTime(buildWorkOrder({ dueAt }), NOW)).toBe(expected);
});

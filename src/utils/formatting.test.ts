import { formatMeasurement, formatShare, parseDecimal } from './numbers';
import { normalizeServerUrl } from './serverUrl';
import { formatFloor } from './text';
import { formatDateTime } from './time';

test.each([
  ['0', 0],
  [' -6,5 ', -6.5],
  ['１２．５', 12.5],
  ['12。5', 12.5],
  ['', null],
  ['1,234.5', null],
  ['0x10', null],
  ['1,200', null],
  ['0,125', 0.125],
])('parseDecimal(%j) is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  [1234.005, '1,234.01'],
  [-0.06, '−0.06'],
  [-0.00001, '0'],
])('formatMeasurement(%d) is %s', (value, expected) => {
  expect(formatMeasurement(value)).toBe(expected);
});

test('a share under 100% is never rounded up to it', () => {
  expect(formatShare(9999, 10_000)).toBe('99.9');
});

test.each([
  [-2, 'B2'],
  [12, '12F'],
])('floor %i is shown as %s', (floor, expected) => {
  expect(formatFloor(floor)).toBe(expected);
});

test.each([
  ['Asia/Shanghai', 'Today 00:30'],
  ['Europe/London', 'Yesterday 16:30'],
])('the day and time follow the zone %s', (timeZone, expected) => {
  jest.useFakeTimers({ now: new Date('2026-03-02T02:00:00Z') });
  expect(formatDateTime('2026-03-01T16:30:00Z', timeZone)).toBe(expected);
});

test.each([
  [' Plantroom.Example.com/ ', 'https://plantroom.example.com'],
  ['http://localhost:8000/api/', 'http://localhost:8000/api'],
  ['ftp://example.com', null],
  ['user@example.com', null],
])('normalizeServerUrl(%j) is %s', (address, expected) => {
  expect(normalizeServerUrl(address)).toBe(expected);
});

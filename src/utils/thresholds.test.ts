import { formatAxisValue } from './thresholds';

test('the axis of a binary point names its two states and nothing between them', () => {
  expect([0, 0.5, 1].map((value) => formatAxisValue(value, 'binary'))).toEqual(['Off', '', 'On']);
});

test('the axis of an analog point shows numbers', () => {
  expect([0, 0.5, 1].map((value) => formatAxisValue(value, 'analog'))).toEqual(['0', '0.5', '1']);
});

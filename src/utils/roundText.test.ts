import { formatItemHint } from './roundText';
import { buildCheckItem } from '../../test/factories/inspections';

test.each([
  [{}, undefined, '0 to 10'],
  [{ max: 1050 }, 1020.5, '0 to 1050 · last time 1020.5'],
  [{ min: null }, 0, 'at most 10 · last time 0'],
  [{ type: 'bool' }, false, 'Last time: No'],
  [{ type: 'photo' }, 'image-1', undefined],
] as const)(
  'an item with %j and the previous answer %j has the hint %j',
  (fields, answer, expected) => {
    expect(formatItemHint(buildCheckItem(fields), answer)).toBe(expected);
  },
);

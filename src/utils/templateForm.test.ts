import { checkItemSchema, getCheckItemValues } from './templateForm';
import { buildCheckItem } from '../../test/factories/inspections';

const validateItem = (fields) =>
  checkItemSchema.validateSync({ ...getCheckItemValues(buildCheckItem()), ...fields });

test.each([
  ['-5', '6,5', -5, 6.5],
  ['3', '3', 3, 3],
  ['', '-2', null, -2],
  ['9', '10', 9, 10],
])('the limits %j and %j are accepted', (minText, maxText, min, max) => {
  expect(validateItem({ min: minText, max: maxText })).toMatchObject({ min, max });
});

test('an inverted range is refused', () => {
  expect(() => validateItem({ min: '5,5', max: '5' })).toThrow('Cannot be below the minimum');
});

test('the settings of other types are dropped, even if they are invalid', () => {
  expect(validateItem({ type: 'text', min: 'x', expectedAnswer: true })).toMatchObject({
    min: null,
    max: null,
    unit: '',
    expectedAnswer: null,
  });
});

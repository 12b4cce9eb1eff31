import {
  buildSubmission,
  EMPTY_ENTRIES,
  isFlagged,
  listStopProgress,
  parseAnswer,
  previewResults,
} from './roundAnswers';
import { buildWorkOrderParams, listFlags } from './roundFlags';
import { buildCheckItem, buildRound, buildStop } from '../../test/factories/inspections';

const KEY = 'equipment-1.vibration';
const buildEntries = (fields) => ({ ...EMPTY_ENTRIES, ...fields });
const getProgress = (roundFields, entryFields = {}) =>
  listStopProgress(buildRound(roundFields), buildEntries(entryFields))[0];

test.each([
  ['number', '0', 0],
  ['number', '6,5', 6.5],
  ['number', '－１２．５', -12.5],
  ['number', '1.2.3', null],
  ['number', '9'.repeat(19), null],
  ['number', ' ', null],
  ['bool', false, false],
  ['bool', '', null],
  ['text', ' \n', null],
  ['text', ' Dry ', 'Dry'],
  ['photo', [], null],
  ['photo', ['image-1', 'image-2'], 'image-1'],
] as const)('a %s input of %j is the answer %j', (type, input, expected) => {
  expect(parseAnswer(buildCheckItem({ type }), input)).toBe(expected);
});

test.each([
  [{}, 10, false],
  [{}, 0, false],
  [{}, 10.1, true],
  [{}, -0.1, true],
  [{ min: null }, -50, false],
  [{ expectedAnswer: true }, false, true],
  [{ expectedAnswer: false }, false, false],
  [{ expectedAnswer: null }, false, false],
])('with an item of 0 to 10 and %j, the flag of %j is %j', (fields, answer, expected) => {
  expect(isFlagged(buildCheckItem(fields), answer)).toBe(expected);
});

describe('a stop', () => {
  const optionalItems = [buildCheckItem({ required: false })];

  test('misses its unanswered required items', () => {
    expect(getProgress({}).missingItems).toEqual([buildCheckItem()]);
  });

  test('misses an optional item whose text is not a number', () => {
    expect(getProgress({ items: optionalItems }, { inputs: { [KEY]: 'x' } }).missingItems).toEqual(
      optionalItems,
    );
  });

  test('of deleted equipment needs no answer', () => {
    expect(
      getProgress({ stops: [buildStop({ deletedAt: '2026-01-01T00:00:00Z' })] }).missingItems,
    ).toEqual([]);
  });

  test.each([
    [0, false],
    [1, true],
  ])('without required items, at stopIndex %i, has isComplete %j', (stopIndex, expected) => {
    expect(getProgress({ items: optionalItems }, { stopIndex }).isComplete).toBe(expected);
  });

  test('that is unreachable is complete and flagged', () => {
    expect(getProgress({}, { unreachableReasons: { 'equipment-1': 'Locked' } })).toMatchObject({
      isComplete: true,
      flagCount: 1,
    });
  });

  test('that is unreachable submits its reason instead of its answers', () => {
    const entries = buildEntries({
      inputs: { [KEY]: '12' },
      unreachableReasons: { 'equipment-1': 'Locked' },
    });
    expect(buildSubmission(buildRound(), entries)).toMatchObject({
      results: [],
      unreachableStops: [{ equipmentId: 'equipment-1', reason: 'Locked' }],
    });
  });
});

test("a work order from a flag carries the answer and the stop's photos", () => {
  const round = buildRound({
    items: [buildCheckItem(), buildCheckItem({ id: 'panel', type: 'photo' })],
  });
  const entries = buildEntries({ inputs: { [KEY]: '12', 'equipment-1.panel': ['image-1'] } });
  const [flag] = listFlags(previewResults(round, entries));
  expect(buildWorkOrderParams(round, flag)).toMatchObject({
    title: 'Vibration: 12 mm/s',
    flaggedAnswer: { roundId: 'round-1', itemId: 'vibration', answer: 12, photos: ['image-1'] },
  });
});

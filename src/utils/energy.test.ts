import {
  applyCorrectionActions,
  applyOpeningHoursActions,
  applyRateActions,
} from './energyActions';
import { buildChartColumns, listFlaggedPeriods } from './energyBuckets';
import {
  describeTodayChange,
  formatAxisValue,
  formatChange,
  formatCost,
  formatQuantity,
} from './energyFormats';
import { formatPeriod, getLastFinishedDay, getPeriod, shiftPeriod } from './energyPeriods';
import { consumptionRule, formatWeekdays, isCurrentRate } from './energySettings';
import { formatMedianDuration } from './reportFormats';
import {
  buildBucket,
  buildCorrection,
  buildOpeningHours,
  buildRate,
} from '../../test/factories/energy';
import { useSettingsStore } from '../stores/settingsStore';

const MARCH = getPeriod('month', '2025-03-01');
const CLOCK = { now: Date.parse('2025-03-03T10:00:00+08:00'), today: '2025-03-03' };

beforeAll(() => useSettingsStore.setState({ language: 'en' }));

describe('formats', () => {
  test.each([
    [651300.4, '651,300'],
    [7.565, '7.57'],
    [0.06, '0.06'],
    [0.0000412345, '0.0000412'],
    [0, '0'],
    [null, '—'],
  ])('the quantity %s is shown as %s', (value, expectedText) => {
    expect(formatQuantity(value)).toBe(expectedText);
  });

  test.each([
    [-3.84, '−3.8'],
    [20, '+20'],
    [-0.01, '0'],
    [null, '—'],
  ])('the change %s is shown as %s', (percent, expectedText) => {
    expect(formatChange(percent)).toBe(expectedText);
  });

  test('a small cost keeps its cents', () => {
    expect([1.005, 98.4, 999.999].map(formatCost)).toEqual(['1.01', '98.40', '1,000']);
  });

  test('axis values are abbreviated', () => {
    expect([0, 0.05, 800, 1500, 2e6].map(formatAxisValue)).toEqual([
      '0',
      '0.05',
      '800',
      '1.5k',
      '2M',
    ]);
  });

  test.each([
    [null, null, 'No readings yet today'],
    [5, null, 'No comparison with yesterday'],
    [5, 0.01, 'The same as yesterday by now'],
    [5, 12.34, '12.3% more than yesterday by now'],
  ])(
    'today with %s kWh and a change of %s reads "%s"',
    (consumption, changePercent, expectedText) => {
      expect(describeTodayChange({ consumption, changePercent, previousConsumption: null })).toBe(
        expectedText,
      );
    },
  );

  test.each([
    [90, '90', 's'],
    [7140, '119', 'min'],
    [9000, '2.5', 'h'],
    [216_000, '2.5', 'days'],
  ])('a median of %s s is %s %s', (durationSec, value, unit) => {
    expect(formatMedianDuration(durationSec)).toEqual({ value, unit });
  });
});

describe('periods', () => {
  test('the month before 31 March is the whole of February', () => {
    expect(shiftPeriod(getPeriod('month', '2024-03-31'), -1)).toEqual({
      unit: 'month',
      from: '2024-02-01',
      to: '2024-02-29',
    });
  });

  test('the last finished day is never today', () => {
    expect(['2025-03-31', '2025-04-05'].map((today) => getLastFinishedDay(MARCH, today))).toEqual([
      '2025-03-30',
      '2025-03-31',
    ]);
  });

  test('a Sunday is named', () => {
    expect(formatPeriod(getPeriod('day', '2025-03-02'))).toBe('Sun 2 Mar 2025');
  });
});

describe('chart columns', () => {
  test('only a finished bucket without data is missing', () => {
    const buckets = [0, null, null, null].map((value, index) =>
      buildBucket(`2025-03-0${index + 1}`, value),
    );
    const columns = buildChartColumns({ buckets, previousBuckets: [] }, MARCH, CLOCK);
    expect(columns.map(({ isMissing }) => isMissing)).toEqual([false, true, false, false]);
  });

  test('the bucket of today has not ended', () => {
    const buckets = [buildBucket('2025-03-02', 5), buildBucket('2025-03-03', 1)];
    const columns = buildChartColumns({ buckets, previousBuckets: [] }, MARCH, CLOCK);
    expect(columns.map(({ hasEnded }) => hasEnded)).toEqual([true, false]);
  });

  test('hours are paired by clock time across a daylight-saving change', () => {
    const buckets = [
      buildBucket('2025-03-30T00:00:00Z', 5),
      buildBucket('2025-03-30T02:00:00+01:00', 5),
    ];
    const previousBuckets = [0, 1, 2].map((hour) =>
      buildBucket(`2025-03-29T0${hour}:00:00Z`, hour),
    );
    const columns = buildChartColumns(
      { buckets, previousBuckets },
      getPeriod('day', '2025-03-30'),
      CLOCK,
    );
    expect(columns.map(({ previous }) => previous.consumption)).toEqual([0, 2]);
  });

  test.each([
    ['month', 'corrected'],
    ['year', 'flagged'],
  ] as const)('in a %s, a bucket with a reset and a correction is %s', (unit, expectedStatus) => {
    const buckets = [buildBucket('2025-03-01', 5, ['reset', 'corrected'])];
    const [column] = buildChartColumns(
      { buckets, previousBuckets: [] },
      getPeriod(unit, '2025-03-01'),
      CLOCK,
    );
    expect(column.status).toBe(expectedStatus);
  });

  test('a flag in several hours is listed once for the day', () => {
    const buckets = ['01', '02'].map((hour) =>
      buildBucket(`2025-03-01T${hour}:00:00+08:00`, 1, ['filtered']),
    );
    expect(listFlaggedPeriods(buckets, 'day')).toMatchObject([
      { flag: 'filtered', period: { from: '2025-03-01' } },
    ]);
  });
});

test.each([
  ['1,645', 1645],
  ['1,645.19', 1645.19],
  ['0,125', 0.125],
])('the typed consumption %p is %p', (text, expectedConsumption) => {
  expect(consumptionRule.validateSync(text)).toBe(expectedConsumption);
});

test('a future rate is not the current one', () => {
  const rates = ['2025-04-01', '2025-03-03', '2025-01-01'].map((startsOn) =>
    buildRate({ startsOn }),
  );
  expect(rates.map((rate) => isCurrentRate(rate, rates, CLOCK.today))).toEqual([
    false,
    true,
    false,
  ]);
});

describe('a queued action that the data already includes', () => {
  const buildActions = (kind, payload) => [{ id: 'action-1', status: 'pending', kind, payload }];

  test('adds no second correction', () => {
    const correction = buildCorrection();
    const actions = buildActions('createEnergyCorrection', { body: correction });
    expect(applyCorrectionActions([correction], actions, MARCH)).toEqual([correction]);
  });

  test('adds no second rate', () => {
    const actions = buildActions('createEnergyRate', { body: buildRate() });
    expect(applyRateActions([buildRate()], actions, 'project-1')).toEqual([buildRate()]);
  });

  test('leaves the version of the opening hours alone', () => {
    const hours = buildOpeningHours();
    const actions = buildActions('setOpeningHours', {
      path: { id: 'project-1' },
      body: { ...hours, version: hours.version - 1 },
    });
    expect(applyOpeningHoursActions(hours, actions, 'project-1')).toEqual(hours);
  });
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[1, 2, 4], 'Mon, Tue, Thu'],
  [[6, 7], 'Sat, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('weekdays %j are formatted as %s', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});

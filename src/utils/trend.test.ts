import { buildTrendRows, getTimeSpan, listShadedRanges, listTimeTicks } from './trend';

const getTime = (hour: number) => new Date(Date.UTC(2026, 2, 8, hour)).toISOString();
const buildSpan = (startHour: number, endHour: number) => ({
  startMs: Date.parse(getTime(startHour)),
  endMs: Date.parse(getTime(endHour)),
});
const buildTrend = (hours: number[]) => ({
  startsAt: getTime(0),
  endsAt: getTime(10),
  bucketSec: 3600,
  maxGapSec: 4200,
  buckets: hours.map((hour) => ({
    startsAt: getTime(hour),
    average: hour,
    minimum: 0,
    maximum: 9,
  })),
});

test('missing buckets break the line', () => {
  const rows = buildTrendRows(buildTrend([1, 2, 5]), undefined);
  expect(rows.map(({ average }) => average)).toEqual([null, 1, 2, null, 5, null]);
});

test('the span includes a bucket before the trend and a live reading after it', () => {
  const rows = buildTrendRows(buildTrend([-1]), { ts: getTime(11), value: 1 });
  expect(getTimeSpan(rows)).toEqual(buildSpan(-1, 11));
});

test.each([
  [1, ['12:00', '18:00', '00:00']],
  [7, ['10 Mar', '12 Mar']],
  [90, ['1 Apr', '1 May']],
  [365, ['1 Apr', '1 Jul', '1 Oct']],
])('%i days have ticks at round local times', (dayCount, expectedLabels) => {
  const ticks = listTimeTicks(buildSpan(0, dayCount * 24), 'Asia/Shanghai', 320);
  expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
});

test('a narrow plot omits the tick beside the label of its end', () => {
  expect(listTimeTicks(buildSpan(0, 24), 'UTC', 200).at(-1).label).toBe('12:00');
});

test('ticks follow a change to daylight saving time', () => {
  expect(listTimeTicks(buildSpan(0, 24), 'America/New_York', 320)).toEqual([
    { label: '00:00', position: 5 / 24 },
    { label: '06:00', position: 10 / 24 },
    { label: '12:00', position: 16 / 24 },
  ]);
});

test.each([
  ['is clipped to the span', [[-5, 2]], [{ start: 0, end: 0.2 }]],
  ['reaches the end while its period lasts', [[7, null]], [{ start: 0.7, end: 1 }]],
  ['omits a period before the span', [[-5, -1]], []],
  [
    'merges overlapping periods',
    [
      [3, 4],
      [1, 6],
    ],
    [{ start: 0.1, end: 0.6 }],
  ],
])('shading %s', (_name, hourRanges, expectedRanges) => {
  const periods = hourRanges.map(([start, end]) => ({
    startsAt: getTime(start),
    endsAt: end === null ? null : getTime(end),
  }));
  expect(listShadedRanges(periods, buildSpan(0, 10))).toEqual(expectedRanges);
});

import { convertToZone, DAY_MS, SECOND_MS, TIME_FORMAT } from './time';
import { i18n } from '../i18n';
import type { ReadingRead, Trend } from '../types/api';

export type TrendRow = {
  time: Date;
  average: number | null;
  minimum: number | null;
  maximum: number | null;
};

export interface TimeTick {
  /** From 0 at the start of the trend to 1 at its end. */
  position: number;
  label: string;
}

const TICK_STEPS = [
  { maxSpanMs: 2 * DAY_MS, origin: 'day', count: 6, unit: 'hour' },
  { maxSpanMs: 10 * DAY_MS, origin: 'day', count: 2, unit: 'day' },
  { maxSpanMs: 120 * DAY_MS, origin: 'month', count: 1, unit: 'month' },
] as const;
const LONGEST_TICK_STEP = { origin: 'year', count: 3, unit: 'month' } as const;
// Ticks outside these positions would be cut off, or collide with the label of the end.
const MIN_TICK_POSITION = 0.02;
const MAX_TICK_POSITION = 0.8;

/** Returns chart rows from the start of `trend` to its end. A row of nulls breaks the line. */
export function buildTrendRows(trend: Trend, latestReading: ReadingRead | undefined): TrendRow[] {
  const startTime = new Date(trend.startsAt);
  const dataRows: TrendRow[] = trend.buckets.map(({ startsAt, average, minimum, maximum }) => ({
    time: new Date(startsAt),
    average,
    minimum,
    maximum,
  }));
  if (latestReading && new Date(latestReading.ts) > (dataRows.at(-1)?.time ?? startTime)) {
    const { ts, value } = latestReading;
    dataRows.push({ time: new Date(ts), average: value, minimum: value, maximum: value });
  }

  const createGap = (timeMs: number): TrendRow => ({
    time: new Date(timeMs),
    average: null,
    minimum: null,
    maximum: null,
  });
  const rows = dataRows.flatMap((row, index) => {
    const previousMs = (dataRows[index - 1] ?? row).time.getTime();
    const distanceMs = row.time.getTime() - previousMs;
    return distanceMs > trend.maxGapSec * SECOND_MS
      ? [createGap(previousMs + distanceMs / 2), row]
      : [row];
  });
  const endTime = new Date(trend.endsAt);
  if ((rows[0]?.time ?? endTime) > startTime) rows.unshift(createGap(startTime.getTime()));
  if ((rows.at(-1)?.time ?? startTime) < endTime) rows.push(createGap(endTime.getTime()));
  return rows;
}

/** Returns labels at round local times: hours for a day, dates for a longer trend. */
export function listTimeTicks(
  { startsAt, endsAt }: Pick<Trend, 'startsAt' | 'endsAt'>,
  timeZone: string,
): TimeTick[] {
  const startMs = Date.parse(startsAt);
  const spanMs = Date.parse(endsAt) - startMs;
  const { origin, count, unit } =
    TICK_STEPS.find(({ maxSpanMs }) => spanMs <= maxSpanMs) ?? LONGEST_TICK_STEP;
  const format = unit === 'hour' ? TIME_FORMAT : i18n.t('common.time.dayFormat');

  const ticks: TimeTick[] = [];
  for (
    let time = convertToZone(startMs, timeZone).startOf(origin);
    time.isBefore(endsAt);
    time = time.add(count, unit)
  ) {
    ticks.push({ position: (time.valueOf() - startMs) / spanMs, label: time.format(format) });
  }
  return ticks.filter(
    ({ position }) => position >= MIN_TICK_POSITION && position <= MAX_TICK_POSITION,
  );
}

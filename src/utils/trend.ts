import {
  convertToInstant,
  DATE_FORMAT,
  DAY_MS,
  getLocalDate,
  parseLocalDate,
  SECOND_MS,
  TIME_FORMAT,
} from './time';
import { i18n } from '../i18n';
import { TrendRange, type ReadingRead, type Trend } from '../types/api';

export type TrendRow = {
  time: Date;
  average: number | null;
  minimum: number | null;
  maximum: number | null;
};

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface TimePeriod {
  startsAt: string;
  /** Null while the period lasts. */
  endsAt: string | null;
}

/** A position is 0 at the left edge of the plot, and 1 at its right edge. */
export interface PositionRange {
  start: number;
  end: number;
}

export interface TimeTick {
  position: number;
  label: string;
}

export const RANGE_DAY_COUNTS: Record<TrendRange, number> = {
  '24h': 1,
  '7d': 7,
  '90d': 90,
  '1y': 365,
};

const TICK_STEPS = [
  { maxSpanMs: 2 * DAY_MS, origin: 'day', count: 6, unit: 'hour' },
  { maxSpanMs: 10 * DAY_MS, origin: 'day', count: 2, unit: 'day' },
  { maxSpanMs: 120 * DAY_MS, origin: 'month', count: 1, unit: 'month' },
] as const;
const LONGEST_TICK_STEP = { origin: 'year', count: 3, unit: 'month' } as const;
// A tick within this many points of the end would collide with the label there.
const END_LABEL_CLEARANCE = 64;

/** Returns the shortest range that reaches `ageMs` back, or else the longest. */
export function findCoveringRange(ageMs: number): TrendRange {
  return (
    Object.values(TrendRange).find((range) => ageMs < RANGE_DAY_COUNTS[range] * DAY_MS) ?? '1y'
  );
}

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

/** Returns the span of the plot. A live reading can extend it past the end of the trend. */
export function getTimeSpan(rows: readonly TrendRow[]): TimeSpan {
  const times = rows.map(({ time }) => time.getTime());
  return { startMs: Math.min(...times), endMs: Math.max(...times) };
}

function getTimePosition(instant: string, { startMs, endMs }: TimeSpan): number {
  return (Date.parse(instant) - startMs) / (endMs - startMs);
}

/** Returns labels at round local times: hours for a day, dates for a longer trend. */
export function listTimeTicks(span: TimeSpan, timeZone: string, plotWidth: number): TimeTick[] {
  const maxPosition = 1 - END_LABEL_CLEARANCE / plotWidth;
  const { origin, count, unit } =
    TICK_STEPS.find(({ maxSpanMs }) => span.endMs - span.startMs <= maxSpanMs) ?? LONGEST_TICK_STEP;
  const format = unit === 'hour' ? TIME_FORMAT : i18n.t('common.time.dayFormat');

  const ticks: TimeTick[] = [];
  // The steps are in wall-clock time, because the zone's offset can change within the span.
  let localTime = parseLocalDate(getLocalDate(span.startMs, timeZone)).startOf(origin);
  for (; ; localTime = localTime.add(count, unit)) {
    const instant = convertToInstant(
      localTime.format(DATE_FORMAT),
      localTime.format(TIME_FORMAT),
      timeZone,
    );
    const position = getTimePosition(instant, span);
    if (position > maxPosition) return ticks;
    if (position >= 0) ticks.push({ position, label: localTime.format(format) });
  }
}

/** Returns the parts of `span` that `periods` cover, with overlapping periods merged. */
export function listShadedRanges(periods: readonly TimePeriod[], span: TimeSpan): PositionRange[] {
  const ranges = periods
    .map(({ startsAt, endsAt }) => ({
      start: Math.max(0, getTimePosition(startsAt, span)),
      end: endsAt === null ? 1 : Math.min(1, getTimePosition(endsAt, span)),
    }))
    .filter(({ start, end }) => start < end)
    .sort((first, second) => first.start - second.start);

  const mergedRanges: PositionRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end)
      previousRange.end = Math.max(previousRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

import {
  formatPeriod,
  formatPeriodName,
  formatWeekdayDate,
  getPeriod,
  type Period,
  type PeriodUnit,
} from './energyPeriods';
import { parseLocalDate } from './time';
import { i18n } from '../i18n';
import type {
  BucketInterval,
  EnergyBucket,
  EnergyFlag,
  EnergyReport,
  FlagSource,
} from '../types/api';

export const BUCKET_INTERVALS = {
  day: 'hour',
  month: 'day',
  year: 'month',
} as const satisfies Record<PeriodUnit, BucketInterval>;

/** One position of the chart: a bucket, and its counterpart in the previous period. */
export interface ChartColumn {
  axisLabel: string;
  title: string;
  /** The day that the bucket is or lies in, or its month. */
  period: Period;
  /** `period` has started, and has finer buckets than the chart. */
  canOpen: boolean;
  consumption: number | null;
  hasEnded: boolean;
  /** The bucket has ended without any data. */
  isMissing: boolean;
  /** `flagged` if the bucket has a flag that no correction answers. */
  status: 'normal' | 'flagged' | 'corrected';
  flagSources: FlagSource[];
  previous?: { title: string; consumption: number | null };
}

export interface FlaggedPeriod extends FlagSource {
  key: string;
  flag: Exclude<EnergyFlag, 'corrected'>;
  period: Period;
  isCorrected: boolean;
}

// `startsAt` has the project's offset, so its text holds the local date and time.
const getBucketDate = ({ startsAt }: EnergyBucket): string => startsAt.slice(0, 10);
const getBucketTime = ({ startsAt }: EnergyBucket): string => startsAt.slice(11, 16);

function getBucketPeriod(bucket: EnergyBucket, unit: PeriodUnit): Period {
  return getPeriod(unit === 'year' ? 'month' : 'day', getBucketDate(bucket));
}

function formatAxisLabel(bucket: EnergyBucket, unit: PeriodUnit): string {
  if (unit === 'day') return getBucketTime(bucket);
  const format = unit === 'month' ? 'D' : i18n.t('common.time.shortMonthFormat');
  return parseLocalDate(getBucketDate(bucket)).format(format);
}

function formatBucketTitle(bucket: EnergyBucket, unit: PeriodUnit): string {
  const period = getBucketPeriod(bucket, unit);
  if (unit === 'day') return `${formatPeriodName(period)} ${getBucketTime(bucket)}`;
  return unit === 'month' ? formatWeekdayDate(period.from) : formatPeriod(period);
}

/** In a bucket of a whole month, a flag and a correction may be of different days. */
function isFlagCorrected(source: FlagSource, bucket: EnergyBucket, unit: PeriodUnit): boolean {
  return (
    unit !== 'year' &&
    bucket.flagSources.some(
      ({ flag, pointId }) => flag === 'corrected' && pointId === source.pointId,
    )
  );
}

function getBucketStatus(bucket: EnergyBucket, unit: PeriodUnit): ChartColumn['status'] {
  if (bucket.flagSources.length === 0) return 'normal';
  const isFlagged = listFlaggedPeriods([bucket], unit).some(({ isCorrected }) => !isCorrected);
  return isFlagged ? 'flagged' : 'corrected';
}

export function buildChartColumns(
  { buckets, previousBuckets }: Pick<EnergyReport, 'buckets' | 'previousBuckets'>,
  period: Period,
  { now, today }: { now: number; today: string },
): ChartColumn[] {
  const { unit } = period;
  // Buckets are paired by label, because a daylight-saving change shifts the indexes of hours.
  const previousByLabel = new Map(
    previousBuckets.map((bucket) => [formatAxisLabel(bucket, unit), bucket]),
  );
  return buckets.map((bucket, index) => {
    const axisLabel = formatAxisLabel(bucket, unit);
    const previous = previousByLabel.get(axisLabel);
    const nextBucket = buckets[index + 1];
    const hasEnded = nextBucket ? Date.parse(nextBucket.startsAt) <= now : period.to < today;
    return {
      axisLabel,
      title: formatBucketTitle(bucket, unit),
      period: getBucketPeriod(bucket, unit),
      canOpen: unit !== 'day' && getBucketDate(bucket) <= today,
      consumption: bucket.consumption,
      hasEnded,
      isMissing: hasEnded && bucket.consumption === null,
      status: getBucketStatus(bucket, unit),
      flagSources: bucket.flagSources,
      previous: previous && {
        title: formatBucketTitle(previous, unit),
        consumption: previous.consumption,
      },
    };
  });
}

/** Lists the measurement flags in `buckets`, once for each meter and day, or month. */
export function listFlaggedPeriods(
  buckets: readonly EnergyBucket[],
  unit: PeriodUnit,
): FlaggedPeriod[] {
  const items = new Map<string, FlaggedPeriod>();
  for (const bucket of buckets) {
    for (const source of bucket.flagSources) {
      const { flag, pointId, name } = source;
      if (flag === 'corrected') continue;
      const period = getBucketPeriod(bucket, unit);
      const key = `${period.from} ${pointId} ${flag}`;
      items.set(key, {
        key,
        flag,
        pointId,
        name,
        period,
        isCorrected: isFlagCorrected(source, bucket, unit),
      });
    }
  }
  return [...items.values()];
}

export function formatFlagSource({ flag, name }: FlagSource): string {
  return i18n.t(`energy.flags.titles.${flag}`, { name });
}

import { formatMeasurement } from './numbers';
import { DAY_MS, formatDateTime, HOUR_MS } from './time';
import type { TimePeriod } from './trend';
import { i18n } from '../i18n';
import type { EarlyWarningPeriod, EarlyWarningRead } from '../types/api';
import type { PendingAction } from '../types/queue';

/** An early warning as the user's queued actions leave it. */
export type LocalEarlyWarning = EarlyWarningRead & { isDismissed: boolean; isPending: boolean };

export interface WarningFigure {
  label: string;
  value: string;
}

export function applyWarningActions(
  warning: EarlyWarningRead,
  actions: readonly PendingAction[],
): LocalEarlyWarning {
  const dismissal = actions.find(
    ({ kind, recordIds }) => kind === 'dismissEarlyWarning' && recordIds.includes(warning.id),
  );
  return {
    ...warning,
    isDismissed: warning.dismissedAt !== null || dismissal !== undefined,
    isPending: dismissal?.status === 'pending',
  };
}

/** Returns the hours that caused a warning, without the usual ones that ended it. */
export function getWarningPeriod({ onsetAt, detectedAt, endedAt }: EarlyWarningPeriod): TimePeriod {
  return { startsAt: onsetAt, endsAt: endedAt === null ? null : detectedAt };
}

/** Returns a text such as "Filter pressure is rising". */
export function formatWarningTitle({ kind, pointName }: EarlyWarningRead): string {
  return i18n.t(`earlyWarnings.kinds.${kind}`, { pointName });
}

/** Returns a text such as "reaches its limit in about 3 days", as of the latest hourly check. */
export function formatWarningDetail({
  detectedAt,
  reachesLimitAt,
  frozenSince,
}: EarlyWarningRead): string {
  if (reachesLimitAt !== null)
    return i18n.t('earlyWarnings.details.drift', {
      duration: formatRoundedDuration(detectedAt, reachesLimitAt),
    });
  if (frozenSince !== null)
    return i18n.t('earlyWarnings.details.frozen', {
      duration: formatRoundedDuration(frozenSince, detectedAt),
    });
  return i18n.t('earlyWarnings.details.unusual');
}

export function formatWarningSentence(warning: EarlyWarningRead): string {
  const isUnusual = warning.kind === 'high' || warning.kind === 'low';
  return i18n.t(isUnusual ? 'earlyWarnings.unusualSentence' : 'earlyWarnings.sentence', {
    title: formatWarningTitle(warning),
    detail: formatWarningDetail(warning),
  });
}

/** Returns the numbers behind a warning. Each kind has only some of the fields. */
export function listWarningFigures(warning: EarlyWarningRead, timeZone: string): WarningFigure[] {
  const { value, unit, usualLow, usualHigh, changePerDay, limit, frozenSince } = warning;
  return [
    { label: i18n.t('earlyWarnings.figures.average'), value: formatEstimate(value, unit) },
    usualLow !== null &&
      usualHigh !== null && {
        label: i18n.t('earlyWarnings.figures.usualRange'),
        value: i18n.t('earlyWarnings.figures.range', {
          low: formatEstimate(usualLow),
          high: formatEstimate(usualHigh, unit),
        }),
      },
    changePerDay !== null && {
      label: i18n.t('earlyWarnings.figures.changePerDay'),
      value: `${changePerDay > 0 ? '+' : ''}${formatEstimate(changePerDay, unit)}`,
    },
    limit !== null && {
      label: i18n.t('earlyWarnings.figures.limit'),
      value: formatMeasurement(limit, unit),
    },
    frozenSince !== null && {
      label: i18n.t('earlyWarnings.figures.frozenSince'),
      value: formatDateTime(frozenSince, timeZone),
    },
  ].filter((figure) => figure !== false);
}

/** Formats a statistic to three significant digits, keeping all of its whole digits. */
function formatEstimate(value: number, unit?: string): string {
  return formatMeasurement(
    Math.abs(value) < 100 ? Number(value.toPrecision(3)) : Math.round(value),
    unit,
  );
}

function formatRoundedDuration(startsAt: string, endsAt: string): string {
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  return durationMs < DAY_MS
    ? i18n.t('earlyWarnings.hourCount', { count: Math.round(durationMs / HOUR_MS) })
    : i18n.t('earlyWarnings.dayCount', { count: Math.round(durationMs / DAY_MS) });
}

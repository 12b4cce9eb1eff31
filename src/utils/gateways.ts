import BigNumber from 'bignumber.js';

import { getValueZone } from './thresholds';
import { formatDateTime } from './time';
import { i18n } from '../i18n';
import type { GatewayRead, GatewayRejectionRead, PointDetail, PointRead } from '../types/api';

const DEFAULT_SAMPLE_VALUE = 21.5;

export function describeGatewayState(
  { revokedAt, lastContactAt }: GatewayRead,
  timeZone: string,
): string {
  if (revokedAt)
    return i18n.t('setup.gateway.revokedAt', { time: formatDateTime(revokedAt, timeZone) });
  if (!lastContactAt) return i18n.t('setup.gateway.noContact');
  return i18n.t('setup.gateway.lastContact', { time: formatDateTime(lastContactAt, timeZone) });
}

export function getMqttTopic(gatewayId: string): string {
  return `plantroom/${gatewayId}/telemetry`;
}

/** Prefers a point that is not a meter, since a meter's readings count as consumption. */
export function selectSamplePoint(points: readonly PointDetail[]): PointDetail | undefined {
  return points.find(({ kind }) => kind !== 'meter') ?? points[0];
}

/**
 * Returns a value that breaches no limit. For a meter it is null, which the server skips: an
 * invented or outdated counter value would be booked as consumption or as a reset.
 */
export function getSampleValue(point: PointRead): number | null {
  if (point.kind === 'meter') return null;
  const defaultValues = point.kind === 'binary' ? [1, 0] : [DEFAULT_SAMPLE_VALUE];
  const normalValue = [point.lastValue, ...defaultValues].find(
    (value) => value !== null && getValueZone(value, point) === 'normal',
  );
  if (normalValue !== undefined) return normalValue;
  const innerLimits = [point.warnLow ?? point.alarmLow, point.warnHigh ?? point.alarmHigh].filter(
    (limit) => limit !== null,
  );
  return BigNumber.sum(...innerLimits)
    .div(innerLimits.length)
    .toNumber();
}

function quoteShellArgument(argument: string): string {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

/** Returns a command for a POSIX shell that sends one reading of `point`. */
export function buildSampleRequest(serverUrl: string, apiKey: string, point: PointDetail): string {
  const body = { [point.equipment.code]: [{ values: { [point.key]: getSampleValue(point) } }] };
  return [
    `curl ${quoteShellArgument(`${serverUrl}/readings`)}`,
    `-H ${quoteShellArgument(`Authorization: Bearer ${apiKey}`)}`,
    `-H ${quoteShellArgument('Content-Type: application/json')}`,
    `-d ${quoteShellArgument(JSON.stringify(body))}`,
  ].join(' \\\n  ');
}

export interface RejectionGroup extends Omit<GatewayRejectionRead, 'pointKey'> {
  id: string;
  pointKeys: string[];
}

/** Merges the rejections of one unknown equipment code. Any other rejection is a group of one. */
export function groupRejections(rejections: readonly GatewayRejectionRead[]): RejectionGroup[] {
  const groups = new Map<string, RejectionGroup>();
  for (const { pointKey, ...rejection } of rejections) {
    const { reason, equipmentCode, readingCount, lastRejectedAt } = rejection;
    const id = JSON.stringify([reason, equipmentCode, reason !== 'unknown_equipment' && pointKey]);
    const group = groups.get(id) ?? { ...rejection, id, pointKeys: [], readingCount: 0 };
    group.pointKeys.push(pointKey);
    group.readingCount += readingCount;
    if (Date.parse(lastRejectedAt) > Date.parse(group.lastRejectedAt))
      group.lastRejectedAt = lastRejectedAt;
    groups.set(id, group);
  }
  return [...groups.values()];
}

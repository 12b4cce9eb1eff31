// The rules of the set-up forms, which mirror the server's, and the values that they start with.
import BigNumber from 'bignumber.js';

import { formatDecimalInput } from './numbers';
import { quantityRule } from './quantityRule';
import { nameRule, numberRule, shortTextRule, yup } from './validation';
import { i18n } from '../i18n';
import { ENERGY_UNITS } from './energyFormats';
import { DEFAULT_TIME_ZONE } from './time';
import {
  EnergyType,
  PointKind,
  SystemType,
  type EquipmentDetail,
  type PointRead,
  type ProjectRead,
} from '../types/api';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_DAY = 1440;
const DEFAULT_ESCALATION_TIMEOUT_SEC = 900;
const DEFAULT_OFFLINE_TIMEOUT_SEC = 600;
// One second, as `formatMinutesInput` rounds it.
const MIN_OFFLINE_TIMEOUT_MINUTES = 0.02;

/** Two decimal places are enough for `convertMinutesToSeconds` to restore any whole `seconds`. */
export function formatMinutesInput(seconds: number): string {
  return new BigNumber(seconds).div(SECONDS_PER_MINUTE).decimalPlaces(2).toFixed();
}

export function formatTimeout(seconds: number): string {
  return `${formatMinutesInput(seconds)} ${i18n.t('setup.minuteUnit')}`;
}

export function convertMinutesToSeconds(minutes: number): number {
  return Math.round(minutes * SECONDS_PER_MINUTE);
}

/** Returns `name` in the letter case that the server needs, or undefined for an unknown zone. */
function resolveTimeZone(name: string): string | undefined {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions();
    // Intl also replaces a name by its alias, such as Asia/Kolkata by Asia/Calcutta.
    return timeZone.toLowerCase() === name.toLowerCase() ? timeZone : name;
  } catch {
    return undefined;
  }
}

const timeZoneRule = nameRule
  .transform((name: string) => resolveTimeZone(name) ?? name)
  .test(
    'timeZone',
    () => i18n.t('setup.project.timeZoneError'),
    (name) => resolveTimeZone(name) !== undefined,
  );

export const projectSchema = yup.object({
  name: nameRule,
  floorArea: quantityRule.required().min(1).max(1e9),
  city: nameRule,
  lat: numberRule.required().min(-90).max(90),
  lng: numberRule.required().min(-180).max(180),
  timeZone: timeZoneRule,
  escalationTimeoutMinutes: numberRule.required().min(1).max(MINUTES_PER_DAY),
});

export type ProjectFormOutput = yup.InferType<typeof projectSchema>;
export type ProjectFormValues = Record<keyof ProjectFormOutput, string>;

export function getProjectFormValues(project?: ProjectRead): ProjectFormValues {
  return {
    name: project?.name ?? '',
    floorArea: formatDecimalInput(project?.floorArea),
    city: project?.city ?? '',
    lat: formatDecimalInput(project?.lat),
    lng: formatDecimalInput(project?.lng),
    timeZone: project?.timeZone ?? DEFAULT_TIME_ZONE,
    escalationTimeoutMinutes: formatMinutesInput(
      project?.escalationTimeoutSec ?? DEFAULT_ESCALATION_TIMEOUT_SEC,
    ),
  };
}

export const buildingSchema = yup.object({
  name: nameRule,
  floors: numberRule.required().integer().min(1).max(200),
  basementFloorCount: numberRule.required().integer().min(0).max(20),
});

export type BuildingFormOutput = yup.InferType<typeof buildingSchema>;

export const equipmentSchema = yup.object({
  name: nameRule,
  code: nameRule,
  systemType: yup.string().oneOf(Object.values(SystemType)).required(),
  buildingId: yup.string().required(),
  floor: yup.number().required(),
  room: shortTextRule,
  upstreamEquipmentId: yup.string().nullable().defined(),
  isMonitored: yup.boolean().required(),
  offlineTimeoutMinutes: numberRule
    .required()
    .min(MIN_OFFLINE_TIMEOUT_MINUTES)
    .max(31 * MINUTES_PER_DAY),
});

export type EquipmentFormOutput = yup.InferType<typeof equipmentSchema>;
export type EquipmentFormValues = Omit<EquipmentFormOutput, 'offlineTimeoutMinutes'> & {
  offlineTimeoutMinutes: string;
};

export function getEquipmentFormValues(equipment: Partial<EquipmentDetail>): EquipmentFormValues {
  return {
    name: equipment.name ?? '',
    code: equipment.code ?? '',
    systemType: equipment.systemType ?? 'hvac',
    buildingId: equipment.buildingId ?? '',
    floor: equipment.floor ?? 1,
    room: equipment.room ?? '',
    upstreamEquipmentId: equipment.upstreamEquipmentId ?? null,
    isMonitored: equipment.isMonitored ?? true,
    offlineTimeoutMinutes: formatMinutesInput(
      equipment.offlineTimeoutSec ?? DEFAULT_OFFLINE_TIMEOUT_SEC,
    ),
  };
}

export const pointSchema = yup.object({
  kind: yup.string().oneOf(Object.values(PointKind)).required(),
  name: nameRule,
  key: nameRule,
  unit: shortTextRule.max(20),
  energyType: yup.string().oneOf(Object.values(EnergyType)).nullable().defined(),
  multiplier: numberRule.required().moreThan(0).max(1e9),
  parentPointId: yup.string().nullable().defined(),
});

export type PointFormOutput = yup.InferType<typeof pointSchema>;
export type PointFormValues = Omit<PointFormOutput, 'multiplier'> & { multiplier: string };

export function getPointFormValues(point: Partial<PointRead>): PointFormValues {
  return {
    kind: point.kind ?? 'analog',
    name: point.name ?? '',
    key: point.key ?? '',
    unit: point.unit ?? '',
    energyType: point.energyType ?? null,
    multiplier: formatDecimalInput(point.multiplier ?? 1),
    parentPointId: point.parentPointId ?? null,
  };
}

export function getMeterDefaults(
  energyType: EnergyType,
): Pick<PointRead, 'kind' | 'energyType' | 'unit' | 'parentPointId'> {
  return { kind: 'meter', energyType, unit: ENERGY_UNITS[energyType], parentPointId: null };
}

/** Suggests the name or code of a copy: "CH-09" gives "CH-10", and "Pump" gives "Pump-2". */
export function incrementLastNumber(text: string): string {
  if (!/\d/.test(text)) return `${text}-2`;
  return text.replace(/\d+(?=\D*$)/, (digits) =>
    new BigNumber(digits).plus(1).toFixed().padStart(digits.length, '0'),
  );
}

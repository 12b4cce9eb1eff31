import { formatNumber } from './numbers';
import type { EquipmentReference } from '../types/api';

type OptionalText = string | null | undefined | false;

/** Joins the parts that are present into one line of details. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the label of a filter, followed by its number of matches if there are any. */
export function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} ${formatNumber(count)}` : label;
}

export function formatFloor(floor: number): string {
  if (floor === 0) return 'G';
  return floor < 0 ? `B${-floor}` : `${floor}F`;
}

export function formatLocation({
  buildingName,
  floor,
  room,
}: Pick<EquipmentReference, 'buildingName' | 'floor' | 'room'>): string {
  return [buildingName, formatFloor(floor), room].filter(Boolean).join(' › ');
}

/** Returns whether each word of `search` occurs in one of `texts`, in any case. */
export function matchesSearch(search: string, ...texts: string[]): boolean {
  const searchedText = texts.join(' ').toLowerCase();
  return search
    .toLowerCase()
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

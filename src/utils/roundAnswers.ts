// What counts as an answer, and which answers are flagged. The server applies the same rules.
import { parseDecimal, sumBy } from './numbers';
import type {
  CheckItem,
  RoundDetail,
  RoundResult,
  RoundStopRead,
  RoundSubmission,
} from '../types/api';

export const MAX_NUMBER_MAGNITUDE = 1e18;

export type Answer = RoundResult['value'];
/** What an item's control holds: yes or no, text as it was typed, or image ids. */
export type AnswerInput = boolean | string | string[];

/** Everything that the user has entered in a round. */
export interface RoundEntries {
  /** The open stop. The index after the last stop is the review. */
  stopIndex: number;
  /** By `getAnswerKey`. */
  inputs: Record<string, AnswerInput>;
  /** By equipment id. */
  unreachableReasons: Partial<Record<string, string>>;
  /** By equipment id. */
  scanTimes: Record<string, string>;
}

export const EMPTY_ENTRIES: RoundEntries = {
  stopIndex: 0,
  inputs: {},
  unreachableReasons: {},
  scanTimes: {},
};

export interface StopProgress {
  stop: RoundStopRead;
  index: number;
  /** Required items without an answer, and number items whose text is not a number. */
  missingItems: CheckItem[];
  flagCount: number;
  isComplete: boolean;
}

export function getAnswerKey(equipmentId: string, itemId: string): string {
  return `${equipmentId}.${itemId}`;
}

export function listImageIds(input: AnswerInput | undefined): string[] {
  return Array.isArray(input) ? input : [];
}

/** Returns null if `input` is blank or invalid. The answer of a photo item is its first image. */
export function parseAnswer(item: CheckItem, input: AnswerInput | undefined): Answer | null {
  if (Array.isArray(input)) return input[0] ?? null;
  if (typeof input !== 'string') return input ?? null;
  if (item.type !== 'number') return input.trim() || null;
  const value = parseDecimal(input);
  return value !== null && Math.abs(value) <= MAX_NUMBER_MAGNITUDE ? value : null;
}

export function isInvalidInput(item: CheckItem, input: AnswerInput | undefined): boolean {
  return typeof input === 'string' && input.trim() !== '' && parseAnswer(item, input) === null;
}

export function isFlagged({ expectedAnswer, min, max }: CheckItem, answer: Answer | null): boolean {
  if (typeof answer === 'boolean') return expectedAnswer !== null && answer !== expectedAnswer;
  return typeof answer === 'number' && (answer < (min ?? -Infinity) || answer > (max ?? Infinity));
}

export function listStopProgress(round: RoundDetail, entries: RoundEntries): StopProgress[] {
  return round.stops.map((stop, index) => {
    if (entries.unreachableReasons[stop.equipmentId] !== undefined) {
      return { stop, index, missingItems: [], flagCount: 1, isComplete: true };
    }
    const checks = round.items.map((item) => {
      const input = entries.inputs[getAnswerKey(stop.equipmentId, item.id)];
      return { item, input, answer: parseAnswer(item, input) };
    });
    const missingItems = checks
      .filter(({ item, input, answer }) =>
        stop.isRequired && item.required ? answer === null : isInvalidInput(item, input),
      )
      .map(({ item }) => item);
    const flagCount = checks.filter(({ item, answer }) => isFlagged(item, answer)).length;
    // A stop without required items is not complete before the user gets there.
    const isVisited = index < entries.stopIndex || checks.some(({ answer }) => answer !== null);
    return {
      stop,
      index,
      missingItems,
      flagCount,
      isComplete: isVisited && missingItems.length === 0,
    };
  });
}

export function countCompleteStops(progress: readonly StopProgress[]): number {
  return progress.filter(({ isComplete }) => isComplete).length;
}

export function buildSubmission(round: RoundDetail, entries: RoundEntries): RoundSubmission {
  const reachedStops = round.stops.filter(
    ({ equipmentId }) => entries.unreachableReasons[equipmentId] === undefined,
  );
  return {
    results: reachedStops.flatMap(({ equipmentId }) =>
      round.items.flatMap((item) => {
        const input = entries.inputs[getAnswerKey(equipmentId, item.id)];
        const value = parseAnswer(item, input);
        if (value === null) return [];
        return {
          equipmentId,
          itemId: item.id,
          value,
          ...(Array.isArray(input) && { photos: input }),
        };
      }),
    ),
    unreachableStops: Object.entries(entries.unreachableReasons).flatMap(([equipmentId, reason]) =>
      reason === undefined ? [] : { equipmentId, reason },
    ),
    scans: Object.entries(entries.scanTimes).map(([equipmentId, scannedAt]) => ({
      equipmentId,
      scannedAt,
    })),
  };
}

/** Returns the fields of `round` that the server derives from `submission`. */
export function evaluateSubmission(
  round: RoundDetail,
  submission: RoundSubmission,
): Pick<RoundDetail, 'results' | 'stops' | 'flagCount'> {
  const results = submission.results.flatMap(({ equipmentId, itemId, value, photos = [] }) => {
    const item = round.items.find(({ id }) => id === itemId);
    if (!item || value == null) return [];
    return { equipmentId, itemId, value, photos, photoUrl: null, flagged: isFlagged(item, value) };
  });
  const flaggedResults = results.filter(({ flagged }) => flagged);
  const stops = round.stops.map((stop) => {
    const isAtStop = ({ equipmentId }: { equipmentId: string }): boolean =>
      equipmentId === stop.equipmentId;
    const unreachableReason = submission.unreachableStops?.find(isAtStop)?.reason ?? null;
    return {
      ...stop,
      unreachableReason,
      scannedAt: submission.scans?.find(isAtStop)?.scannedAt ?? null,
      flagCount: flaggedResults.filter(isAtStop).length + (unreachableReason === null ? 0 : 1),
    };
  });
  return { results, stops, flagCount: sumBy(stops, ({ flagCount }) => flagCount) };
}

/** Returns `round` with the results that submitting `entries` would give it. */
export function previewResults(round: RoundDetail, entries: RoundEntries): RoundDetail {
  return { ...round, ...evaluateSubmission(round, buildSubmission(round, entries)) };
}

import type { EquipmentRead, EquipmentReference, RoundDetail } from '../types/api';

export const MAX_CODE_LENGTH = 120;

const LABEL_PATTERN = /^plantroom:\/\/equipment\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/i;
// Links, Wi-Fi settings and multi-line content such as contact cards.
const FOREIGN_PATTERN = /^[a-z][a-z\d+.-]*:\/\/|^WIFI:|[\r\n]/i;

/** What a label or a typed code identifies. */
export type ScanTarget = { equipmentId: string } | { code: string };

export interface ScanMatch {
  equipment: EquipmentReference | EquipmentRead;
  projectId: string;
}

/** Returns null if `content` is neither a label nor a possible equipment code. */
export function parseScan(content: string): ScanTarget | null {
  const text = content.trim();
  const equipmentId = LABEL_PATTERN.exec(text)?.[1]?.toLowerCase();
  if (equipmentId) return { equipmentId };
  const isCode = text !== '' && text.length <= MAX_CODE_LENGTH && !FOREIGN_PATTERN.test(text);
  return isCode ? { code: text } : null;
}

export function normalizeCode(code: string): string {
  return code.normalize('NFKC').toLowerCase();
}

/** A code matches in any case and character width, unless some equipment has it exactly. */
export function selectScanMatches(
  candidates: readonly ScanMatch[],
  target: ScanTarget,
): ScanMatch[] {
  const uniqueCandidates = [
    ...new Map(candidates.map((match) => [match.equipment.id, match])).values(),
  ];
  if ('equipmentId' in target) {
    return uniqueCandidates.filter(({ equipment }) => equipment.id === target.equipmentId);
  }
  const matches = uniqueCandidates.filter(
    ({ equipment }) => normalizeCode(equipment.code) === normalizeCode(target.code),
  );
  const exactMatches = matches.filter(({ equipment }) => equipment.code === target.code);
  return exactMatches.length > 0 ? exactMatches : matches;
}

export function listStopCandidates({ stops, projectId }: RoundDetail): ScanMatch[] {
  return stops.map(({ equipment }) => ({ equipment, projectId }));
}

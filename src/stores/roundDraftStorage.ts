// The stored format of a draft: one key per part, holding `{ version, value }`. The parts are
// separate so that a keystroke does not rewrite the much larger snapshot.
import type { AccountStorage } from '../services/account/accountStorage';
import type { RoundDraft } from '../utils/rounds';

const FORMAT_VERSION = 1;
const PARTS = ['snapshot', 'entries'] as const;

function getPartKey(part: keyof RoundDraft, roundId: string): string {
  return `round.${part}.${roundId}`;
}

export async function readDrafts(storage: AccountStorage): Promise<Record<string, RoundDraft>> {
  const storedTexts = new Map(await storage.listEntries());

  function parsePart<Part extends keyof RoundDraft>(
    part: Part,
    roundId: string,
  ): RoundDraft[Part] | undefined {
    const text = storedTexts.get(getPartKey(part, roundId));
    if (text === undefined) return undefined;
    const { version, value } = JSON.parse(text) as { version: number; value: RoundDraft[Part] };
    return version === FORMAT_VERSION ? value : undefined;
  }

  const drafts: Record<string, RoundDraft> = {};
  const keyPrefix = getPartKey('entries', '');
  for (const key of storedTexts.keys()) {
    if (!key.startsWith(keyPrefix)) continue;
    const roundId = key.slice(keyPrefix.length);
    const snapshot = parsePart('snapshot', roundId);
    const entries = parsePart('entries', roundId);
    if (snapshot && entries) drafts[roundId] = { snapshot, entries };
  }
  return drafts;
}

/** Writes the parts of `draft` that differ from `storedDraft`. */
export async function writeDraft(
  storage: AccountStorage,
  draft: RoundDraft,
  storedDraft: RoundDraft | undefined,
): Promise<void> {
  for (const part of PARTS) {
    if (draft[part] === storedDraft?.[part]) continue;
    const text = JSON.stringify({ version: FORMAT_VERSION, value: draft[part] });
    await storage.setItem(getPartKey(part, draft.snapshot.round.id), text);
  }
}

export async function deleteDraft(storage: AccountStorage, roundId: string): Promise<void> {
  await Promise.all(PARTS.map((part) => storage.removeItem(getPartKey(part, roundId))));
}

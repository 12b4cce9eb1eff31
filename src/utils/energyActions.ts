// Shows queued energy writes over fetched data. Applying an action twice changes nothing.
import type { Period } from './energyPeriods';
import type {
  EnergyCorrectionCreate,
  EnergyCorrectionRead,
  EnergyRateCreate,
  EnergyRateRead,
  OpeningHoursRead,
} from '../types/api';
import type { PendingAction } from '../types/queue';

interface LocalRecord {
  /** The id of the action, for a record that the server does not have yet. */
  id: string;
  isPending?: boolean;
}

export type LocalCorrection = LocalRecord & EnergyCorrectionCreate & Partial<EnergyCorrectionRead>;
export type LocalRate = LocalRecord & EnergyRateCreate;
export type LocalOpeningHours = OpeningHoursRead & { isPending?: boolean };

function hasEqualFields<Item>(first: Item, second: Item, keys: (keyof Item)[]): boolean {
  return keys.every((key) => first[key] === second[key]);
}

function markPending<Item extends LocalRecord>(items: Item[], id: string): Item[] {
  return items.map((item) => (item.id === id ? { ...item, isPending: true } : item));
}

export function applyCorrectionActions(
  corrections: EnergyCorrectionRead[],
  actions: readonly PendingAction[],
  { from, to }: Period,
): LocalCorrection[] {
  return actions.reduce<LocalCorrection[]>((items, { id, kind, payload }) => {
    if (kind === 'revertEnergyCorrection') return markPending(items, payload.path.id);
    if (kind !== 'createEnergyCorrection') return items;
    const { body } = payload;
    const isListed = items.some(
      (item) =>
        !item.revertedAt && hasEqualFields(body, item, ['pointId', 'day', 'consumption', 'reason']),
    );
    if (isListed || body.day < from || body.day > to) return items;
    return [{ ...body, id, isPending: true }, ...items];
  }, corrections);
}

/** Returns the rates of `projectId`, latest start first. */
export function applyRateActions(
  rates: EnergyRateRead[],
  actions: readonly PendingAction[],
  projectId: string,
): LocalRate[] {
  return actions
    .reduce<LocalRate[]>(
      (items, { id, kind, payload }) => {
        if (kind === 'deleteEnergyRate') return items.filter((item) => item.id !== payload.path.id);
        if (kind !== 'createEnergyRate' || payload.body.projectId !== projectId) return items;
        const { body } = payload;
        const isListed = items.some((item) =>
          hasEqualFields(body, item, ['type', 'kind', 'startsOn']),
        );
        return isListed ? items : [...items, { ...body, id, isPending: true }];
      },
      [...rates],
    )
    .sort((first, second) => second.startsOn.localeCompare(first.startsOn));
}

export function applyOpeningHoursActions(
  hours: OpeningHoursRead,
  actions: readonly PendingAction[],
  projectId: string,
): LocalOpeningHours {
  return actions.reduce<LocalOpeningHours>(
    (result, { kind, payload, status }) =>
      kind === 'setOpeningHours' &&
      payload.path.id === projectId &&
      payload.body.version === result.version
        ? { ...payload.body, version: result.version + 1, isPending: status === 'pending' }
        : result,
    hours,
  );
}

// The stored format of the queue: one key per action, holding `{ version, action }`.
import type { PendingAction } from '../../types/queue';
import type { AccountStorage } from '../account/accountStorage';

const FORMAT_VERSION = 1;

interface StoredAction {
  version: number;
  action: PendingAction;
}

export async function loadActions(storage: AccountStorage): Promise<PendingAction[]> {
  const entries = await storage.listEntries();
  return (
    entries
      .map(([, value]) => JSON.parse(value) as StoredAction)
      // An action that a newer release wrote stays in storage for that release.
      .filter(({ version }) => version === FORMAT_VERSION)
      .map(({ action }) => action)
      .sort((first, second) => first.sequence - second.sequence)
  );
}

export function saveAction(storage: AccountStorage, action: PendingAction): Promise<void> {
  const storedAction: StoredAction = { version: FORMAT_VERSION, action };
  return storage.setItem(action.id, JSON.stringify(storedAction));
}

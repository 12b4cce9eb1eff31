import type { PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';

import type { Account } from './account/account';
import { createAccountStorage } from './account/accountStorage';
import { isInfiniteData } from './account/queryCache';
import { getEquipment, listEquipment, type Options, type QueryKey } from './api';
import type { Page } from './api/pagination';
import { selectIsOffline, useConnectionStore } from '../stores/connectionStore';
import type { EquipmentRead, MyWork, RoundDetail } from '../types/api';
import { AppError, getFailure, isTransientFailure } from '../utils/errors';
import {
  listStopCandidates,
  normalizeCode,
  selectScanMatches,
  type ScanMatch,
  type ScanTarget,
} from '../utils/scan';

const SEARCH_LIMIT = 200;

/**
 * Returns the equipment that `target` identifies. If the server cannot be asked, it searches the
 * cache, and rejects when that has no match, since the equipment may still exist.
 */
export async function findScannedEquipment(
  account: Account,
  target: ScanTarget,
): Promise<ScanMatch[]> {
  try {
    if (selectIsOffline(useConnectionStore.getState())) throw new AppError('network');
    return selectScanMatches((await fetchCandidates(target)).map(buildMatch), target);
  } catch (error) {
    const failure = getFailure(error);
    if (failure.status === 404) return [];
    if (!isTransientFailure(failure)) throw error;
    const matches = selectScanMatches(await listCachedCandidates(account), target);
    if (matches.length === 0) throw error;
    return matches;
  }
}

/** Returns what the cached lists and records know of `equipmentId`, with its status if one has it. */
export async function findCachedEquipment(
  account: Account,
  equipmentId: string,
): Promise<ScanMatch | undefined> {
  const matches = (await listCachedCandidates(account)).filter(
    ({ equipment }) => equipment.id === equipmentId,
  );
  return matches.findLast(({ equipment }) => 'status' in equipment) ?? matches.at(-1);
}

function buildMatch(equipment: EquipmentRead): ScanMatch {
  return { equipment, projectId: equipment.projectId };
}

async function fetchCandidates(target: ScanTarget): Promise<EquipmentRead[]> {
  if ('equipmentId' in target)
    return [(await getEquipment({ path: { id: target.equipmentId } })).data];
  const { items } = (await listEquipment({ query: target })).data;
  if (items.length > 0) return items;
  // The `code` filter is case-sensitive, and `search` is not.
  const query = { search: normalizeCode(target.code), limit: SEARCH_LIMIT };
  return (await listEquipment({ query })).data.items;
}

/** The candidates of the most recently fetched query come last. */
async function listCachedCandidates(account: Account): Promise<ScanMatch[]> {
  // After a cold start, a query is only on disk until a screen uses it.
  const entries = await createAccountStorage(account.key, 'cache').listEntries();
  return [
    ...entries.map(([, text]) => JSON.parse(text) as PersistedQuery),
    ...account.queryClient.getQueryCache().getAll(),
  ]
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(listQueryCandidates)
    .filter(({ equipment }) => equipment.deletedAt === null);
}

function listQueryCandidates({
  queryKey,
  state: { data },
}: Pick<PersistedQuery, 'queryKey' | 'state'>): ScanMatch[] {
  if (data === undefined) return [];
  switch ((queryKey as QueryKey<Options>)[0]._id) {
    case 'getEquipment':
      return [buildMatch(data as EquipmentRead)];
    case 'listEquipment':
      return listPagedItems<EquipmentRead>(data).map(buildMatch);
    case 'getAlarm':
    case 'getWorkOrder':
      return [data as ScanMatch];
    case 'listAlarms':
    case 'listWorkOrders':
      return listPagedItems<ScanMatch>(data);
    case 'getRound':
      return listStopCandidates(data as RoundDetail);
    case 'getMyWork': {
      const { workOrders, claimableWorkOrders, rounds, claimableRounds } = data as MyWork;
      return [
        ...workOrders,
        ...claimableWorkOrders,
        ...[...rounds, ...claimableRounds].flatMap(listStopCandidates),
      ];
    }
    default:
      return [];
  }
}

function listPagedItems<Item>(data: unknown): Item[] {
  if (!isInfiniteData(data)) return [];
  return (data as InfiniteData<Page<Item>>).pages.flatMap(({ items }) => items);
}

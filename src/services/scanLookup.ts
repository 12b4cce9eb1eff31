import type { PersistedQuery } from '@tanstack/query-persist-client-core';
import type { InfiniteData } from '@tanstack/react-query';

import type { Account } from './account/account';
import { createAccountStorage } from './account/accountStorage';
import { isInfiniteData } from './account/queryCache';
import { getEquipment, listEquipment, type Options, type QueryKey } from './api';
import { selectIsOffline, useConnectionStore } from '../stores/connectionStore';
import type { EquipmentRead, ListEquipmentResponse, MyWork } from '../types/api';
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

async function listCachedCandidates(account: Account): Promise<ScanMatch[]> {
  // After a cold start, a query is only on disk until a screen uses it.
  const entries = await createAccountStorage(account.key, 'cache').listEntries();
  return [
    ...entries.map(([, text]) => JSON.parse(text) as PersistedQuery),
    ...account.queryClient.getQueryCache().getAll(),
  ]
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
      if (!isInfiniteData(data)) return [];
      return (data as InfiniteData<ListEquipmentResponse>).pages.flatMap(({ items }) =>
        items.map(buildMatch),
      );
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

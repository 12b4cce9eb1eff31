import { EventEmitter } from 'node:events';

import { QueryClient } from '@tanstack/react-query';

import { refetchOnEvents } from './liveQueries';
import { buildEquipment, buildPage } from '../../../test/factories/core';
import { listEquipmentInfiniteQueryKey } from '../api';

const FETCHED_AT = 1000;
const EQUIPMENT_IDS = ['a', 'b', 'c', 'd', 'e'];

/** Reports `changedIds` as offline to a list that has too many pages to be refetched. */
async function patchLongList(changedIds: string[]) {
  jest.useFakeTimers();
  const socket = new EventEmitter();
  const onEvent = (name, handler) => socket.on(name, handler);
  const queryClient = new QueryClient();
  const queryKey = listEquipmentInfiniteQueryKey({ query: {} });
  const pages = EQUIPMENT_IDS.map((id) => buildPage([buildEquipment({ id })]));
  queryClient.setQueryData(
    queryKey,
    { pages, pageParams: EQUIPMENT_IDS },
    { updatedAt: FETCHED_AT },
  );
  const onCacheUpdate = jest.fn();
  queryClient.getQueryCache().subscribe(onCacheUpdate);
  refetchOnEvents({ onEvent, onConnect: jest.fn() } as never, queryClient);

  for (const equipmentId of changedIds)
    socket.emit('equipment:status', { equipmentId, status: 'offline' });
  await jest.advanceTimersByTimeAsync(1000);
  return { ...queryClient.getQueryState<{ pages: typeof pages }>(queryKey), onCacheUpdate };
}

test('a status change is written into a long list', async () => {
  const { data } = await patchLongList(['d']);
  const offlineItems = data.pages
    .flatMap(({ items }) => items)
    .filter(({ status }) => status === 'offline');
  expect(offlineItems.map(({ id }) => id)).toEqual(['d']);
});

test('a burst of status changes updates a list once', async () => {
  expect((await patchLongList(EQUIPMENT_IDS)).onCacheUpdate).toHaveBeenCalledTimes(1);
});

test('a patched list keeps the time of its fetch', async () => {
  expect((await patchLongList(['a'])).dataUpdatedAt).toBe(FETCHED_AT);
});

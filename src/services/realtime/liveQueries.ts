// Keeps the query cache current from socket events.
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { ServerEventName, ServerEvents } from './events';
import type { RealtimeConnection } from './RealtimeConnection';
import { useLiveValueStore } from '../../stores/liveValueStore';
import type { ListEquipmentResponse } from '../../types/api';
import type { Unsubscribe } from '../../types/deviceServices';
import { getQueryDescriptor, isInfiniteData } from '../account/queryCache';
import { listEquipmentInfiniteQueryKey } from '../api';

const BATCH_WINDOW_MS = 200;
// A refetch requests every loaded page again, so a longer equipment list is only patched.
const MAX_REFETCHED_EQUIPMENT_PAGE_COUNT = 4;

/** The OpenAPI tags of the queries that each event outdates. */
const OUTDATED_TAGS: [ServerEventName, string[]][] = [
  ['alarm:new', ['alarms', 'portfolio']],
  ['alarm:update', ['alarms', 'portfolio']],
  ['equipment:status', ['equipment', 'portfolio']],
  ['workOrder:update', ['work_orders', 'maintenance_plans', 'inspections']],
  ['round:update', ['inspections', 'work_orders']],
  ['maintenanceWindow:update', ['alarms']],
  ['earlyWarning:update', ['early_warnings']],
  ['setup:update', ['projects', 'equipment', 'portfolio', 'gateways', 'alarms']],
];

export function refetchOnEvents(
  realtime: RealtimeConnection,
  queryClient: QueryClient,
): Unsubscribe {
  let outdatedTags = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // One refetch runs at a time, so that a flood of events cannot cancel each before it ends.
  async function refetchOutdatedQueries(): Promise<void> {
    const tags = outdatedTags;
    outdatedTags = new Set();
    await queryClient.invalidateQueries({ predicate: (query) => needsRefetch(query, tags) });
    timer = undefined;
    if (outdatedTags.size > 0) scheduleRefetch([]);
  }

  function scheduleRefetch(tags: string[]): void {
    tags.forEach((tag) => outdatedTags.add(tag));
    timer ??= setTimeout(() => void refetchOutdatedQueries(), BATCH_WINDOW_MS);
  }

  const refetchAllQueries = (): void => void queryClient.invalidateQueries();
  const subscriptions = [
    ...OUTDATED_TAGS.map(([name, tags]) => realtime.onEvent(name, () => scheduleRefetch(tags))),
    realtime.onConnect(refetchAllQueries),
    realtime.onEvent('access:update', refetchAllQueries),
    realtime.onEvent('equipment:status', (change) => patchEquipmentLists(queryClient, change)),
    realtime.onEvent('point:update', ({ pointId, ...reading }) =>
      useLiveValueStore.setState({ [pointId]: reading }),
    ),
  ];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    outdatedTags.clear();
    clearTimeout(timer);
  };
}

function needsRefetch(query: Query, outdatedTags: Set<string>): boolean {
  const { _id: operation, tags = [] } = getQueryDescriptor(query);
  const { data } = query.state;
  const isLongEquipmentList =
    operation === 'listEquipment' &&
    isInfiniteData(data) &&
    data.pages.length > MAX_REFETCHED_EQUIPMENT_PAGE_COUNT;
  return !isLongEquipmentList && tags.some((tag) => outdatedTags.has(tag));
}

function patchEquipmentLists(
  queryClient: QueryClient,
  { equipmentId, status }: ServerEvents['equipment:status'],
): void {
  const patchPage = (page: ListEquipmentResponse): ListEquipmentResponse =>
    page.items.some((item) => item.id === equipmentId)
      ? {
          ...page,
          items: page.items.map((item) => (item.id === equipmentId ? { ...item, status } : item)),
        }
      : page;

  queryClient.setQueriesData<InfiniteData<ListEquipmentResponse>>(
    { queryKey: listEquipmentInfiniteQueryKey() },
    (data) => data && { ...data, pages: data.pages.map(patchPage) },
  );
}

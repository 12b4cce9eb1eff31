// Keeps the query cache current from socket events.
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

import type { ServerEventName } from './events';
import type { RealtimeConnection } from './RealtimeConnection';
import { useLiveValueStore } from '../../stores/liveValueStore';
import type { EquipmentStatus, ListEquipmentResponse } from '../../types/api';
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
  [
    'setup:update',
    ['projects', 'equipment', 'portfolio', 'gateways', 'alarms', 'staff', 'energy', 'reports'],
  ],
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
    patchEquipmentOnEvents(realtime, queryClient),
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

/** Applies status changes in batches: a power cut changes hundreds, and each patch causes a render. */
function patchEquipmentOnEvents(
  realtime: RealtimeConnection,
  queryClient: QueryClient,
): Unsubscribe {
  const statuses = new Map<string, EquipmentStatus>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = realtime.onEvent('equipment:status', ({ equipmentId, status }) => {
    statuses.set(equipmentId, status);
    timer ??= setTimeout(() => {
      patchEquipmentLists(queryClient, statuses);
      statuses.clear();
      timer = undefined;
    }, BATCH_WINDOW_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function patchEquipmentLists(
  queryClient: QueryClient,
  statuses: ReadonlyMap<string, EquipmentStatus>,
): void {
  const patchPage = (page: ListEquipmentResponse): ListEquipmentResponse => ({
    ...page,
    items: page.items.map((item) => {
      const status = statuses.get(item.id);
      return status ? { ...item, status } : item;
    }),
  });

  const lists = queryClient.getQueryCache().findAll({ queryKey: listEquipmentInfiniteQueryKey() });
  for (const list of lists) {
    const data = list.state.data as InfiniteData<ListEquipmentResponse> | undefined;
    // `setQueryData` would mark the list as just fetched, which hides sent actions and staleness.
    if (data) list.setState({ data: { ...data, pages: data.pages.map(patchPage) } });
  }
}

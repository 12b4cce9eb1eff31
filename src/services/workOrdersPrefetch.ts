// Saves on the device what the user's work needs without a connection.
import type { FetchQueryOptions, QueryClient, QueryKey } from '@tanstack/react-query';
import { Image, type ImageSource } from 'expo-image';

import {
  getEquipmentOptions,
  listAlarmsInfiniteOptions,
  listEquipmentInfiniteOptions,
  listWorkOrdersInfiniteOptions,
} from './api';
import type { Page } from './api/pagination';
import { getRemoteImageSource } from './images/imageStore';
import { allBuildingsOptions } from './projects';
import type { Session } from '../stores/sessionStore';
import type { BuildingRead, EquipmentReference, MyWork } from '../types/api';
import { HOUR_MS, MINUTE_MS } from '../utils/time';

const WORK_MAX_AGE_MS = HOUR_MS;
const LIST_MAX_AGE_MS = MINUTE_MS;
const PAGING_OPTIONS = {
  initialPageParam: {},
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

interface PrefetchTask {
  key: string;
  /** Resolves to whether the data is on the device, which it can also be while offline. */
  saveData: () => Promise<boolean>;
}

export class OfflinePrefetcher {
  private readonly savedAtByKey = new Map<string, number>();

  constructor(private readonly queryClient: QueryClient) {}

  /** Resolves to whether the equipment, floor plans and thumbnails of `work` are all saved. */
  async prefetchWork(work: MyWork, session: Session, signal: AbortSignal): Promise<boolean> {
    const queryTasks = [
      this.createQueryTask(allBuildingsOptions),
      ...listEquipment(work).map(({ id }) =>
        this.createQueryTask(getEquipmentOptions({ path: { id } })),
      ),
    ];
    const hasQueries = await this.runTasks(queryTasks, WORK_MAX_AGE_MS, signal);

    const buildings = this.queryClient.getQueryData(allBuildingsOptions.queryKey) ?? [];
    const imageTasks = listImageSources(work, buildings, session).map(createImageTask);
    return (await this.runTasks(imageTasks, WORK_MAX_AGE_MS, signal)) && hasQueries;
  }

  /** Saves the first page of the unfiltered lists of each project, or of all for `undefined`. */
  async prefetchLists(projectIds: (string | undefined)[], signal: AbortSignal): Promise<void> {
    const tasks = projectIds.map((projectId) => ({
      key: `lists:${projectId}`,
      saveData: () => this.saveLists(projectId),
    }));
    await this.runTasks(tasks, LIST_MAX_AGE_MS, signal);
  }

  private async saveLists(projectId: string | undefined): Promise<boolean> {
    const equipment = listEquipmentInfiniteOptions({ query: { projectId } });
    const alarms = listAlarmsInfiniteOptions({ query: { projectId } });
    const orders = listWorkOrdersInfiniteOptions({ query: { projectId, state: 'unfinished' } });
    await Promise.all([
      this.queryClient.prefetchInfiniteQuery({ ...equipment, ...PAGING_OPTIONS }),
      this.queryClient.prefetchInfiniteQuery({ ...alarms, ...PAGING_OPTIONS }),
      this.queryClient.prefetchInfiniteQuery({ ...orders, ...PAGING_OPTIONS }),
    ]);

    const queryKeys: QueryKey[] = [equipment.queryKey, alarms.queryKey, orders.queryKey];
    // An event during a prefetch causes no refetch, so a screen must not take the list as fresh.
    for (const queryKey of queryKeys)
      await this.queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
    return queryKeys.every((queryKey) => this.hasData(queryKey));
  }

  private createQueryTask<Data, Failure, Key extends QueryKey>(
    options: FetchQueryOptions<Data, Failure, Data, Key>,
  ): PrefetchTask {
    return {
      key: JSON.stringify(options.queryKey),
      saveData: async () => {
        await this.queryClient.prefetchQuery(options);
        return this.hasData(options.queryKey);
      },
    };
  }

  private hasData(queryKey: QueryKey): boolean {
    return this.queryClient.getQueryData(queryKey) !== undefined;
  }

  /** Runs one task at a time, which leaves the connection free for the open screen. */
  private async runTasks(
    tasks: PrefetchTask[],
    maxAgeMs: number,
    signal: AbortSignal,
  ): Promise<boolean> {
    let isComplete = true;
    for (const [key, { saveData }] of new Map(tasks.map((task) => [task.key, task]))) {
      if (signal.aborted) return false;
      if (Date.now() - (this.savedAtByKey.get(key) ?? 0) < maxAgeMs) continue;
      if (await saveData()) this.savedAtByKey.set(key, Date.now());
      else isComplete = false;
    }
    return isComplete;
  }
}

function listEquipment({ workOrders, rounds }: MyWork): EquipmentReference[] {
  return [...workOrders, ...rounds.flatMap(({ stops }) => stops)]
    .map(({ equipment }) => equipment)
    .filter(({ deletedAt }) => deletedAt === null);
}

function listImageSources(
  work: MyWork,
  buildings: BuildingRead[],
  session: Session,
): ImageSource[] {
  const plans = listEquipment(work).flatMap(
    ({ buildingId, floor }) =>
      buildings.find(({ id }) => id === buildingId)?.floorPlans[floor] ?? [],
  );
  const photoIds = work.workOrders.flatMap(({ photos }) => photos);
  return [
    ...plans.map(({ imageId }) => getRemoteImageSource(session, imageId, 'full')),
    ...photoIds.map((imageId) => getRemoteImageSource(session, imageId, 'thumbnail')),
  ];
}

function createImageTask(source: ImageSource): PrefetchTask {
  const key = source.cacheKey ?? '';
  return {
    key,
    async saveData() {
      try {
        // `loadAsync` writes the disk cache under `cacheKey`, which `Image.prefetch` cannot take.
        if (!(await Image.getCachePathAsync(key))) (await Image.loadAsync(source)).release();
        return true;
      } catch {
        return false;
      }
    },
  };
}

import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

import { useMyWork } from './useMyWork';
import { useAccount, useSession } from '../../context/AccountContext';
import { OfflinePrefetcher } from '../../services/workOrdersPrefetch';
import { useIsOffline } from '../../stores/connectionStore';
import type { MyWork } from '../../types/api';
import { MINUTE_MS } from '../../utils/time';
import { useBuildings, useFilteredProject } from '../projects/useProjects';

const PREFETCH_INTERVAL_MS = 5 * MINUTE_MS;

export type OfflineStatus = 'saving' | 'saved' | 'incomplete' | 'truncated';

const useOfflineStatusStore = create<{ status: OfflineStatus }>(() => ({ status: 'saving' }));

/** Returns how much of the user's work is available offline. */
export function useOfflineStatus(): OfflineStatus {
  const { status } = useOfflineStatusStore();
  return useMyWork().data ? status : 'incomplete';
}

/** Keeps the user's work on the device. Offline, it only checks what is there. */
export function useOfflinePrefetch(): void {
  const { queryClient } = useAccount();
  const session = useSession();
  const isOffline = useIsOffline();
  const myWork = useMyWork().data;
  const buildings = useBuildings().data;
  const filteredProjectId = useFilteredProject()?.id;
  const prefetcher = useMemo(() => new OfflinePrefetcher(queryClient), [queryClient]);

  useEffect(() => () => useOfflineStatusStore.setState({ status: 'saving' }), [prefetcher]);

  // It also runs when `buildings` gains a floor plan, and when the connection returns.
  useEffect(() => {
    if (!myWork) return;
    const controller = new AbortController();
    const { signal } = controller;

    async function runPrefetch(work: MyWork): Promise<void> {
      const projectIds = [...work.workOrders, ...work.rounds].map(({ projectId }) => projectId);
      await prefetcher.prefetchLists([filteredProjectId, ...projectIds], signal);
      const isComplete = await prefetcher.prefetchWork(work, session, signal);
      if (signal.aborted) return;
      const completeStatus = work.isTruncated ? 'truncated' : 'saved';
      useOfflineStatusStore.setState({ status: isComplete ? completeStatus : 'incomplete' });
    }

    useOfflineStatusStore.setState({ status: 'saving' });
    void runPrefetch(myWork);
    const timer = setInterval(() => void runPrefetch(myWork), PREFETCH_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(timer);
    };
  }, [prefetcher, session, myWork, filteredProjectId, buildings, isOffline]);
}

import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** `connecting` only until the first attempt ends, so that the banner does not flash at start. */
  socketStatus: 'connecting' | 'connected' | 'disconnected';
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  socketStatus: 'connecting',
}));

export function selectIsOffline({ hasNetwork, socketStatus }: ConnectionState): boolean {
  return !hasNetwork || socketStatus === 'disconnected';
}

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}

import { create } from 'zustand';

import type { ReadingRead } from '../types/api';

/** The latest `point:update` of each point, kept out of the query cache to limit re-renders. */
export const useLiveValueStore = create<Record<string, ReadingRead>>(() => ({}));

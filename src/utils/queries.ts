import { getFailure } from './errors';
import type { QueryState } from '../types/queries';

/** Returns whether a query has no data because the server could not be reached. */
export function isUncachedOffline({ data, error }: QueryState<unknown>): boolean {
  return data === undefined && error !== null && getFailure(error).code === 'network';
}

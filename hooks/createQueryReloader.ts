import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

/**
 * Returns a function that reloads the queries under a key. Keys that arrive during a reload share
 * the next one, so a burst of changes neither starves the screen nor floods the database queue.
 */
export function createQueryReloader(queryClient: QueryClient): (queryKey: QueryKey) => void {
  const mutex = new Mutex();
  const staleKeys = new Map<string, QueryKey>();

  async function reloadQueries(queryKey: QueryKey): Promise<void> {
    // Invalidation alone would reuse a first read that began before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  async function reloadStaleKeys(): Promise<void> {
    const queryKeys = [...staleKeys.values()];
    staleKeys.clear();
    await Promise.all(queryKeys.map(reloadQueries));
  }

  return (queryKey) => {
    staleKeys.set(hashKey(queryKey), queryKey);
    void mutex.runExclusive(reloadStaleKeys);
  };
}

import type { SyncPage } from '@/lib/api/types';

const DEFAULT_FRAME_COUNT = 1000;
const MULTI_PAGE_PULL_FRAME_COUNT = 4000;

/**
 * Each page of a pull modifies many of the same index pages, so fewer checkpoints write less. The
 * last page restores SQLite's default, because a launch after a kill reads the whole log. A commit
 * is durable with either value.
 */
export function getCheckpointPragma({ hasMore }: SyncPage): string {
  return `PRAGMA wal_autocheckpoint = ${hasMore ? MULTI_PAGE_PULL_FRAME_COUNT : DEFAULT_FRAME_COUNT}`;
}

import { compact } from 'es-toolkit';

import { SYNC_FAILURE_MESSAGES } from '@/components/syncFailureMessages';
import { formatClockTime, formatCount, formatDateTime } from '@/lib/formatting';
import type { SyncState } from '@/lib/sync/SyncState';
import type { SyncCounts } from '@/lib/sync/syncStatus';

/** Returns the sentences beneath the status. */
export function getStatusLines(
  state: SyncState,
  counts: SyncCounts,
  currentDate: string,
): string[] {
  const { pendingCount, missingImageCount, lastSyncAt } = counts;
  return compact([
    ...getConnectionLines(state),
    pendingCount > 0 && 'Everything is saved on this phone.',
    missingImageCount > 0 &&
      `${formatCount(missingImageCount, 'reference image')} not downloaded yet.`,
    lastSyncAt ? `Last synced ${formatDateTime(lastSyncAt, currentDate)}.` : 'Not synced yet.',
  ]);
}

function getConnectionLines({ isOnline, failure, nextRetryAt }: SyncState): string[] {
  if (failure === 'session_expired') return [SYNC_FAILURE_MESSAGES[failure]];
  if (!isOnline) return ['Offline. Syncs when you reconnect.'];
  if (failure === null) return [];
  // The second line stays during the retry, so that the buttons below do not move.
  return [
    SYNC_FAILURE_MESSAGES[failure],
    nextRetryAt ? `Trying again at ${formatClockTime(nextRetryAt)}.` : 'Trying again now.',
  ];
}

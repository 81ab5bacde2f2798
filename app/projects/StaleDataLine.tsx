import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { SYNC_FAILURE_MESSAGES } from '@/components/syncFailureMessages';
import { IconText } from '@/components/ui/IconText';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatShortTime } from '@/lib/formatting';
import type { SyncState } from '@/lib/sync/SyncState';
import { selectSyncCounts, selectSyncState } from '@/store/syncStatusSlice';

function getCause({ isOnline, isSyncing, failure }: SyncState): string | null {
  if (!isOnline) return 'Offline.';
  // After a reconnect, `failure` describes an attempt made offline until this sync ends.
  if (isSyncing && failure === 'network') return 'Reconnecting to the server.';
  return failure && SYNC_FAILURE_MESSAGES[failure];
}

/** Gives the age of the data while the device is offline or the last sync failed. */
export function StaleDataLine(): ReactElement | null {
  const currentDate = useCurrentDate();
  const state = useSelector(selectSyncState);
  const { lastSyncAt } = useSelector(selectSyncCounts);
  const cause = getCause(state);

  if (cause === null) return null;

  return (
    <IconText icon={state.isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}>
      {lastSyncAt
        ? `${cause} Showing your sync from ${formatShortTime(lastSyncAt, currentDate)}.`
        : cause}
    </IconText>
  );
}

import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { SYNC_FAILURE_MESSAGES } from '@/components/syncFailureMessages';
import { IconText } from '@/components/ui/IconText';
import { formatShortTime } from '@/lib/formatting';
import { selectSyncCounts, selectSyncState } from '@/store/syncStatusSlice';

/** Gives the age of the data while the device is offline or the last sync failed. */
export function StaleDataLine(): ReactElement | null {
  const { isOnline, failure } = useSelector(selectSyncState);
  const { lastSyncAt } = useSelector(selectSyncCounts);
  const cause = isOnline ? failure && SYNC_FAILURE_MESSAGES[failure] : 'Offline.';

  if (cause === null) return null;

  return (
    <IconText icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}>
      {lastSyncAt ? `${cause} Showing your sync from ${formatShortTime(lastSyncAt)}.` : cause}
    </IconText>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { useSession } from '@/contexts/SessionContext';
import { getUserKey } from '@/hooks/queryKeys';
import { downloadPhoto, downloadThumbnail } from '@/lib/photos/downloadMedia';
import type { Photo } from '@/lib/photos/photoRows';
import { getRetryDelayMs } from '@/lib/sync/retryDelay';
import { selectSyncCounts } from '@/store/syncStatusSlice';

const DOWNLOAD_FUNCTIONS = { thumbnail: downloadThumbnail, original: downloadPhoto };

interface PhotoDownload {
  /** Stays true during a retry. */
  hasFailed: boolean;
  isDownloading: boolean;
  retryDownload: () => void;
}

/**
 * Downloads a file of `photo` on mount. Until the caller unmounts, it retries on the sync's retry
 * schedule and after each successful sync. The file's path arrives with the reloaded photo.
 */
export function usePhotoDownload(
  photo: Photo,
  variant: keyof typeof DOWNLOAD_FUNCTIONS,
): PhotoDownload {
  const session = useSession();
  const { lastSyncAt } = useSelector(selectSyncCounts);
  const { errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: [...getUserKey(session), 'photoDownload', photo.id, variant],
    queryFn: () => DOWNLOAD_FUNCTIONS[variant](session, photo).then(() => null),
    refetchInterval: ({ state }) =>
      state.status === 'error' && getRetryDelayMs(state.errorUpdateCount),
    throwOnError: false,
    gcTime: 0,
  });

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [lastSyncAt, refetch]);

  return {
    hasFailed: errorUpdateCount > 0,
    isDownloading: isFetching,
    retryDownload: () => void refetch({ cancelRefetch: false }),
  };
}

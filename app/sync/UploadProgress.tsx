import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/formatting';
import type { Photo } from '@/lib/photos/photoRows';
import type { RootState } from '@/store/createStore';
import { selectBytesSent } from '@/store/syncStatusSlice';

interface UploadProgressProps {
  photo: Photo;
}

export function UploadProgress({ photo }: UploadProgressProps): ReactElement {
  const { id, uploadState, sizeBytes } = photo;
  const reportedBytes = useSelector((state: RootState) => selectBytesSent(state, id));
  const bytesSent = { queued: 0, failed: 0, uploading: reportedBytes, uploaded: sizeBytes }[
    uploadState
  ];

  return (
    <>
      <ProgressBar label="Photo upload" progress={bytesSent / sizeBytes} />
      <Text variant="monoSmall" color="textSecondary">
        {`${formatBytes(bytesSent)} of ${formatBytes(sizeBytes)}`}
      </Text>
    </>
  );
}

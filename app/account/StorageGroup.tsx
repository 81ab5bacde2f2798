import type { ReactElement } from 'react';

import { DetailRow } from '@/components/ui/DetailRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { formatBytes } from '@/lib/formatting';
import { getStorageUsage } from '@/lib/photos/storageUsage';

import { FreeUpSpaceRow } from './FreeUpSpaceRow';

export function StorageGroup(): ReactElement {
  const usage = useOverviewQuery(['storageUsage'], getStorageUsage);

  return (
    <RowGroup>
      <DetailRow label="Storage used" value={usage ? formatBytes(usage.usedBytes) : '…'} />
      <FreeUpSpaceRow
        photoCount={usage?.removablePhotoCount ?? 0}
        byteCount={usage?.removableBytes ?? 0}
      />
    </RowGroup>
  );
}

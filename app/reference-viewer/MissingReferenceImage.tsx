import type { ReactElement } from 'react';

import { useManualSync } from '@/components/useManualSync';
import { OfflineImageMessage } from '@/components/viewer/OfflineImageMessage';

export function MissingReferenceImage(): ReactElement {
  const { startSync, isSyncing } = useManualSync();

  return <OfflineImageMessage isRetrying={isSyncing} onRetry={startSync} />;
}

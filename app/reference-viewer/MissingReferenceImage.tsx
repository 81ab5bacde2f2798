import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { OfflineImageMessage } from '@/components/viewer/OfflineImageMessage';
import { useSession } from '@/contexts/SessionContext';

export function MissingReferenceImage(): ReactElement {
  const { sync } = useSession();
  const { isPending, mutate } = useMutation({ mutationFn: () => sync.syncNow() });

  return <OfflineImageMessage isRetrying={isPending} onRetry={() => mutate()} />;
}

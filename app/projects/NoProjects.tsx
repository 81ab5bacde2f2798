import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useManualSync } from '@/components/useManualSync';

export function NoProjects(): ReactElement {
  const { startSync, isSyncing } = useManualSync('Your project list is up to date.');

  return (
    <EmptyState
      icon="email-open-outline"
      title="No projects yet — ask your project team for an invitation."
    >
      <Button
        label="Check again"
        variant="secondary"
        icon="sync"
        isLoading={isSyncing}
        onPress={startSync}
      />
    </EmptyState>
  );
}

import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useManualSync } from '@/components/useManualSync';
import { useSession } from '@/contexts/SessionContext';

import { SwitchAccountButton } from './SwitchAccountButton';

export function NoMembershipView(): ReactElement {
  const { user } = useSession();
  const { startSync, isSyncing } = useManualSync();

  return (
    <Screen background="surface">
      <ScreenScrollView>
        <EmptyState
          icon="email-open-outline"
          title="No projects shared with you yet"
          message={`Ask your project team to invite ${user.email}.`}
        >
          <Button label="Check again" icon="sync" isLoading={isSyncing} onPress={startSync} />
          <SwitchAccountButton />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

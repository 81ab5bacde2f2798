import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useToast } from '@/components/ui/useToast';
import { useSession } from '@/contexts/SessionContext';
import { selectSyncState } from '@/store/syncStatusSlice';

import { SwitchAccountButton } from './SwitchAccountButton';

export function NoMembershipView(): ReactElement {
  const { user, sync } = useSession();
  const { isSyncing } = useSelector(selectSyncState);
  const { showToast } = useToast();

  async function handleCheckAgain(): Promise<void> {
    await sync.syncNow();
    if (sync.getState().failure) {
      showToast({ tone: 'error', message: 'Could not check for projects. Check your connection.' });
    }
  }

  return (
    <Screen background="surface">
      <ScreenScrollView>
        <EmptyState
          icon="email-open-outline"
          title="No projects shared with you yet"
          message={`Ask your project team to invite ${user.email}.`}
        >
          <Button
            label="Check again"
            icon="sync"
            isLoading={isSyncing}
            onPress={handleCheckAgain}
          />
          <SwitchAccountButton />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/SessionContext';

import { SYNC_FAILURE_MESSAGES } from './syncFailureMessages';
import { useToast } from './ui/useToast';

interface ManualSync {
  startSync: () => void;
  /** False during a sync that the user did not start here. */
  isSyncing: boolean;
}

/** Runs a sync at the user's request, and shows a failure or `successMessage` in a toast. */
export function useManualSync(successMessage?: string): ManualSync {
  const { sync } = useSession();
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({ mutationFn: sync.syncNow, onSuccess: showOutcome });

  function showOutcome(): void {
    const { failure } = sync.getState();
    if (failure) {
      showToast({ message: `Not refreshed. ${SYNC_FAILURE_MESSAGES[failure]}`, tone: 'error' });
    } else if (successMessage !== undefined) {
      showToast({ message: successMessage });
    }
  }

  return { startSync: () => mutate(), isSyncing: isPending };
}

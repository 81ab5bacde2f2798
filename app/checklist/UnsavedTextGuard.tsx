import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { DraftStore } from '@/lib/answers/DraftStore';

interface UnsavedTextGuardProps {
  draftStore: DraftStore;
}

/** Delays the screen's removal until its drafts are saved, and asks before it discards any. */
export function UnsavedTextGuard({ draftStore }: UnsavedTextGuardProps): ReactElement {
  const navigation = useNavigation();
  const hasDrafts = useSyncExternalStore(draftStore.subscribe, draftStore.hasDrafts);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDrafts, async ({ data: { action } }) => {
    const { routes } = navigation.getState() ?? {};
    const areDraftsSaved = await draftStore.flushDrafts();
    // An earlier tap on Back may have removed the screen during the flush.
    if (navigation.getState()?.routes.length !== routes?.length) return;
    if (areDraftsSaved) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function handleDiscard(): void {
    draftStore.discardDrafts();
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title="Your text is not saved"
      message="Free up space on this phone and try again. If you leave now, the text that you just typed is lost."
      confirmLabel="Discard and leave"
      cancelLabel="Keep editing"
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

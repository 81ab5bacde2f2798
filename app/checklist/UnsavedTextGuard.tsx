import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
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

  function closeDialog(): void {
    setBlockedAction(null);
  }

  function handleDiscard(): void {
    draftStore.discardDrafts();
    closeDialog();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isVisible={blockedAction !== null}
      title="Your text is not saved"
      onDismiss={closeDialog}
    >
      <Text>
        Free up space on this phone and try again. If you leave now, you lose what you typed.
      </Text>
      <Button label="Keep editing" onPress={closeDialog} />
      <Button label="Discard and leave" variant="danger" onPress={handleDiscard} />
    </Dialog>
  );
}

import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedPhoto: boolean;
  /** Keeps the screen open without a dialog, so that a failed save is seen. */
  isSaving: boolean;
}

/** Asks before Close, Android's back button or the iOS back swipe discards a capture. */
export function DiscardGuard({
  hasUnsavedPhoto,
  isSaving,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedPhoto || isSaving, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });

  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Discard this photo?"
      message="You haven’t kept it, so it won’t be added to the question."
      confirmLabel="Discard"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

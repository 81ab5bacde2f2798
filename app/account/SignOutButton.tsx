import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SPACING } from '@/constants/theme';
import { useSessionController } from '@/contexts/SessionContext';
import { selectSyncCounts } from '@/store/syncStatusSlice';

import { DiscardChangesDialog } from './DiscardChangesDialog';

export function SignOutButton(): ReactElement {
  const { signOut } = useSessionController();
  const { unsyncedCount } = useSelector(selectSyncCounts);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, isError } = useMutation({ mutationFn: signOut });

  const dialogProps = {
    isVisible: isConfirming,
    isLoading: isPending,
    error: isError ? 'Could not sign out. Try again.' : undefined,
    onCancel: () => setIsConfirming(false),
  };

  function handlePress(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label="Sign out"
        variant="secondary"
        icon="logout"
        onPress={handlePress}
        style={styles.button}
      />
      {unsyncedCount > 0 ? (
        <DiscardChangesDialog
          {...dialogProps}
          changeCount={unsyncedCount}
          onConfirm={() => mutate({ discardChanges: true })}
        />
      ) : (
        <ConfirmDialog
          {...dialogProps}
          isDestructive
          title="Sign out?"
          message="All your changes have been sent. Your projects will be removed from this phone, and signing in again needs a connection."
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          onConfirm={() => mutate({ discardChanges: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm },
});

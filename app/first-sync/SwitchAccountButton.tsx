import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { useSessionController } from '@/contexts/SessionContext';

/** Signs out without a confirmation: before the first sync there is no work to lose. */
export function SwitchAccountButton(): ReactElement {
  const { signOut } = useSessionController();
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: signOut,
    onError: () => showToast({ tone: 'error', message: 'Could not sign out. Try again.' }),
  });

  return (
    <Button
      label="Use another email"
      variant="secondary"
      isLoading={isPending}
      onPress={() => mutate({ discardChanges: false })}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/ErrorMessage';

import { ErrorView } from './ErrorView';

interface DatabaseErrorViewProps {
  /** Resolves after a failure too. A success unmounts this view. */
  onRetry: () => Promise<void>;
}

export function DatabaseErrorView({ onRetry }: DatabaseErrorViewProps): ReactElement {
  const retry = useMutation({ mutationFn: onRetry });

  return (
    <ErrorView
      icon="database-alert-outline"
      title="Your work could not be opened"
      message="Nothing was deleted. Free up some storage or restart your phone, then try again. Do not uninstall Bluetag: that erases changes you have not sent."
    >
      <Button
        label="Try again"
        icon="restart"
        isLoading={retry.isPending}
        onPress={() => retry.mutate()}
      />
      {retry.isSuccess && <ErrorMessage message="It still could not be opened." />}
    </ErrorView>
  );
}

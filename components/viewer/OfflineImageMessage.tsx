import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { PageMessage } from './PageMessage';

interface OfflineImageMessageProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export function OfflineImageMessage({
  isRetrying,
  onRetry,
}: OfflineImageMessageProps): ReactElement {
  return (
    <PageMessage
      icon="cloud-off-outline"
      title="Image not available offline"
      message="It isn’t on this phone yet. It downloads when you have a connection."
    >
      <Button
        label="Try again"
        icon="refresh"
        variant="secondary"
        size="medium"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </PageMessage>
  );
}

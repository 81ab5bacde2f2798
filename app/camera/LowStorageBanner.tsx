import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { CameraBanner } from '@/components/camera/CameraBanner';
import { LOW_STORAGE_BYTES } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { formatBytes } from '@/lib/formatting';

export function LowStorageBanner(): ReactElement | null {
  const { fileStore } = useServices().adapters;
  const [isDismissed, setIsDismissed] = useState(false);
  // A device that cannot report its free space can still take photos.
  const { data: availableBytes = Infinity } = useQuery({
    queryKey: ['availableBytes'],
    queryFn: () => fileStore.getAvailableBytes(),
    throwOnError: false,
    gcTime: 0,
  });

  if (isDismissed || availableBytes >= LOW_STORAGE_BYTES) return null;

  return (
    <CameraBanner
      tone="warning"
      title="Storage is low"
      message={`Only ${formatBytes(availableBytes)} is left, so photos may not save. Free up space in Account.`}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { formatBytes, formatCount } from '@/lib/formatting';
import { freeUpSpace } from '@/lib/photos/storageUsage';

interface FreeUpSpaceRowProps {
  photoCount: number;
  byteCount: number;
}

export function FreeUpSpaceRow({ photoCount, byteCount }: FreeUpSpaceRowProps): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useMutation({
    mutationFn: () => freeUpSpace(session),
    onSuccess: () => showToast({ message: 'Photos removed from this phone.' }),
    onError: () => showToast({ tone: 'error', message: 'Could not remove the photos. Try again.' }),
  });
  const photos = formatCount(photoCount, 'photo');

  function handleConfirm(): void {
    setIsConfirming(false);
    removal.mutate();
  }

  return (
    <Row>
      <Text variant="secondary">
        {photoCount > 0
          ? `You can remove ${photos} (${formatBytes(byteCount)}) of checklists that are already recorded.`
          : 'Once a checklist is submitted and recorded, you can remove its photos from this phone.'}
      </Text>
      <Button
        label="Free up space"
        variant="secondary"
        size="medium"
        icon="broom"
        isDisabled={photoCount === 0}
        isLoading={removal.isPending}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Free up ${formatBytes(byteCount)}?`}
        message="Photos of recorded checklists stay on the server, and download again when you view them online. Reference images stay on this phone."
        confirmLabel={`Remove ${photos}`}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.sm },
});

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import { reportError } from '@/lib/device/reportError';
import { deletePhoto } from '@/lib/photos/editPhotos';
import type { Photo } from '@/lib/photos/photoRows';

import { PhotoCaption } from './PhotoCaption';
import { PhotoThumbnail } from './PhotoThumbnail';

interface DeletePhotoDialogProps {
  photo: Photo;
  /** Called after the deletion, and on cancel. */
  onClose: () => void;
}

export function DeletePhotoDialog({ photo, onClose }: DeletePhotoDialogProps): ReactElement {
  const session = useSession();
  const deletion = useMutation({
    mutationFn: () => deletePhoto(session, photo),
    onSuccess() {
      AccessibilityInfo.announceForAccessibility('Photo deleted');
      onClose();
    },
    onError: (error) =>
      reportError(session.device.crashReporter, 'photo_delete_failed', error, {
        photoId: photo.id,
      }),
  });

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Delete this photo?"
      message="It is deleted for the whole team. You can’t undo this."
      confirmLabel="Delete"
      isLoading={deletion.isPending}
      error={deletion.isError ? 'The photo was not deleted. Try again.' : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      <View style={styles.photo}>
        <PhotoThumbnail photo={photo} />
        <PhotoCaption photo={photo} />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

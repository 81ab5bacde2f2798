import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useToast } from '@/components/ui/useToast';
import { useSession } from '@/contexts/SessionContext';
import { reportError } from '@/lib/device/reportError';
import { deletePhoto } from '@/lib/photos/editPhotos';
import type { Photo } from '@/lib/photos/photoRows';

interface DeletePhotoDialogProps {
  photo: Photo;
  /** Called after the deletion, and on cancel. */
  onClose: () => void;
}

export function DeletePhotoDialog({ photo, onClose }: DeletePhotoDialogProps): ReactElement {
  const session = useSession();
  const { showToast } = useToast();
  const deletion = useMutation({
    mutationFn: () => deletePhoto(session, photo),
    onSuccess() {
      showToast({ message: 'Photo deleted' });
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
      message="It is removed from this question for the whole team. You can’t undo this."
      confirmLabel="Delete"
      isLoading={deletion.isPending}
      error={deletion.isError ? 'The photo was not deleted. Try again.' : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  );
}

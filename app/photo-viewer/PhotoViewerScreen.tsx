import { type ReactElement, useState } from 'react';

import type { RootStackScreenProps } from '@/app/navigation/routes';
import { DeletePhotoDialog } from '@/components/photos/DeletePhotoDialog';
import { ImageViewer } from '@/components/viewer/ImageViewer';
import { useSession } from '@/contexts/SessionContext';
import { useAutoClose } from '@/hooks/useAutoClose';
import { useChecklist } from '@/hooks/useChecklist';
import { useOverviewQuery } from '@/hooks/useOverviewQuery';
import { useQuestion } from '@/hooks/useQuestion';
import { listViewerPhotos } from '@/lib/photos/listViewerPhotos';
import type { Photo } from '@/lib/photos/photoRows';

import { PhotoFooter } from './PhotoFooter';
import { RemotePhoto } from './RemotePhoto';

interface Selection {
  photoId: string | undefined;
  index: number;
}

/** Follows the selected photo as the list changes. Once it is deleted, selects its neighbour. */
function getSelectedIndex(photos: Photo[], selection: Selection): number {
  const index = photos.findIndex(({ id }) => id === selection.photoId);
  return index >= 0 ? index : Math.min(selection.index, photos.length - 1);
}

export function PhotoViewerScreen({
  route,
  navigation,
}: RootStackScreenProps<'PhotoViewer'>): ReactElement {
  const { checklistId, questionId, photoId } = route.params;
  const { user } = useSession();
  const isEditable = useChecklist(checklistId)?.lock === null;
  const question = useQuestion(checklistId, questionId);
  const loadedPhotos = useOverviewQuery(['viewerPhotos', photoId], ({ database }) =>
    listViewerPhotos(database, { checklistId, questionId }, photoId),
  );
  const [selection, setSelection] = useState<Selection>({ photoId, index: 0 });
  const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);
  const photos = loadedPhotos ?? [];
  const index = getSelectedIndex(photos, selection);
  const photo = photos.at(index);
  useAutoClose(loadedPhotos?.length === 0);

  function selectIndex(nextIndex: number): void {
    setSelection({ photoId: photos.at(nextIndex)?.id, index: nextIndex });
  }

  function offerDeletion(): void {
    selectIndex(index);
    setPhotoToDelete(photo ?? null);
  }

  return (
    <>
      <ImageViewer
        title="Photo"
        question={question}
        error={photo?.rejectReason}
        images={photos}
        index={index}
        onIndexChange={selectIndex}
        onClose={navigation.goBack}
        renderMissingImage={(remotePhoto) => <RemotePhoto photo={remotePhoto} />}
        footer={
          photo && (
            <PhotoFooter
              photo={photo}
              onDelete={isEditable && photo.takenBy === user.id ? offerDeletion : undefined}
            />
          )
        }
      />
      {isEditable && photoToDelete && (
        <DeletePhotoDialog photo={photoToDelete} onClose={() => setPhotoToDelete(null)} />
      )}
    </>
  );
}

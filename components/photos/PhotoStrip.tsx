import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { playLightHaptic } from '@/components/ui/haptics';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/contexts/SessionContext';
import type { Photo } from '@/lib/photos/photoRows';

import { DeletePhotoDialog } from './DeletePhotoDialog';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  photos: readonly Photo[];
  /** Lets a long press delete the current user's photos. */
  isEditable: boolean;
}

export function PhotoStrip({ photos, isEditable }: PhotoStripProps): ReactElement | null {
  const navigation = useNavigation();
  const { user } = useSession();
  const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);

  function openViewer({ checklistId, questionId, id }: Photo): void {
    navigation.navigate('PhotoViewer', { checklistId, questionId, photoId: id });
  }

  function offerDeletion(photo: Photo): void {
    playLightHaptic();
    setPhotoToDelete(photo);
  }

  if (photos.length === 0) return null;

  return (
    <View style={styles.strip}>
      {photos.map((photo) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          onPress={() => openViewer(photo)}
          onLongPress={
            isEditable && photo.takenBy === user.id ? () => offerDeletion(photo) : undefined
          }
        />
      ))}
      {isEditable && photoToDelete && (
        <DeletePhotoDialog photo={photoToDelete} onClose={() => setPhotoToDelete(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

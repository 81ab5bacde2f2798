import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import type { Photo } from '@/lib/photos/photoRows';

interface ViewablePhotoProps {
  photo: Photo;
}

export function ViewablePhoto({ photo }: ViewablePhotoProps): ReactElement {
  const navigation = useNavigation();
  const { id: photoId, checklistId, questionId } = photo;

  return (
    <PhotoThumbnail
      photo={photo}
      onPress={() => navigation.navigate('PhotoViewer', { checklistId, questionId, photoId })}
    />
  );
}

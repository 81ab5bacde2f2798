import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { Photo } from '@/lib/photos/photoRows';

import { usePhotoDownload } from './usePhotoDownload';

interface ThumbnailPlaceholderProps {
  photo: Photo;
}

/** Replaces the image of a photo that has no file on this device, and downloads its thumbnail. */
export function ThumbnailPlaceholder({ photo }: ThumbnailPlaceholderProps): ReactElement {
  const { hasFailed } = usePhotoDownload(photo, 'thumbnail');

  return <Icon name={hasFailed ? 'cloud-off-outline' : 'image-outline'} color="textSecondary" />;
}

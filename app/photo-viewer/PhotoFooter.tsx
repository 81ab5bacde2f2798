import type { ReactElement } from 'react';

import { PhotoCaption } from '@/components/photos/PhotoCaption';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import type { Photo } from '@/lib/photos/photoRows';

interface PhotoFooterProps {
  photo: Photo;
  /** Undefined if the current user cannot delete the photo. */
  onDelete: (() => void) | undefined;
}

export function PhotoFooter({ photo, onDelete }: PhotoFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <PhotoCaption photo={photo} />
      {onDelete && (
        <IconButton
          icon="trash-can-outline"
          label="Delete photo"
          variant="outlined"
          size="large"
          onPress={onDelete}
        />
      )}
    </ScreenFooter>
  );
}

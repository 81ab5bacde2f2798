import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { BORDER_WIDTHS, RADII, TONES } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatDateTime } from '@/lib/formatting';
import type { Photo } from '@/lib/photos/photoRows';

import { getPhotoStatus } from './photoStatus';
import { ThumbnailPlaceholder } from './ThumbnailPlaceholder';

/** A question card fits five per row on a 390-point screen, and four on a 320-point screen. */
const THUMBNAIL_SIZE = 58;
const BADGE_SIZE = 20;

interface PhotoThumbnailProps {
  photo: Photo;
  /** Without it, the thumbnail is an image that can be placed inside another control. */
  onPress?: () => void;
  onLongPress?: () => void;
}

export function PhotoThumbnail({ photo, onPress, onLongPress }: PhotoThumbnailProps): ReactElement {
  const currentDate = useCurrentDate();
  const { fileStore } = useServices().adapters;
  const { colors } = useAppTheme();
  const [unreadablePath, setUnreadablePath] = useState<string | null>(null);
  const path = photo.thumbnailUri ?? photo.localUri;
  const status = getPhotoStatus(photo);
  const badgeColors = TONES[status.tone];
  const availability = path === null ? ', not on this phone' : '';
  const label = `Photo taken ${formatDateTime(photo.capturedAt, currentDate)}, ${status.label.toLowerCase()}${availability}`;

  function renderImage(): ReactElement {
    if (path === null) return <ThumbnailPlaceholder photo={photo} />;
    if (path === unreadablePath) return <Icon name="image-broken-variant" color="textSecondary" />;
    return (
      <Image
        accessibilityLabel=""
        source={{ uri: fileStore.getUri(path) }}
        recyclingKey={photo.id}
        cachePolicy="memory"
        onError={() => setUnreadablePath(path)}
        style={styles.image}
      />
    );
  }

  const content = (
    <>
      {renderImage()}
      <View style={[styles.badge, { backgroundColor: colors[badgeColors.fill] }]}>
        <Icon name={status.icon} size={16} color={badgeColors.content} />
      </View>
    </>
  );

  if (!onPress) {
    const frameColors = { backgroundColor: colors.divider, borderColor: colors.outline };
    return (
      <View accessible role="img" aria-label={label} style={[styles.frame, frameColors]}>
        {content}
      </View>
    );
  }

  return (
    <PressableSurface
      aria-label={label}
      tone="muted"
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.frame}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderWidth: BORDER_WIDTHS.outline,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  // The negative zIndex keeps the pressed tint of PressableSurface above the image.
  image: { position: 'absolute', inset: 0, zIndex: -1, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderTopLeftRadius: RADII.badge,
  },
});

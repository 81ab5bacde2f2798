import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { SPACING, TOUCH_TARGETS } from '@/constants/theme';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useUserName } from '@/hooks/useUserName';
import { formatDateTime } from '@/lib/formatting';
import type { Photo } from '@/lib/photos/photoRows';

import { getPhotoStatus } from './photoStatus';

interface PhotoCaptionProps {
  photo: Photo;
}

export function PhotoCaption({ photo }: PhotoCaptionProps): ReactElement {
  const currentDate = useCurrentDate();
  const authorName = useUserName(photo.takenBy);

  return (
    <View accessible style={styles.caption}>
      <Text variant="bodyStrong" numberOfLines={3}>
        {`${authorName}, ${formatDateTime(photo.capturedAt, currentDate)}`}
      </Text>
      <Badge {...getPhotoStatus(photo)} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGETS.large,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhotoStatus } from '@/components/photos/photoStatus';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { SPACING, TOUCH_TARGETS } from '@/constants/theme';
import { useUserName } from '@/hooks/useUserName';
import { formatDateTime } from '@/lib/formatting';
import type { Photo } from '@/lib/photos/photoRows';

interface PhotoDetailsProps {
  photo: Photo;
  /** Undefined if the current user cannot delete the photo. */
  onDelete: (() => void) | undefined;
}

export function PhotoDetails({ photo, onDelete }: PhotoDetailsProps): ReactElement {
  const authorName = useUserName(photo.takenBy);

  return (
    <ScreenFooter>
      <View accessible style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {`${authorName}, ${formatDateTime(photo.capturedAt)}`}
        </Text>
        <Badge {...getPhotoStatus(photo)} />
        {photo.rejectReason !== null && (
          <Text variant="secondaryStrong" color="error" numberOfLines={3}>
            {photo.rejectReason}
          </Text>
        )}
      </View>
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

const styles = StyleSheet.create({
  details: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGETS.large,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { formatDateTime } from '@/lib/formatting';
import type { RejectedPhoto } from '@/lib/outbox/listAttentionGroups';

import { UploadProgress } from './UploadProgress';
import { ViewablePhoto } from './ViewablePhoto';

const REJECTION_LABELS: Record<RejectedPhoto['kind'], string> = {
  photo_meta: 'Your photo was not added',
  photo_delete: 'This photo was not deleted',
};

interface PhotoDetailsProps {
  item: RejectedPhoto;
}

export function PhotoDetails({ item: { kind, photo } }: PhotoDetailsProps): ReactElement {
  const currentDate = useCurrentDate();

  return (
    <View style={styles.row}>
      <ViewablePhoto photo={photo} />
      {photo.rejectReason === null ? (
        <View style={styles.text}>
          <Text variant="secondary">{`Tried ${photo.attempts} times. Still trying.`}</Text>
          <UploadProgress photo={photo} />
        </View>
      ) : (
        <View style={styles.text}>
          <Text variant="bodyStrong">{REJECTION_LABELS[kind]}</Text>
          <Text variant="secondary">{`Taken ${formatDateTime(photo.capturedAt, currentDate)}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePhotoDownload } from '@/components/photos/usePhotoDownload';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { OfflineImageMessage } from '@/components/viewer/OfflineImageMessage';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { formatBytes } from '@/lib/formatting';
import type { Photo } from '@/lib/photos/photoRows';

interface RemotePhotoProps {
  photo: Photo;
}

/** Replaces a photo whose file is not on this device, and downloads it. */
export function RemotePhoto({ photo }: RemotePhotoProps): ReactElement {
  const { fileStore } = useServices().adapters;
  const { colors } = useAppTheme();
  const { hasFailed, isDownloading, retryDownload } = usePhotoDownload(photo, 'original');

  if (hasFailed) return <OfflineImageMessage isRetrying={isDownloading} onRetry={retryDownload} />;

  return (
    <View style={styles.container}>
      {photo.thumbnailUri !== null && (
        <Image
          accessibilityLabel=""
          source={{ uri: fileStore.getUri(photo.thumbnailUri) }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      <Card style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="secondaryStrong" style={styles.label}>
          {`Downloading ${formatBytes(photo.sizeBytes)}`}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  progress: { flexDirection: 'row', alignItems: 'center' },
  label: { flexShrink: 1 },
});

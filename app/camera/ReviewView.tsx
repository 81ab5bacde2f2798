import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraBanner } from '@/components/camera/CameraBanner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';
import { SPACING } from '@/constants/theme';

import { SHUTTER_HEIGHT } from './ShutterButton';
import type { SaveFailure } from './useCapture';

const SAVE_FAILURE_MESSAGES: Record<SaveFailure, string> = {
  device: 'Your phone may be full. Free up some space, then tap Keep again.',
  photo_limit: `This question now has ${MAX_PHOTOS_PER_QUESTION} photos, the most it can hold.`,
  checklist_locked: 'This checklist was just signed off or is no longer shared with you.',
};

interface ReviewViewProps {
  header: ReactNode;
  uri: string;
  isSaving: boolean;
  saveFailure: SaveFailure | undefined;
  onKeep: () => void;
  onRetake: () => void;
}

export function ReviewView({
  header,
  uri,
  isSaving,
  saveFailure,
  onKeep,
  onRetake,
}: ReviewViewProps): ReactElement {
  useAnnouncement('Photo taken. Keep it or retake it.');

  return (
    <Screen
      header={header}
      footer={
        <ScreenFooter>
          <Button
            label="Retake"
            icon="camera-retake-outline"
            variant="secondary"
            onPress={onRetake}
            style={styles.button}
          />
          <Button
            label="Keep"
            icon="check-bold"
            isLoading={isSaving}
            onPress={onKeep}
            style={styles.button}
          />
        </ScreenFooter>
      }
    >
      <Image
        accessible
        accessibilityLabel="The photo you just took"
        source={{ uri }}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {saveFailure && (
        <View style={styles.banner}>
          <CameraBanner title="Photo not saved" message={SAVE_FAILURE_MESSAGES[saveFailure]} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: SHUTTER_HEIGHT },
  banner: { padding: SPACING.lg },
});

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { useAppTheme } from '@/components/ui/useAppTheme';
import { TONES } from '@/constants/theme';

export const SHUTTER_HEIGHT = 76;

interface ShutterButtonProps {
  isReady: boolean;
  isCapturing: boolean;
  onPress: () => void;
}

export function ShutterButton({ isReady, isCapturing, onPress }: ShutterButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const tone = isReady ? 'primary' : 'muted';

  return (
    <PressableSurface
      aria-label="Take photo"
      aria-busy={isCapturing}
      disabled={!isReady || isCapturing}
      tone={tone}
      shadowColor="buttonShadow"
      onPress={onPress}
      style={styles.shutter}
    >
      {isCapturing ? (
        <ActivityIndicator aria-hidden size="large" color={colors.onPrimary} />
      ) : (
        <Icon name="camera" size={40} color={TONES[tone].content} />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  shutter: { alignItems: 'center', justifyContent: 'center', width: 120, height: SHUTTER_HEIGHT },
});

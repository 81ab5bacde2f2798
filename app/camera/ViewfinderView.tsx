import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraBanner } from '@/components/camera/CameraBanner';
import { TorchButton } from '@/components/camera/TorchButton';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { SPACING, TOUCH_TARGETS } from '@/constants/theme';
import type { ViewfinderHandle } from '@/contexts/DeviceAdapters';
import { useServices } from '@/contexts/ServicesContext';

import { LowStorageBanner } from './LowStorageBanner';
import { ShutterButton } from './ShutterButton';

interface ViewfinderViewProps {
  header: ReactNode;
  isTorchOn: boolean;
  isCapturing: boolean;
  hasCaptureFailed: boolean;
  onTorchChange: (isOn: boolean) => void;
  onCapture: (viewfinder: ViewfinderHandle) => void;
  onCameraError: () => void;
  /** Undefined for a question without reference images. */
  onOpenReference: (() => void) | undefined;
}

export function ViewfinderView({
  header,
  isTorchOn,
  isCapturing,
  hasCaptureFailed,
  onTorchChange,
  onCapture,
  onCameraError,
  onOpenReference,
}: ViewfinderViewProps): ReactElement {
  const { Viewfinder } = useServices().adapters.camera;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);

  // The camera is unmounted while another screen covers it, and has to start again afterwards.
  useEffect(() => navigation.addListener('blur', () => setIsReady(false)), [navigation]);

  function handleShutterPress(): void {
    if (viewfinderRef.current) onCapture(viewfinderRef.current);
  }

  return (
    <Screen
      header={header}
      footer={
        <ScreenFooter style={styles.controls}>
          <TorchButton isOn={isTorchOn} onChange={onTorchChange} />
          <ShutterButton isReady={isReady} isCapturing={isCapturing} onPress={handleShutterPress} />
          <View style={styles.referenceSlot}>
            {onOpenReference && (
              <IconButton
                icon="image-search-outline"
                label="Reference images"
                variant="outlined"
                size="large"
                disabled={isCapturing}
                onPress={onOpenReference}
              />
            )}
          </View>
        </ScreenFooter>
      }
    >
      {isFocused && (
        <Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onCameraError}
        />
      )}
      <View style={styles.banners}>
        {hasCaptureFailed && (
          <CameraBanner title="No photo was taken" message="Tap the shutter to try again." />
        )}
        <LowStorageBanner />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', paddingHorizontal: SPACING.xl },
  referenceSlot: { width: TOUCH_TARGETS.large },
  banners: { gap: SPACING.sm, padding: SPACING.lg },
});

import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from '@/contexts/DeviceAdapters';

import { capturePhoto } from './capturePhoto';

export function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(cameraViewRef.current) }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={() => onError()}
    />
  );
}

import { Camera as ExpoCamera, type PermissionResponse } from 'expo-camera';

import type { Camera, CameraPermission } from '@/contexts/DeviceAdapters';

import { BarcodeScanner } from './BarcodeScanner';
import { Viewfinder } from './Viewfinder';

/** Android reports `denied` after a first denial, although it will prompt again. */
function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(convertPermission),
  Viewfinder,
  BarcodeScanner,
};

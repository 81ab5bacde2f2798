import { type ReactElement, useImperativeHandle, useState } from 'react';

import { resizePhoto } from '@/adapters/camera/resizePhoto';
import type { ViewfinderProps } from '@/contexts/DeviceAdapters';

import { getSettings, updateSettings } from '../previewSettings';
import { FakeCameraView } from './FakeCameraView';

/** The ids of `<view>` elements in public/equipment.svg. Successive photos cycle through them. */
const VIEW_IDS = ['pump', 'gauge', 'motor', 'isolator'];
const CAPTURE_COUNT_KEY = 'captureCount';

function getCaptureCount(): number {
  return Number(sessionStorage.getItem(CAPTURE_COUNT_KEY));
}

function getImageUri(): string {
  return `equipment.svg#${VIEW_IDS[getCaptureCount() % VIEW_IDS.length]}`;
}

async function captureImage(imageUri: string): Promise<string> {
  if (getSettings().shouldFailNextCapture) {
    updateSettings({ shouldFailNextCapture: false });
    throw new Error('capture failed: shouldFailNextCapture is set');
  }
  sessionStorage.setItem(CAPTURE_COUNT_KEY, String(getCaptureCount() + 1));
  return resizePhoto(imageUri);
}

export function FakeViewfinder({ ref, ...cameraViewProps }: ViewfinderProps): ReactElement {
  const [imageUri] = useState(getImageUri);
  useImperativeHandle(ref, () => ({ capturePhoto: () => captureImage(imageUri) }));

  return <FakeCameraView imageUri={imageUri} {...cameraViewProps} />;
}

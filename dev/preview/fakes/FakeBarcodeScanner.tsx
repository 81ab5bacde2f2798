import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { BarcodeScannerProps } from '@/contexts/DeviceAdapters';

import { subscribeToEvent } from '../previewEvents';
import { FakeCameraView } from './FakeCameraView';

export function FakeBarcodeScanner({
  onScan,
  ...cameraViewProps
}: BarcodeScannerProps): ReactElement {
  const handleScan = useEffectEvent(onScan);
  useEffect(() => subscribeToEvent('scan', (text) => handleScan(text)), []);

  return <FakeCameraView imageUri="equipment.svg#tag" {...cameraViewProps} />;
}

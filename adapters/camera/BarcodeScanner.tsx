import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeScannerProps } from '@/contexts/DeviceAdapters';

/** The symbologies that can encode letters, as equipment tags need. */
const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'aztec', 'pdf417', 'code128', 'code39', 'code93'],
};

export function BarcodeScanner({ isTorchOn, onScan, onError }: BarcodeScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

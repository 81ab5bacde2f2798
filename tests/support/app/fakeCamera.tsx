import { act } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  BarcodeScannerProps,
  CameraPermission,
  ViewfinderProps,
} from '@/contexts/DeviceAdapters';
import type { FakeDevice } from '@/tests/support/device/fakeDevice';
import { buildJpegBytes } from '@/tests/support/fakeServer/records';

export function createFakeCamera(device: FakeDevice) {
  const mountedViews = new Set<Partial<ViewfinderProps & BarcodeScannerProps>>();
  const camera = {
    permission: 'granted' as CameraPermission,
    /** The user's response to the system's permission prompt. */
    promptResponse: 'granted' as CameraPermission,
    /** Assign a function to delay or fail a capture. */
    capturePhoto: async () => device.createTemporaryFile(buildJpegBytes()),
    isTorchOn: () => [...mountedViews].some((view) => view.isTorchOn),
    emitScan: (text: string) => act(() => mountedViews.forEach((view) => view.onScan?.(text))),
    emitError: () => act(() => mountedViews.forEach((view) => view.onError?.())),
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission === 'undetermined') camera.permission = camera.promptResponse;
      return camera.permission;
    },
    Viewfinder,
    BarcodeScanner,
  };

  function useMountedView(props: ViewfinderProps | BarcodeScannerProps) {
    useEffect(() => {
      mountedViews.add(props);
      return () => void mountedViews.delete(props);
    }, [props]);
  }

  function Viewfinder(props: ViewfinderProps) {
    const { ref, onReady } = props;
    const emitReady = useEffectEvent(onReady);
    useMountedView(props);
    useImperativeHandle(ref, () => ({ capturePhoto: () => camera.capturePhoto() }));
    useEffect(() => void emitReady(), []);
    return <View testID="viewfinder" />;
  }

  function BarcodeScanner(props: BarcodeScannerProps) {
    useMountedView(props);
    return <View testID="barcode-scanner" />;
  }

  return camera;
}

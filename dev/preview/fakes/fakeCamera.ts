import type { Camera } from '@/contexts/DeviceAdapters';

import { getSettings, updateSettings } from '../previewSettings';
import { FakeBarcodeScanner } from './FakeBarcodeScanner';
import { FakeViewfinder } from './FakeViewfinder';

export const fakeCamera: Camera = {
  getPermission: async () => getSettings().cameraPermission,
  async requestPermission() {
    const { cameraPermission, cameraPromptResult } = getSettings();
    if (cameraPermission !== 'undetermined') return cameraPermission;
    updateSettings({ cameraPermission: cameraPromptResult });
    return cameraPromptResult;
  },
  Viewfinder: FakeViewfinder,
  BarcodeScanner: FakeBarcodeScanner,
};

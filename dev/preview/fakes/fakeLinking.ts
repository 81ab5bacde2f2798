import type { Linking } from '@/contexts/DeviceAdapters';

import { initialUrl } from '../launchParameters';
import { subscribeToEvent } from '../previewEvents';
import { getSettings, updateSettings } from '../previewSettings';

export const fakeLinking: Linking = {
  getInitialUrl: async () => initialUrl,
  subscribe: (listener) => subscribeToEvent('link', listener),
  async openSettings() {
    updateSettings({ openSettingsCallCount: getSettings().openSettingsCallCount + 1 });
  },
};

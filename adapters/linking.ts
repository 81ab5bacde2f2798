import { addEventListener, getLinkingURL, openSettings } from 'expo-linking';

import type { Linking } from '@/contexts/DeviceAdapters';

export const linking: Linking = {
  getInitialUrl: async () => getLinkingURL(),
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openSettings,
};

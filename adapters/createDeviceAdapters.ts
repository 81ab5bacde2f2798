import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '@/contexts/DeviceAdapters';

import { parseApiUrl } from './apiUrl';
import { appVersion } from './appVersion';
import { backgroundTask } from './backgroundTask';
import { camera } from './camera/camera';
import { createCrashReporter } from './crashReporter';
import { fileStore } from './fileStore';
import { linking } from './linking';
import { createLiveConnection } from './liveConnection';
import { createNetworkMonitor } from './networkMonitor';
import { sqlite } from './sqlite';
import { tokenStore } from './tokenStore';

export function createDeviceAdapters(): DeviceAdapters {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const isFirebaseConfigured = Constants.expoConfig?.extra?.isFirebaseConfigured === true;

  return {
    apiUrl,
    appVersion,
    fetch,
    createLiveConnection: (options) => createLiveConnection(apiUrl, options),
    networkMonitor: createNetworkMonitor(apiUrl),
    crashReporter: createCrashReporter({ isFirebaseConfigured }),
    sqlite,
    fileStore,
    tokenStore,
    camera,
    linking,
    backgroundTask,
    generateUuid: randomUUID,
    getCurrentTime: () => new Date(),
  };
}

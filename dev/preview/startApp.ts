import { randomUUID } from 'expo-crypto';

import { appVersion } from '@/adapters/appVersion';
import { sqlite } from '@/adapters/sqlite';
import { registerApp } from '@/app/registerApp';

import { fakeCamera } from './fakes/fakeCamera';
import { fakeCrashReporter } from './fakes/fakeCrashReporter';
import { createFakeFileStore } from './fakes/fakeFileStore';
import { fakeLinking } from './fakes/fakeLinking';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { fakeTokenStore } from './fakes/fakeTokenStore';
import { addSqliteFaults } from './fakes/sqliteFaults';
import { apiUrl } from './launchParameters';
import { subscribeToEvent } from './previewEvents';

/** Mounts the real app with fakes for the capabilities that a browser lacks. */
export async function startApp(): Promise<void> {
  const { uploadBlob, ...network } = createFakeNetwork(apiUrl);

  const sessionManager = registerApp({
    ...network,
    apiUrl,
    appVersion,
    sqlite: addSqliteFaults(sqlite),
    fileStore: await createFakeFileStore(uploadBlob),
    tokenStore: fakeTokenStore,
    crashReporter: fakeCrashReporter,
    camera: fakeCamera,
    linking: fakeLinking,
    backgroundTask: { register: () => Promise.resolve() },
    generateUuid: randomUUID,
    getCurrentTime: () => new Date(),
  });

  subscribeToEvent('backgroundTask', () => void sessionManager.runBackgroundSync());
  subscribeToEvent('settingsChange', ({ cameraPermission }) => {
    // On a device, a permission changes outside the app, which then returns to the foreground.
    if (cameraPermission) document.dispatchEvent(new Event('visibilitychange'));
  });
}

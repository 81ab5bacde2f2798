import { cpSync } from 'node:fs';

import { createLiveConnection } from '@/adapters/liveConnection';
import type { Stack } from '@/dev/stack';
import { requestSignInCode } from '@/lib/api/authApi';
import type { FetchResponse } from '@/lib/device/Device';
import { createSessionManager, type SessionManager } from '@/lib/session/SessionManager';
import type { UserSession } from '@/lib/session/UserSession';

import { createFakeDevice, type FakeDevice } from '../device/fakeDevice';

/** `path` has no query string. The request reaches the server only if `sendRequest` is called. */
export type RequestInterceptor = (
  path: string,
  sendRequest: () => Promise<Response>,
) => Promise<FetchResponse>;

export interface StackDeviceOptions {
  /** Defaults to the fault proxy's address. */
  apiUrl?: string;
  /** Connects the Socket.IO adapter on `sync.start()`. Defaults to false. */
  hasLiveUpdates?: boolean;
}

export type StackSession = UserSession & { device: StackDevice };

/** One installation of the app, which sends real requests to a stack. */
export interface StackDevice extends FakeDevice {
  sessionManager: SessionManager;
  /** Assign a function to delay or fail requests, or to edit while one is in flight. */
  interceptRequest: RequestInterceptor | null;
  /** Signs in with a mailed code. Nothing syncs until `sync.syncNow()` or `sync.start()`. */
  signIn(email: string): Promise<StackSession>;
  /**
   * Returns a session on a new device that has this one's tokens and a copy of its files as of
   * this call, as after a killed process. This device is disposed.
   */
  killAndRelaunch(): Promise<StackSession>;
  /** Closes the databases and deletes every file, also those of relaunched devices. */
  dispose(): Promise<void>;
}

export function createStackDevice(stack: Stack, options: StackDeviceOptions = {}): StackDevice {
  const { apiUrl = stack.url, hasLiveUpdates = false } = options;
  let relaunchedDevice: StackDevice | null = null;

  const fakeDevice = createFakeDevice({
    apiUrl,
    fetch(url, request) {
      const sendRequest = () => fetch(url, request);
      return device.interceptRequest?.(new URL(url).pathname, sendRequest) ?? sendRequest();
    },
  });
  if (hasLiveUpdates) {
    fakeDevice.createLiveConnection = (liveOptions) => createLiveConnection(apiUrl, liveOptions);
  }

  const device: StackDevice = Object.assign(fakeDevice, {
    sessionManager: createSessionManager(fakeDevice),
    interceptRequest: null,
    async signIn(email: string) {
      await requestSignInCode(device, email);
      const code = await stack.mail.waitForCode(email);
      return (await device.sessionManager.signIn(email, code)) as StackSession;
    },
    async killAndRelaunch() {
      const nextDevice = createStackDevice(stack, options);
      nextDevice.tokenStore = device.tokenStore;
      cpSync(device.directory, nextDevice.directory, { recursive: true });
      await device.dispose();
      relaunchedDevice = nextDevice;
      return (await nextDevice.sessionManager.getSession()) as StackSession;
    },
    async dispose() {
      await relaunchedDevice?.dispose();
      await device.sessionManager.close();
      device.deleteAllFiles();
    },
  });
  return device;
}

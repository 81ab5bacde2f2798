import { setTimeout as sleep } from 'node:timers/promises';

import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { createSessionManager } from '@/lib/session/SessionManager';
import type { UserSession } from '@/lib/session/UserSession';
import { createFakeDevice } from '@/tests/support/device/fakeDevice';
import { createFakeServerWithProject, SIGN_IN_CODE } from '@/tests/support/fakeServer/fakeServer';
import { USER } from '@/tests/support/fakeServer/records';

import { createFakeCamera } from './fakeCamera';
import { createFakeLinking } from './fakeLinking';
import { mockSystemEvents } from './systemEvents';
import { registerTeardown } from './testLifecycle';

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/**
 * Launches the real app on a real SQLite file, with a fake server and fake adapters. By default,
 * USER has signed in and synced before this launch, which therefore opens Projects.
 */
export async function renderApp({
  server = createFakeServerWithProject(),
  isSignedIn = true,
  isOnline = true,
  initialUrl = null as string | null,
} = {}) {
  const fakeDevice = createFakeDevice(server);
  const device = Object.assign(fakeDevice, {
    appVersion: '1.2.3',
    camera: createFakeCamera(fakeDevice),
    linking: createFakeLinking(initialUrl),
    backgroundTask: { register: jest.fn(async () => {}) },
  });
  const sessionManager = createSessionManager(device);
  const systemEvents = mockSystemEvents();
  registerTeardown(async () => {
    await sessionManager.close();
    device.deleteAllFiles();
  });

  async function launchApp() {
    await render(<App services={{ adapters: device, sessionManager }} />);
    await waitFor(() => expect(screen.queryByLabelText('Opening Bluetag')).toBeNull());
  }

  /** Calls lib/ with the open session, and renders the changes that result. */
  function runWithSession<Result>(callback: (session: UserSession) => Result | Promise<Result>) {
    return act(async () => {
      const result = await callback(await sessionManager.getSession());
      // React Query notifies its observers from a timer.
      await sleep(0);
      return result;
    });
  }

  if (isSignedIn) {
    const session = await sessionManager.signIn(USER.email, SIGN_IN_CODE);
    await session.sync.syncNow();
    await sessionManager.close();
  }
  device.setOnline(isOnline);
  await launchApp();
  await runWithSession((session) => session?.sync.waitUntilIdle());

  return {
    ...systemEvents,
    server,
    device,
    sessionManager,
    camera: device.camera,
    linking: device.linking,
    user: userEvent.setup(),
    runWithSession,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
    navigate: (name, params?) => act(() => navigationRef.navigate(name, params)),
    setOnline: (value: boolean) => act(() => device.setOnline(value)),
    /** Resolves when the sync and its uploads have ended. */
    syncNow: () =>
      runWithSession(async ({ sync }) => {
        await sync.syncNow();
        await sync.waitUntilIdle();
      }),
    /** Closes the app and its databases, and launches it again on the same device. */
    async restart() {
      await screen.unmount();
      await sessionManager.close();
      await launchApp();
    },
  };
}

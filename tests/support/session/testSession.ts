import { createSessionManager } from '@/lib/session/SessionManager';

import { createFakeDevice } from '../device/fakeDevice';
import { createFakeServerWithProject, SIGN_IN_CODE } from '../fakeServer/fakeServer';
import { USER } from '../fakeServer/records';

const cleanupCallbacks = [];

afterEach(async () => {
  for (const runCleanup of cleanupCallbacks.splice(0).reverse()) await runCleanup();
  jest.useRealTimers();
});

/** Opens the device's stored data, as a launch of the app does. */
export function openSessionManager(device) {
  const sessionManager = createSessionManager(device);
  cleanupCallbacks.push(sessionManager.close);
  return sessionManager;
}

/** Signs in without syncing. Nothing is sent until the test calls syncNow or start. */
export async function createSignedInSession(server = createFakeServerWithProject()) {
  const device = createFakeDevice(server);
  cleanupCallbacks.push(device.deleteAllFiles);
  const sessionManager = openSessionManager(device);
  const session = await sessionManager.signIn(USER.email, SIGN_IN_CODE);
  return { server, device, sessionManager, session };
}

/** Signs in, completes the first sync, and empties the server's request log. */
export async function createSyncedSession(server = createFakeServerWithProject()) {
  const fixture = await createSignedInSession(server);
  await fixture.session.sync.syncNow();
  server.requests.length = 0;
  return fixture;
}

import { createClock } from '@sinonjs/fake-timers';

import type { SignInResult } from '@/dev/stack';
import { createSessionManager } from '@/lib/session/SessionManager';
import type { UserSession } from '@/lib/session/UserSession';
import { createFakeDevice } from '@/tests/support/device/fakeDevice';

import { flushMicrotasks, runWithClock } from './deviceTimers';
import { createResponse, createSimulatedNetwork } from './SimulatedNetwork';
import type { EventCounter } from '../eventCounts';

export class ProcessKilledError extends Error {
  name = 'ProcessKilledError';
}

/** Runs an action on the data that the screen showed when its dialog opened. */
export type ConfirmDialog = () => Promise<void>;

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/** `signInResult` answers POST /auth/verify, so that a sign-in needs no mail. */
export function createSimulatedDevice(
  apiUrl: string,
  signInResult: SignInResult,
  events: EventCounter,
) {
  const { user } = signInResult;
  const clock = createClock();
  const network = createSimulatedNetwork(events);
  const host = createFakeDevice({
    apiUrl,
    fetch: async (url, request) =>
      url.endsWith('/auth/verify')
        ? createResponse(200, JSON.stringify(signInResult))
        : network.fetch(url, request),
  });
  const sessionManager = createSessionManager(host);
  let session: UserSession;

  /** Every call into lib/ that can start a sync must go through this function. */
  async function runAction(action: () => unknown): Promise<void> {
    await runWithClock(clock, action);
    await flushMicrotasks();
  }

  return {
    user,
    host,
    clock,
    network,
    clockOffsetMs: 0,
    confirmOpenDialog: null as ConfirmDialog | null,
    get session() {
      return session;
    },
    runAction,
    signIn: () =>
      runAction(async () => {
        session = await sessionManager.signIn(user.email, '00000000');
        session.sync.start();
      }),
    launchApp: () =>
      runAction(async () => {
        session = (await sessionManager.getSession())!;
        session.sync.start();
      }),
    closeApp: () => runAction(sessionManager.close),
    startSync: () => runAction(() => void session.sync.syncNow()),
  };
}

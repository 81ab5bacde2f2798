import { FAILED_PHOTO_ATTEMPT_COUNT } from '@/constants/limits';
import { expireAccessToken, getTokens } from '@/tests/support/stack/tokens';

import type { Fault } from '../steps';
import { ProcessKilledError, type SimulatedDevice } from '../system/SimulatedDevice';
import type { SimulatedSystem } from '../system/SimulatedSystem';

export async function runSync(device: SimulatedDevice, fault?: Fault, pathPrefix?: string) {
  if (!device.session.sync.getState().isSyncing) await device.startSync();
  await device.network.completeAllRequests(fault, pathPrefix);
}

/** Fails the waiting uploads often enough for them to need attention. */
export async function failUploads(device: SimulatedDevice) {
  const waitingPhotos = await device.session.database.query(
    "SELECT id FROM photos WHERE uploadState != 'uploaded'",
  );
  if (waitingPhotos.length === 0) return;
  for (let count = 0; count < FAILED_PHOTO_ATTEMPT_COUNT; count++) {
    await runSync(device, 'lost_request', '/photos');
  }
}

export async function advanceTimers(
  system: SimulatedSystem,
  device: SimulatedDevice,
  durationMs: number,
) {
  const { network, clock } = device;
  await device.runAction(() => {
    const requestCount = network.listInFlightPaths().length;
    clock.tick(durationMs);
    const hasTimedOut = network.listInFlightPaths().length < requestCount;
    if (hasTimedOut) system.events.increment('request_timeout');
  });
}

/**
 * Delivers the oldest response in flight, and kills the app `statementCount` SQL statements later.
 * No later statement runs, not even a ROLLBACK.
 */
export async function restartApp(
  system: SimulatedSystem,
  device: SimulatedDevice,
  statementCount: number,
) {
  const { host, network } = device;
  let remainingCount = statementCount;
  host.beforeStatement = () => {
    remainingCount -= 1;
    if (remainingCount < 0) throw new ProcessKilledError();
  };
  if (network.listInFlightPaths().length > 0) system.events.increment('restart_during_request');
  await network.completeRequest(0, null);
  if (remainingCount < 0) system.events.increment('restart_during_statement');

  remainingCount = 0;
  await device.closeApp();
  host.beforeStatement = null;
  device.confirmOpenDialog = null;
  await device.launchApp();
}

/** Expires both of the device's tokens. The server's session stays valid for later runs. */
export async function expireTokens({ stack }: SimulatedSystem, { session }: SimulatedDevice) {
  await expireAccessToken(stack, session);
  const { accessToken: expiredToken } = await getTokens(session);
  await session.setTokens({ accessToken: expiredToken, refreshToken: expiredToken });
}

export async function signInIfExpired({ events }: SimulatedSystem, device: SimulatedDevice) {
  const { isOnline, failure } = device.session.sync.getState();
  if (!isOnline || failure !== 'session_expired') return;
  await device.signIn();
  events.increment('sign_in_after_expiry');
}

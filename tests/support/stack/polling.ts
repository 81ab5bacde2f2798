import { vi } from 'vitest';

import type { FaultProxy } from '@/dev/stack';

import type { StackSession } from './stackDevice';
import { listRequests } from './syncActions';

const WAIT_TIMEOUT_MS = 120_000;

/** Repeats `assertion` until it passes. */
export function waitFor(assertion: () => unknown): Promise<unknown> {
  return vi.waitFor(assertion, { timeout: WAIT_TIMEOUT_MS });
}

/** Waits for the sync that `start` runs, and for the one that the new connection triggers. */
export async function startLiveUpdates(proxy: FaultProxy, session: StackSession): Promise<void> {
  proxy.clearRequests();
  session.sync.start();
  await vi.waitUntil(() => listRequests(proxy, '/sync').length >= 2, WAIT_TIMEOUT_MS);
  await session.sync.waitUntilIdle();
}

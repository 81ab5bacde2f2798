import { AsyncLocalStorage } from 'node:async_hooks';
import realTimers from 'node:timers';

import type { Clock } from '@sinonjs/fake-timers';
import { vi } from 'vitest';

const clockStorage = new AsyncLocalStorage<Clock>();

/** Fakes the timers inside runWithClock only. Node's fetch and the stack need the real ones. */
export function installDeviceTimers(): void {
  const getTimers = () => clockStorage.getStore() ?? realTimers;
  vi.stubGlobal('setTimeout', (callback, ...args) => getTimers().setTimeout(callback, ...args));
  vi.stubGlobal('clearTimeout', (timer) => getTimers().clearTimeout(timer));
}

/** Runs `callback`, and all asynchronous work that it starts, on the timers of `clock`. */
export function runWithClock<Result>(clock: Clock, callback: () => Result): Result {
  return clockStorage.run(clock, callback);
}

/**
 * Resolves when every device is idle or waits for a response or a timer. A fake device's SQLite
 * and file calls are synchronous, so all of its other work runs in microtasks.
 */
export function flushMicrotasks(): Promise<void> {
  return realTimers.promises.setImmediate();
}

import { format } from 'node:util';

import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';

const teardownCallbacks: (() => Promise<void>)[] = [];
const consoleMessages: string[] = [];

configure({ asyncUtilTimeout: 10_000 });

// React Query's garbage collection timers would keep Jest running for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

/** Runs `callback` after the current test, once the app is unmounted. */
export function registerTeardown(callback: () => Promise<void>) {
  teardownCallbacks.push(callback);
}

beforeEach(() => {
  // The sync engine updates the screens at any time, as on a device, and not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(async () => {
  await cleanup();
  for (const callback of teardownCallbacks.splice(0)) await callback();
  expect(consoleMessages.splice(0)).toEqual([]);
});

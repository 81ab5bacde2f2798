import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/device/Device';

/**
 * Returns the local date as YYYY-MM-DD, and renders again if it differs on a return to the
 * foreground. A memoized component that read the clock itself would still say "today" a day later.
 */
export function useCurrentDate(): string {
  return useSyncExternalStore(subscribeToAppState, getCurrentDate);
}

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getCurrentDate(): string {
  return dayjs().format('YYYY-MM-DD');
}

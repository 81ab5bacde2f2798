import { NetworkError, ResponseError, SessionExpiredError } from '@/lib/api/errors';
import type { CrashReporter } from '@/lib/device/Device';
import { reportError } from '@/lib/device/reportError';

export type SyncFailure = 'network' | 'server' | 'session_expired' | 'device';

export interface SyncState {
  /** The network monitor's last result. It is displayed, and never prevents a request. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last finished sync failed. */
  failure: SyncFailure | null;
  nextRetryAt: string | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isOnline: true,
  isSyncing: false,
  failure: null,
  nextRetryAt: null,
};

export function getSyncFailure(error: unknown): SyncFailure {
  if (error instanceof SessionExpiredError) return 'session_expired';
  if (error instanceof NetworkError) return 'network';
  if (!(error instanceof ResponseError)) return 'device';
  // Any other response comes from an intermediary, such as a captive portal.
  return error.status >= 500 || error.code !== null ? 'server' : 'network';
}

/** Being offline and an expired session are normal, and are not reported. */
export function reportSyncError(
  crashReporter: CrashReporter,
  code: string,
  error: unknown,
  ids?: Record<string, string>,
): void {
  const failure = getSyncFailure(error);
  if (failure === 'server' || failure === 'device') reportError(crashReporter, code, error, ids);
}

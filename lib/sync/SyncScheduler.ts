import { getRetryDelayMs } from './retryDelay';

/** `incomplete` means that the server was reached, but an item or an image needs another try. */
export type SyncOutcome = 'complete' | 'incomplete' | 'failed';

interface SchedulerOptions {
  /** Must not reject. */
  runSync(): Promise<SyncOutcome>;
  onIdle(retryDelayMs: number | null): void;
}

/** Runs one sync at a time. Any number of triggers during a run schedule one more run. */
export interface SyncScheduler {
  /** Starts a sync, unless the last one failed and its retry is scheduled. */
  requestSync(): void;
  /** Starts a sync without waiting for a scheduled retry. Resolves when no sync is running. */
  syncNow(): Promise<void>;
  /** Null while idle. */
  getActiveRun(): Promise<void> | null;
  stop(): Promise<void>;
}

export function createSyncScheduler({ runSync, onIdle }: SchedulerOptions): SyncScheduler {
  let activeRun: Promise<void> | null = null;
  let queuedTrigger: 'requested' | 'immediate' | null = null;
  let lastOutcome: SyncOutcome = 'complete';
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function isSyncDue(): boolean {
    if (isStopped) return false;
    return (
      queuedTrigger === 'immediate' || (queuedTrigger === 'requested' && lastOutcome !== 'failed')
    );
  }

  async function runUntilIdle(): Promise<void> {
    clearTimeout(retryTimer);
    while (isSyncDue()) {
      queuedTrigger = null;
      const outcome = await runSync();
      // A missing image must not lengthen the first retry delay after a network failure.
      failureCount = outcome === lastOutcome ? failureCount + 1 : 1;
      lastOutcome = outcome;
    }
    activeRun = null;

    const isRetryNeeded = lastOutcome !== 'complete' && !isStopped;
    const retryDelayMs = isRetryNeeded ? getRetryDelayMs(failureCount) : null;
    if (retryDelayMs !== null) retryTimer = setTimeout(syncNow, retryDelayMs);
    onIdle(retryDelayMs);
  }

  function startIfDue(): void {
    if (isSyncDue()) activeRun ??= runUntilIdle();
  }

  async function syncNow(): Promise<void> {
    queuedTrigger = 'immediate';
    startIfDue();
    await activeRun;
  }

  return {
    requestSync() {
      queuedTrigger ??= 'requested';
      startIfDue();
    },
    syncNow,
    getActiveRun: () => activeRun,
    async stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      await activeRun;
    },
  };
}

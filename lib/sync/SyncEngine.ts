import type { TokenManager } from '@/lib/api/TokenManager';
import type { LiveConnection, Unsubscribe } from '@/lib/device/Device';
import type { UserContext } from '@/lib/session/UserContext';

import { downloadReferenceImages } from './downloadReferenceImages';
import { createPhotoUploader } from './PhotoUploader';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';
import { createSyncScheduler, type SyncOutcome } from './SyncScheduler';
import { getSyncFailure, INITIAL_SYNC_STATE, reportSyncError, type SyncState } from './SyncState';

export interface SyncEngine {
  /** Syncs now, and from then on after every edit, reconnect and live update. */
  start(): void;
  /** Skips every retry delay. Never rejects: the outcome is in getState. Uploads outlast it. */
  syncNow(): Promise<void>;
  /** Resolves when no sync and no upload is running. */
  waitUntilIdle(): Promise<void>;
  getState(): SyncState;
  /** Clears the failure and reconnects, because a live connection is bound to one sign-in. */
  handleSignIn(): void;
  stop(): Promise<void>;
}

export function createSyncEngine(context: UserContext, tokenManager: TokenManager): SyncEngine {
  const { device, events } = context;
  const scheduler = createSyncScheduler({ runSync, onIdle: handleIdle });
  const uploader = createPhotoUploader(context, scheduler.requestSync);
  let state = INITIAL_SYNC_STATE;
  let liveConnection: LiveConnection | null = null;
  let unsubscribeFromNetwork: Unsubscribe | null = null;

  async function runSync(): Promise<SyncOutcome> {
    updateState({ isSyncing: true, nextRetryAt: null });
    try {
      const isOutboxSent = await pushOutbox(context);
      await pullChanges(context);
      updateState({ failure: null });
      // The pull has refreshed an expired access token, which the connection needs.
      liveConnection?.connect();
      await uploader.startUploads();
      const hasAllImages = await downloadReferenceImages(context);
      return isOutboxSent && hasAllImages ? 'complete' : 'incomplete';
    } catch (error) {
      reportSyncError(device.crashReporter, 'sync_failed', error);
      updateState({ failure: getSyncFailure(error) });
      return 'failed';
    }
  }

  function syncNow(): Promise<void> {
    uploader.clearRetryDelays();
    return scheduler.syncNow();
  }

  function handleIdle(retryDelayMs: number | null): void {
    const nextRetryAt =
      retryDelayMs === null
        ? null
        : new Date(device.getCurrentTime().getTime() + retryDelayMs).toISOString();
    updateState({ isSyncing: false, nextRetryAt });
  }

  function handleNetworkChange(isOnline: boolean): void {
    const isReconnect = isOnline && !state.isOnline;
    updateState({ isOnline });
    if (isReconnect) void syncNow();
  }

  function updateState(changes: Partial<SyncState>): void {
    state = { ...state, ...changes };
    events.emit('syncStateChanged', state);
  }

  function subscribeToTriggers(): void {
    events.on('outboxChanged', scheduler.requestSync);
    unsubscribeFromNetwork = device.networkMonitor.subscribe(handleNetworkChange);
    liveConnection = device.createLiveConnection({
      getAccessToken: async () => (await tokenManager.getTokens())?.accessToken ?? null,
      onChange: scheduler.requestSync,
    });
  }

  return {
    start() {
      if (!unsubscribeFromNetwork) subscribeToTriggers();
      void syncNow();
    },
    syncNow,
    async waitUntilIdle() {
      while (scheduler.getActiveRun() || uploader.getActiveUploads().length > 0) {
        await Promise.all([scheduler.getActiveRun(), ...uploader.getActiveUploads()]);
      }
    },
    getState: () => state,
    handleSignIn() {
      liveConnection?.disconnect();
      liveConnection?.connect();
      updateState({ failure: null });
    },
    async stop() {
      unsubscribeFromNetwork?.();
      await Promise.all([scheduler.stop(), uploader.stop()]);
      liveConnection?.disconnect();
    },
  };
}

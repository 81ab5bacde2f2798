import { Mutex } from 'async-mutex';

import { reportError } from '@/lib/device/reportError';
import type { UserContext } from '@/lib/session/UserContext';

import { getRetryDelayMs } from './retryDelay';
import { type ClaimedPhoto, claimNextPhoto, uploadPhoto } from './uploadPhoto';

const MAX_CONCURRENT_UPLOADS = 2;

export interface PhotoUploader {
  /** Fills the free upload slots. Called after a successful pull, which proves a connection. */
  startUploads(): Promise<void>;
  /** Makes every failed photo eligible for the next startUploads. */
  clearRetryDelays(): void;
  getActiveUploads(): Promise<void>[];
  stop(): Promise<void>;
}

export function createPhotoUploader(context: UserContext, requestSync: () => void): PhotoUploader {
  const activeUploads = new Map<string, Promise<void>>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const claimMutex = new Mutex();
  let isStopped = false;

  function startNextUpload(): Promise<void> {
    return claimMutex.runExclusive(async () => {
      if (isStopped || activeUploads.size >= MAX_CONCURRENT_UPLOADS) return;
      const excludedIds = [...activeUploads.keys(), ...retryTimers.keys()];
      const photo = await claimNextPhoto(context.database, excludedIds);
      if (photo) activeUploads.set(photo.id, runUpload(photo));
    });
  }

  async function runUpload(photo: ClaimedPhoto): Promise<void> {
    const isFinished = await uploadPhoto(context, photo).catch(reportStorageError);
    activeUploads.delete(photo.id);
    // After a failure the slot stays free until a pull succeeds, so a lost connection does not
    // cost every queued photo an attempt.
    if (isFinished) startNextUpload().catch(reportStorageError);
    else scheduleRetry(photo);
    requestSync();
  }

  function scheduleRetry({ id, attempts }: ClaimedPhoto): void {
    const timer = setTimeout(
      () => {
        retryTimers.delete(id);
        requestSync();
      },
      getRetryDelayMs(attempts + 1),
    );
    retryTimers.set(id, timer);
  }

  function clearRetryDelays(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  function reportStorageError(error: unknown): void {
    reportError(context.device.crashReporter, 'upload_state_write_failed', error);
  }

  return {
    async startUploads() {
      await Promise.all(Array.from({ length: MAX_CONCURRENT_UPLOADS }, startNextUpload));
    },
    clearRetryDelays,
    getActiveUploads: () => [...activeUploads.values()],
    async stop() {
      isStopped = true;
      await claimMutex.waitForUnlock();
      await Promise.all(activeUploads.values());
      clearRetryDelays();
    },
  };
}

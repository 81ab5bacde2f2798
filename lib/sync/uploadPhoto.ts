import { SessionExpiredError } from '@/lib/api/errors';
import type { PhotoUpload } from '@/lib/api/SyncApi';
import type { Rejection } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';
import { rejectItem } from '@/lib/outbox/rejectItem';
import type { UserContext } from '@/lib/session/UserContext';

import { reportSyncError } from './SyncState';

export interface ClaimedPhoto extends PhotoUpload {
  attempts: number;
}

/** Queues the uploads that were running when the process ended. */
export async function requeueInterruptedUploads(database: Queryable): Promise<void> {
  await database.query(
    `UPDATE photos SET uploadState = 'queued'
     WHERE uploadState = 'uploading' AND id IN (SELECT entityId FROM outbox WHERE kind = 'photo_meta')`,
  );
}

/** Marks the oldest waiting photo outside `excludedIds` as uploading, and returns it. */
export async function claimNextPhoto(
  database: Queryable,
  excludedIds: string[],
): Promise<ClaimedPhoto | undefined> {
  const [photo] = await database.query<ClaimedPhoto>(
    `UPDATE photos SET uploadState = 'uploading' WHERE id = (
       SELECT photos.id FROM outbox JOIN photos ON photos.id = entityId
       WHERE kind = 'photo_meta' AND state = 'pending' AND NOT deleted
         AND uploadState != 'uploaded' AND photos.id NOT IN (SELECT value FROM json_each(?))
       ORDER BY sequence LIMIT 1)
     RETURNING id, checklistId, sha256, localUri, attempts`,
    [JSON.stringify(excludedIds)],
  );
  return photo;
}

/** Uploads a claimed photo and stores the outcome. Returns false if it needs another attempt. */
export async function uploadPhoto(context: UserContext, photo: ClaimedPhoto): Promise<boolean> {
  const { api, database, device, events } = context;
  const emitProgress = (bytesSent: number): void =>
    events.emit('uploadProgressed', { photoId: photo.id, bytesSent });
  const emitChange = (): void => events.emit('dataChanged', { checklistIds: [photo.checklistId] });

  emitProgress(0);
  emitChange();
  try {
    const rejection = await api.uploadPhoto(photo, emitProgress);
    await database.runTransaction((transaction) => storeOutcome(transaction, photo, rejection));
    return true;
  } catch (error) {
    reportSyncError(device.crashReporter, 'photo_upload_failed', error, { photoId: photo.id });
    await database.query(
      "UPDATE photos SET uploadState = 'failed', attempts = attempts + ? WHERE id = ?",
      [error instanceof SessionExpiredError ? 0 : 1, photo.id],
    );
    return false;
  } finally {
    emitChange();
  }
}

async function storeOutcome(
  transaction: Queryable,
  photo: ClaimedPhoto,
  rejection: Rejection | null,
): Promise<void> {
  await transaction.query('UPDATE photos SET uploadState = ? WHERE id = ?', [
    rejection ? 'failed' : 'uploaded',
    photo.id,
  ]);
  if (!rejection) return;
  // The item is missing if the user deleted the photo during the upload.
  const [item] = await selectOutboxItems(transaction, "kind = 'photo_meta' AND entityId = ?", [
    photo.id,
  ]);
  if (item) await rejectItem(transaction, item, rejection);
}

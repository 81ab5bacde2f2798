import type { Queryable } from '@/lib/database/Database';
import type { SqlValue } from '@/lib/device/SqliteDriver';

export interface Photo {
  id: string;
  checklistId: string;
  questionId: string;
  /** A path for FileStore.getUri, or null if the file is not on this device. */
  localUri: string | null;
  /** Like `localUri`, for a downloaded thumbnail. */
  thumbnailUri: string | null;
  remotePath: string | null;
  sizeBytes: number;
  sha256: string;
  takenBy: string;
  capturedAt: string;
  uploadState: 'queued' | 'uploading' | 'uploaded' | 'failed';
  /** The number of failed uploads. */
  attempts: number;
  /** Set if the server rejected the photo or its deletion. */
  rejectReason: string | null;
}

/** Returns the photos that match the SQL `condition`, oldest first. */
export function selectPhotos(
  database: Queryable,
  condition: string,
  parameters: SqlValue[],
): Promise<Photo[]> {
  return database.query(
    `SELECT id, checklistId, questionId, localUri, thumbnailUri, remotePath, sizeBytes, sha256,
       takenBy, capturedAt, uploadState, attempts,
       (SELECT error FROM outbox
        WHERE checklistId = photos.checklistId AND entityId = photos.id AND state = 'rejected'
       ) AS rejectReason
     FROM photos WHERE ${condition} ORDER BY julianday(capturedAt), id`,
    parameters,
  );
}

/** Returns the photos that a checklist shows. A recorded one shows only what the server holds. */
export function listPhotos(database: Queryable, checklistId: string): Promise<Photo[]> {
  return selectPhotos(
    database,
    `checklistId = ?1 AND NOT deleted
     AND (remotePath IS NOT NULL OR (SELECT status FROM checklists WHERE id = ?1) = 'open')`,
    [checklistId],
  );
}

export async function requeuePhoto(transaction: Queryable, photoId: string): Promise<void> {
  await transaction.query("UPDATE photos SET uploadState = 'queued', attempts = 0 WHERE id = ?", [
    photoId,
  ]);
}

/** Deletes photos with their outbox items. A trigger lists their files as orphaned. */
export async function deletePhotoRows(transaction: Queryable, photoIds: string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const parameters = [JSON.stringify(photoIds)];
  await transaction.query(
    `DELETE FROM outbox
     WHERE kind IN ('photo_meta', 'photo_delete') AND entityId IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  await transaction.query(
    'DELETE FROM photos WHERE id IN (SELECT value FROM json_each(?))',
    parameters,
  );
}

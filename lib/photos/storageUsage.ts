import { queryOne } from '@/lib/database/Database';
import type { UserContext } from '@/lib/session/UserContext';

import { deleteOrphanedFiles } from './orphanedFiles';

interface StorageUsage {
  /** The database, photos and reference images. */
  usedBytes: number;
  /** The photo files that freeUpSpace deletes. */
  removableBytes: number;
  removablePhotoCount: number;
}

// A photo without a remotePath exists only on this device, even if its checklist is recorded.
const IS_REMOVABLE_SQL = `localUri IS NOT NULL AND remotePath IS NOT NULL
  AND (SELECT status FROM checklists WHERE id = photos.checklistId) = 'submitted_recorded'`;

export async function getStorageUsage(context: UserContext): Promise<StorageUsage> {
  const usage = await queryOne<StorageUsage>(
    context.database,
    `SELECT (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS usedBytes,
       coalesce(sum(sizeBytes), 0) AS removableBytes, count(*) AS removablePhotoCount
     FROM photos WHERE ${IS_REMOVABLE_SQL}`,
  );
  const mediaBytes = await context.device.fileStore.getDirectorySizeBytes(context.mediaDirectory);
  return { ...usage, usedBytes: usage.usedBytes + mediaBytes };
}

/** Deletes the photo files of recorded checklists. They are downloaded again when viewed. */
export async function freeUpSpace(context: UserContext): Promise<void> {
  const photos = await context.database.runTransaction(async (transaction) => {
    await transaction.query(
      `INSERT INTO orphaned_files SELECT localUri FROM photos WHERE ${IS_REMOVABLE_SQL}`,
    );
    return transaction.query<{ checklistId: string }>(
      `UPDATE photos SET localUri = NULL WHERE ${IS_REMOVABLE_SQL} RETURNING checklistId`,
    );
  });
  await deleteOrphanedFiles(context);
  context.events.emit('dataChanged', { checklistIds: photos.map((photo) => photo.checklistId) });
}

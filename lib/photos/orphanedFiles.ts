import { reportError } from '@/lib/device/reportError';
import type { UserContext } from '@/lib/session/UserContext';

/** Never throws, because the caller's change is committed. The next call retries what is left. */
export async function deleteOrphanedFiles({ database, device }: UserContext): Promise<void> {
  try {
    const rows = await database.query<{ path: string }>('SELECT path FROM orphaned_files');
    if (rows.length === 0) return;
    const paths = rows.map((row) => row.path);
    for (const path of paths) await device.fileStore.deleteFile(path);
    await database.query(
      'DELETE FROM orphaned_files WHERE path IN (SELECT value FROM json_each(?))',
      [JSON.stringify(paths)],
    );
  } catch (error) {
    reportError(device.crashReporter, 'file_cleanup_failed', error);
  }
}

import { queryOne } from '@/lib/database/Database';
import { deleteOrphanedFiles } from '@/lib/photos/orphanedFiles';
import type { UserContext } from '@/lib/session/UserContext';

import { applySyncPage } from './applySyncPage';

/** Commits one page at a time, so an interrupted pull resumes and a save waits for one page. */
export async function pullChanges(context: UserContext): Promise<void> {
  const { api, database, device, events } = context;
  let { cursor } = await queryOne<{ cursor: string | null }>(
    database,
    'SELECT cursor FROM pull_state',
  );

  let hasMore = true;
  while (hasMore) {
    const page = await api.getSyncPage(cursor);
    const checklistIds = await database.runTransaction((transaction) =>
      applySyncPage(transaction, page, device.getCurrentTime()),
    );
    events.emit('dataChanged', { checklistIds });
    ({ cursor, hasMore } = page);
  }
  await deleteOrphanedFiles(context);
}

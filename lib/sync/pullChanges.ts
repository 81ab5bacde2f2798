import { queryOne } from '@/lib/database/Database';
import { deleteOrphanedFiles } from '@/lib/photos/orphanedFiles';
import type { UserContext } from '@/lib/session/UserContext';

import { applySyncPage } from './applySyncPage';

// Consecutive sync pages modify many of the same index pages, so fewer checkpoints write less. At
// other times SQLite's default applies, because a launch after a kill reads the whole log. A commit
// is durable with either value.
export const MULTI_PAGE_CHECKPOINT_PRAGMA = 'PRAGMA wal_autocheckpoint = 4000';
const DEFAULT_CHECKPOINT_PRAGMA = 'PRAGMA wal_autocheckpoint = 1000';

export async function pullChanges(context: UserContext): Promise<void> {
  try {
    await pullPages(context);
  } finally {
    await context.database.query(DEFAULT_CHECKPOINT_PRAGMA);
  }
  await deleteOrphanedFiles(context);
}

/** Commits one page at a time, so an interrupted pull resumes and a save waits for one page. */
async function pullPages({ api, database, device, events }: UserContext): Promise<void> {
  let { cursor } = await queryOne<{ cursor: string | null }>(
    database,
    'SELECT cursor FROM pull_state',
  );

  let hasMore = true;
  while (hasMore) {
    const page = await api.getSyncPage(cursor);
    if (page.hasMore) await database.query(MULTI_PAGE_CHECKPOINT_PRAGMA);
    const checklistIds = await database.runTransaction((transaction) =>
      applySyncPage(transaction, page, device.getCurrentTime()),
    );
    events.emit('dataChanged', { checklistIds });
    ({ cursor, hasMore } = page);
  }
}

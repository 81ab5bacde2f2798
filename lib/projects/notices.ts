import type { Queryable } from '@/lib/database/Database';
import type { UserContext } from '@/lib/session/UserContext';

/** Tells the user that data was removed from this device. */
export interface Notice {
  id: number;
  kind: 'project_removed' | 'checklist_deleted';
  /** The project's name, or the checklist's equipment tag and title. */
  name: string;
}

export function listNotices(database: Queryable): Promise<Notice[]> {
  return database.query('SELECT id, kind, name FROM notices ORDER BY id');
}

export async function dismissNotices(
  { database, events }: UserContext,
  noticeIds: number[],
): Promise<void> {
  await database.query('DELETE FROM notices WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(noticeIds),
  ]);
  events.emit('dataChanged', { checklistIds: [] });
}

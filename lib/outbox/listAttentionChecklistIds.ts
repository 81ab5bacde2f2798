import type { Queryable } from '@/lib/database/Database';
import { NEEDS_ATTENTION_SQL } from '@/lib/sync/syncStatus';

/** Returns the id of each checklist that has a rejected change or a failed photo. */
export async function listAttentionChecklistIds(database: Queryable): Promise<string[]> {
  const rows = await database.query<{ checklistId: string }>(
    `SELECT DISTINCT checklistId FROM outbox WHERE ${NEEDS_ATTENTION_SQL}`,
  );
  return rows.map((row) => row.checklistId);
}

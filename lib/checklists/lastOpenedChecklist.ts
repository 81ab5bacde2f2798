import type { Queryable } from '@/lib/database/Database';

import { type ChecklistSummary, selectChecklistSummaries } from './checklistSummaries';

export async function recordChecklistOpened(
  database: Queryable,
  checklistId: string,
): Promise<void> {
  await database.query(
    `UPDATE checklists SET openedSequence = (
       SELECT coalesce(max(openedSequence), 0) + 1 FROM checklists WHERE openedSequence IS NOT NULL)
     WHERE id = ?`,
    [checklistId],
  );
}

/** Returns the most recently opened checklist that can still be edited. */
export async function getLastOpenedChecklist(
  database: Queryable,
): Promise<ChecklistSummary | null> {
  const [summary] = await selectChecklistSummaries(
    database,
    'openedSequence IS NOT NULL AND lock IS NULL ORDER BY openedSequence DESC LIMIT 1',
  );
  return summary ?? null;
}

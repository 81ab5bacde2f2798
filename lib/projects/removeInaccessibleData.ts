import { SHARED_PROJECT_IDS_SQL } from '@/lib/checklists/checklistLock';
import { CHECKLIST_TABLES_SQL } from '@/lib/checklists/checklistSummaries';
import type { Queryable } from '@/lib/database/Database';
import type { SqlValue } from '@/lib/device/SqliteDriver';

// Removal waits for a pull's last page, because a restored checklist's answers can arrive before
// the record that restores it.
const IS_REMOVABLE_CHECKLIST_SQL = `deleted
  AND NOT EXISTS (SELECT 1 FROM pull_state, json_each(remainingRowCounts) WHERE value > 0)
  AND NOT EXISTS (SELECT 1 FROM outbox WHERE checklistId = checklists.id)`;

const EDITED_PROJECT_IDS_SQL =
  'SELECT projectId FROM outbox JOIN checklists ON checklists.id = checklistId';

/**
 * Removes each unshared project and deleted checklist that has no outbox items left, and leaves a
 * notice. Templates and reference images stay: other projects can use them without a new pull.
 */
export async function removeInaccessibleData(transaction: Queryable): Promise<void> {
  await removeUnsharedProjects(transaction);
  await removeDeletedChecklists(transaction);
}

/**
 * Removes the rows of each project that was unshared before its own row arrived. It was never
 * listed, so it leaves no notice. Must run before `sharedProjectIds` is stored.
 */
export async function removePartlyPulledProjects(
  transaction: Queryable,
  sharedProjectIds: string[],
): Promise<void> {
  const rows = await transaction.query<{ value: string }>(
    `${SHARED_PROJECT_IDS_SQL}
     WHERE value NOT IN (SELECT value FROM json_each(?)) AND value NOT IN (SELECT id FROM projects)`,
    [JSON.stringify(sharedProjectIds)],
  );
  for (const { value: projectId } of rows) await deleteProjectContent(transaction, projectId);
}

async function removeUnsharedProjects(transaction: Queryable): Promise<void> {
  const projects = await transaction.query<{ id: string; name: string }>(
    `DELETE FROM projects
     WHERE id NOT IN (${SHARED_PROJECT_IDS_SQL}) AND id NOT IN (${EDITED_PROJECT_IDS_SQL})
     RETURNING id, name`,
  );
  for (const { id, name } of projects) {
    await deleteProjectContent(transaction, id);
    await transaction.query("INSERT INTO notices (kind, name) VALUES ('project_removed', ?)", [
      name,
    ]);
  }
}

async function deleteProjectContent(transaction: Queryable, projectId: string): Promise<void> {
  await deleteChecklists(transaction, 'projectId = ?', [projectId]);
  await transaction.query('DELETE FROM equipment WHERE projectId = ?', [projectId]);
}

async function removeDeletedChecklists(transaction: Queryable): Promise<void> {
  await transaction.query(
    `INSERT INTO notices (kind, name)
     SELECT 'checklist_deleted', equipment.tag || ' ' || templates.title
     FROM ${CHECKLIST_TABLES_SQL} WHERE ${IS_REMOVABLE_CHECKLIST_SQL}`,
  );
  await deleteChecklists(transaction, IS_REMOVABLE_CHECKLIST_SQL);
}

/** Deletes the checklists that match the SQL `condition`, with their answers and photos. */
export async function deleteChecklists(
  transaction: Queryable,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  for (const table of ['answers', 'photos']) {
    await transaction.query(
      `DELETE FROM ${table} WHERE checklistId IN (SELECT id FROM checklists WHERE ${condition})`,
      parameters,
    );
  }
  await transaction.query(`DELETE FROM checklists WHERE ${condition}`, parameters);
}

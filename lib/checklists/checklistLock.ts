import type { Queryable } from '@/lib/database/Database';

export type ChecklistStatus = 'open' | 'submitted_pending' | 'submitted_recorded';

/** The reason why a checklist is read-only. */
export type ChecklistLock = Exclude<ChecklistStatus, 'open'> | 'deleted' | 'access_removed';

export const SHARED_PROJECT_IDS_SQL = 'SELECT value FROM pull_state, json_each(projectIds)';

// Every index holds the rowid, so counting a project's checklists by status reads no table row.
const HAS_PENDING_SUBMIT_SQL = `checklists.rowid IN (
  SELECT submitted.rowid FROM outbox JOIN checklists AS submitted ON submitted.id = checklistId
  WHERE kind = 'submit' AND state = 'pending')`;

export const CHECKLIST_STATUS_SQL = `iif(
  ${HAS_PENDING_SUBMIT_SQL}, 'submitted_pending', checklists.status)`;

export const CHECKLIST_LOCK_SQL = `CASE
  WHEN ${HAS_PENDING_SUBMIT_SQL} THEN 'submitted_pending'
  WHEN checklists.projectId NOT IN (${SHARED_PROJECT_IDS_SQL}) THEN 'access_removed'
  WHEN checklists.deleted THEN 'deleted'
  ELSE nullif(checklists.status, 'open') END`;

export class ChecklistLockedError extends Error {
  name = 'ChecklistLockedError';

  constructor(checklistId: string, lock: ChecklistLock) {
    super(`checklist ${checklistId} is read-only: ${lock}`);
  }
}

export async function assertEditable(transaction: Queryable, checklistId: string): Promise<void> {
  const [row] = await transaction.query<{ lock: ChecklistLock | null }>(
    `SELECT ${CHECKLIST_LOCK_SQL} AS lock FROM checklists WHERE id = ?`,
    [checklistId],
  );
  const lock = row ? row.lock : 'deleted';
  if (lock) throw new ChecklistLockedError(checklistId, lock);
}

import type { ChecklistRecord } from '@/lib/api/types';
import { type Database, queryOne } from '@/lib/database/Database';

import { type ChecklistSummary, selectChecklistSummaries } from './checklistSummaries';
import { getSections, type Section } from './sections';

/** While the status is submitted_pending, the signer is the current user. */
type Submission = Pick<ChecklistRecord, 'submittedBy' | 'submittedAtLocal' | 'recordedAtServer'>;

export interface Checklist extends ChecklistSummary, Submission {
  sections: Section[];
}

/** Returns null if the checklist is not, or no longer, on this device. */
export function getChecklist(database: Database, checklistId: string): Promise<Checklist | null> {
  return database.runTransaction(async (transaction) => {
    const [summary] = await selectChecklistSummaries(transaction, 'checklists.id = ?', [
      checklistId,
    ]);
    if (!summary) return null;

    const submission = await queryOne<Submission>(
      transaction,
      `SELECT submittedBy, recordedAtServer,
         coalesce(payload ->> 'submittedAtLocal', submittedAtLocal) AS submittedAtLocal
       FROM checklists
       LEFT JOIN outbox ON checklistId = checklists.id AND kind = 'submit' AND state = 'pending'
       WHERE checklists.id = ?`,
      [checklistId],
    );
    return { ...summary, ...submission, sections: await getSections(transaction, checklistId) };
  });
}

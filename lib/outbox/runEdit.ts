import { refreshEditedAnswers } from '@/lib/answers/answerRows';
import { recountProgress } from '@/lib/checklists/progress';
import type { Queryable } from '@/lib/database/Database';
import { deleteOrphanedFiles } from '@/lib/photos/orphanedFiles';
import { removeInaccessibleData } from '@/lib/projects/removeInaccessibleData';
import type { UserContext } from '@/lib/session/UserContext';

/**
 * Commits a user's change to one checklist's outbox items together with all state that is derived
 * from those items, and then notifies the screens and the sync engine.
 */
export async function runEdit(
  context: UserContext,
  checklistId: string,
  applyEdit: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await applyEdit(transaction);
    await refreshEditedAnswers(transaction, [checklistId]);
    await recountProgress(transaction, [checklistId]);
    await removeInaccessibleData(transaction);
  });
  context.events.emit('dataChanged', { checklistIds: [checklistId] });
  context.events.emit('outboxChanged');
  await deleteOrphanedFiles(context);
}

import { type Queryable, queryOne } from '@/lib/database/Database';

export interface Progress {
  /** Required questions that have a value. */
  answeredCount: number;
  requiredCount: number;
  /** Required and optional questions answered No. */
  noCount: number;
}

export const IS_CHECKLIST_QUESTION_SQL = `questions.templateId = checklists.templateId
  AND questions.templateVersion = checklists.templateVersion`;

// Blank text is stored as NULL, so count(value) counts the answered questions. CROSS JOIN makes
// answers the outer loop, so an unanswered question costs no lookup.
const UPDATE_PROGRESS_SQL = `
  UPDATE checklists SET
    requiredCount = coalesce(
      (SELECT requiredCount FROM templates WHERE id = templateId AND version = templateVersion), 0),
    (answeredCount, noCount) = (
      SELECT count(value) FILTER (WHERE required),
        count(*) FILTER (WHERE value = 'no' AND type = 'yes_no_na')
      FROM answers CROSS JOIN questions ON questions.id = questionId
      WHERE checklistId = checklists.id AND ${IS_CHECKLIST_QUESTION_SQL})`;

/** Returns a number from 0 to 1. A checklist without required questions is complete. */
export function getProgressFraction({
  answeredCount,
  requiredCount,
}: Pick<Progress, 'answeredCount' | 'requiredCount'>): number {
  return requiredCount === 0 ? 1 : answeredCount / requiredCount;
}

export async function refreshProgress(
  transaction: Queryable,
  checklistIds: string[],
): Promise<void> {
  await transaction.query(`${UPDATE_PROGRESS_SQL} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(checklistIds),
  ]);
}

export function refreshChecklistProgress(
  transaction: Queryable,
  checklistId: string,
): Promise<Progress> {
  return queryOne(
    transaction,
    `${UPDATE_PROGRESS_SQL} WHERE id = ? RETURNING answeredCount, requiredCount, noCount`,
    [checklistId],
  );
}

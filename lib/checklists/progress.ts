import { sumBy } from 'es-toolkit';

import type { QuestionRecord } from '@/lib/api/types';
import { type Queryable, queryOne } from '@/lib/database/Database';

export interface Progress {
  /** Required questions that have a value. */
  answeredCount: number;
  requiredCount: number;
  /** Required and optional questions answered No. */
  noCount: number;
}

export interface QuestionRules {
  type: QuestionRecord['type'];
  required: 0 | 1;
}

export interface ValueChange {
  question: QuestionRules | null;
  oldValue: string | null;
  newValue: string | null;
}

export const IS_CHECKLIST_QUESTION_SQL = `questions.templateId = checklists.templateId
  AND questions.templateVersion = checklists.templateVersion`;

// Blank text is stored as NULL, so count(value) counts the answered questions. CROSS JOIN makes
// answers the outer loop, so an unanswered question costs no lookup.
const RECOUNT_PROGRESS_SQL = `
  UPDATE checklists SET
    requiredCount = coalesce(
      (SELECT requiredCount FROM templates WHERE id = templateId AND version = templateVersion), 0),
    (answeredCount, noCount) = (
      SELECT count(value) FILTER (WHERE required),
        count(*) FILTER (WHERE value = 'no' AND type = 'yes_no_na')
      FROM answers CROSS JOIN questions ON questions.id = questionId
      WHERE checklistId = checklists.id AND ${IS_CHECKLIST_QUESTION_SQL})
  WHERE id IN (SELECT value FROM json_each(?))`;

/** Returns a number from 0 to 1. A checklist without required questions is complete. */
export function getProgressFraction({
  answeredCount,
  requiredCount,
}: Pick<Progress, 'answeredCount' | 'requiredCount'>): number {
  return requiredCount === 0 ? 1 : answeredCount / requiredCount;
}

/** Recounts every answer of the checklists. */
export async function recountProgress(
  transaction: Queryable,
  checklistIds: string[],
): Promise<void> {
  await transaction.query(RECOUNT_PROGRESS_SQL, [JSON.stringify(checklistIds)]);
}

/** Gives the counts that recountProgress would, without reading the checklist's other answers. */
export function adjustProgress(
  transaction: Queryable,
  checklistId: string,
  changes: ValueChange[],
): Promise<Progress> {
  return queryOne(
    transaction,
    `UPDATE checklists SET answeredCount = answeredCount + ?, noCount = noCount + ? WHERE id = ?
     RETURNING answeredCount, requiredCount, noCount`,
    [sumBy(changes, getAnsweredCountDelta), sumBy(changes, getNoCountDelta), checklistId],
  );
}

function getAnsweredCountDelta({ question, oldValue, newValue }: ValueChange): number {
  if (!question?.required) return 0;
  return Number(newValue !== null) - Number(oldValue !== null);
}

function getNoCountDelta({ question, oldValue, newValue }: ValueChange): number {
  if (question?.type !== 'yes_no_na') return 0;
  return Number(newValue === 'no') - Number(oldValue === 'no');
}

import { getAnswers } from '@/lib/answers/answerRows';
import type { Queryable } from '@/lib/database/Database';
import { selectOutboxItems } from '@/lib/outbox/outboxItems';

import { getSections, listQuestions } from './sections';
import { type ChangedAnswer, findChangedAnswers } from './submittedAnswers';

export interface SubmitRejection {
  reason: string;
  /** The values and notes that differ from those that the rejected submit carried. */
  changedAnswers: ChangedAnswer[];
}

/** Returns null unless the checklist has a rejected submit item. */
export async function getSubmitRejection(
  database: Queryable,
  checklistId: string,
): Promise<SubmitRejection | null> {
  const [item] = await selectOutboxItems(
    database,
    "checklistId = ? AND kind = 'submit' AND state = 'rejected'",
    [checklistId],
  );
  if (item?.kind !== 'submit' || item.error === null) return null;

  const questions = listQuestions(await getSections(database, checklistId));
  const answers = await getAnswers(database, checklistId);
  return {
    reason: item.error,
    changedAnswers: findChangedAnswers(questions, item.payload.answers, answers),
  };
}

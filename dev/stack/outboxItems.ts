import { randomUUID } from 'node:crypto';

import type { OutboxRequest, SubmittedAnswer } from '@/lib/api/types';

/** Returns one item for the answer's value, and one for its note if it has one. */
export function buildAnswerItems(
  userId: string,
  checklistId: string,
  answer: SubmittedAnswer,
  capturedAt = new Date().toISOString(),
): OutboxRequest[] {
  const entityId = randomUUID();
  return (['value', 'note'] as const)
    .filter((field) => answer[field] !== null)
    .map((field) => ({
      id: randomUUID(),
      kind: 'answer_upsert',
      entityId,
      payload: {
        checklistId,
        questionId: answer.questionId,
        field,
        content: answer[field],
        baseRevisionId: null,
        answeredBy: userId,
        capturedAt,
      },
    }));
}

export function buildSubmitItem(
  checklistId: string,
  answers: SubmittedAnswer[],
  submittedAtLocal = new Date().toISOString(),
): OutboxRequest {
  const payload = { checklistId, answers, submittedAtLocal };
  return { id: randomUUID(), kind: 'submit', entityId: checklistId, payload };
}

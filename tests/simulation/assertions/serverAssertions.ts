import { pick } from 'es-toolkit';
import { expect } from 'vitest';

import type { ProjectResults } from '@/dev/stack';
import { type AnswerField, getRevision } from '@/lib/answers/computeAnswer';

import type { ChecklistHistory } from '../changes';
import { QUESTIONS } from '../system/SimulatedSystem';

const FIELDS: AnswerField[] = ['value', 'note'];
const FIELD_KEYS = QUESTIONS.flatMap(({ id }) =>
  FIELDS.map((field) => ({ questionId: id, field })),
);

/** From each submit until the next reopening, the answers are exactly those that were signed. */
export function assertSubmitsHoldSignedAnswers({ events, revisions }: ChecklistHistory): void {
  for (const [index, submit] of events.entries()) {
    if (submit.kind !== 'submitted') continue;
    const reopening = events.slice(index).find(({ kind }) => kind === 'reopened');
    const signedRevisions = revisions.filter(
      ({ applied, receivedAt }) => applied && (!reopening || receivedAt < reopening.recordedAt),
    );

    const lateRevisions = signedRevisions.filter((item) => item.receivedAt > submit.recordedAt);
    expect(lateRevisions, 'revisions applied to a submitted checklist').toEqual([]);
    for (const { questionId, field } of FIELD_KEYS) {
      const signedAnswer = submit.submittedAnswers!.find((item) => item.questionId === questionId);
      const content = findLastRevision(signedRevisions, questionId, field)?.content ?? null;
      expect(content, `signed ${field} of ${questionId}`).toBe(signedAnswer?.[field] ?? null);
    }
  }
}

/** Each value and note has the content, author and capture time of its last applied revision. */
export function assertAnswersMatchHistory(history: ChecklistHistory, results: ProjectResults) {
  const answers = results.answers.filter(({ checklistId }) => checklistId === history.checklist.id);
  for (const { questionId, field } of FIELD_KEYS) {
    const answer = answers.find((item) => item.questionId === questionId);
    const revision = findLastRevision(history.revisions, questionId, field);
    expect(answer ? getRevision(answer, field) : null, `current ${field} of ${questionId}`).toEqual(
      revision ? pick(revision, ['id', 'content', 'authorId', 'capturedAt']) : null,
    );
  }
}

function findLastRevision(
  revisions: ChecklistHistory['revisions'],
  questionId: string,
  field: AnswerField,
) {
  return revisions.findLast(
    (revision) =>
      revision.applied && revision.questionId === questionId && revision.field === field,
  );
}

import { isEqual } from 'es-toolkit';

import type { Choice } from '@/lib/answers/answerContent';
import { getAnswers } from '@/lib/answers/answerRows';
import type { SubmittedAnswer } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';
import { insertOutboxItem } from '@/lib/outbox/outboxItems';
import { runEdit } from '@/lib/outbox/runEdit';
import { listPhotos } from '@/lib/photos/photoRows';
import type { UserContext } from '@/lib/session/UserContext';

import { assertEditable } from './checklistLock';
import { getSections, listQuestions, type Question } from './sections';
import { getSubmittedAnswers } from './submittedAnswers';

/** What the user reviews before a submit. */
export interface SubmitReview {
  missingQuestions: Question[];
  /** Questions with a rejected answer, note or photo. */
  rejectedQuestions: { question: Question; reason: string }[];
  noAnswers: { question: Question; note: string | null }[];
  choiceCounts: Record<Choice, number>;
  photoCount: number;
  answers: SubmittedAnswer[];
}

type SubmitBlocker = 'required_answer_missing' | 'rejected_change' | 'answers_changed';

export class SubmitBlockedError extends Error {
  name = 'SubmitBlockedError';
  readonly blocker: SubmitBlocker;

  constructor(checklistId: string, blocker: SubmitBlocker) {
    super(`checklist ${checklistId} cannot be submitted: ${blocker}`);
    this.blocker = blocker;
  }
}

export async function getSubmitReview(
  database: Queryable,
  checklistId: string,
): Promise<SubmitReview> {
  const questions = listQuestions(await getSections(database, checklistId));
  const answers = await getAnswers(database, checklistId);
  const photos = await listPhotos(database, checklistId);

  const filterByChoice = (choice: Choice): Question[] =>
    questions.filter(({ id, type }) => type === 'yes_no_na' && answers[id]?.value === choice);
  const getRejectReason = ({ id }: Question): string | null | undefined =>
    answers[id]?.rejectReason ??
    photos.find((photo) => photo.questionId === id && photo.rejectReason)?.rejectReason;

  return {
    missingQuestions: questions.filter(({ id, required }) => required && !answers[id]?.value),
    rejectedQuestions: questions.flatMap((question) => {
      const reason = getRejectReason(question);
      return reason ? [{ question, reason }] : [];
    }),
    noAnswers: filterByChoice('no').map((question) => ({
      question,
      note: answers[question.id]?.note ?? null,
    })),
    choiceCounts: {
      yes: filterByChoice('yes').length,
      no: filterByChoice('no').length,
      na: filterByChoice('na').length,
    },
    photoCount: photos.length,
    answers: getSubmittedAnswers(questions, answers),
  };
}

/** Queues a submit for `reviewedAnswers`, which are the answers of the review that the user saw. */
export function submitChecklist(
  context: UserContext,
  checklistId: string,
  reviewedAnswers: SubmittedAnswer[],
): Promise<void> {
  const { device } = context;
  return runEdit(context, checklistId, async (transaction) => {
    await assertEditable(transaction, checklistId);
    const blocker = findBlocker(await getSubmitReview(transaction, checklistId), reviewedAnswers);
    if (blocker) throw new SubmitBlockedError(checklistId, blocker);

    // The checklist is editable, so an existing submit item is a rejected one.
    await transaction.query("DELETE FROM outbox WHERE checklistId = ? AND kind = 'submit'", [
      checklistId,
    ]);
    const submittedAtLocal = device.getCurrentTime().toISOString();
    await insertOutboxItem(
      transaction,
      {
        id: device.generateUuid(),
        kind: 'submit',
        entityId: checklistId,
        payload: { checklistId, answers: reviewedAnswers, submittedAtLocal },
      },
      submittedAtLocal,
    );
  });
}

function findBlocker(
  review: SubmitReview,
  reviewedAnswers: SubmittedAnswer[],
): SubmitBlocker | null {
  if (review.missingQuestions.length > 0) return 'required_answer_missing';
  if (review.rejectedQuestions.length > 0) return 'rejected_change';
  return isEqual(review.answers, reviewedAnswers) ? null : 'answers_changed';
}

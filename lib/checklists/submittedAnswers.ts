import type { AnswersByQuestionId } from '@/lib/answers/answerRows';
import { type AnswerField, getRevision, type Revision } from '@/lib/answers/computeAnswer';
import type { SubmittedAnswer } from '@/lib/api/types';

import type { Question } from './sections';

export interface ChangedAnswer {
  question: Question;
  field: AnswerField;
  submittedContent: string | null;
  currentRevision: Revision | null;
}

const FIELDS: AnswerField[] = ['value', 'note'];

/** Returns the values and notes that a submit signs for. */
export function getSubmittedAnswers(
  questions: Question[],
  answers: AnswersByQuestionId,
): SubmittedAnswer[] {
  return questions
    .map(({ id }) => ({
      questionId: id,
      value: answers[id]?.value ?? null,
      note: answers[id]?.note ?? null,
    }))
    .filter(({ value, note }) => value !== null || note !== null);
}

/** Returns each value and note that now differs from `submittedAnswers`. */
export function findChangedAnswers(
  questions: Question[],
  submittedAnswers: SubmittedAnswer[],
  answers: AnswersByQuestionId,
): ChangedAnswer[] {
  return questions.flatMap((question) => {
    const submittedAnswer = submittedAnswers.find(({ questionId }) => questionId === question.id);
    const answer = answers[question.id];
    return FIELDS.map((field) => ({
      question,
      field,
      submittedContent: submittedAnswer?.[field] ?? null,
      currentRevision: answer ? getRevision(answer, field) : null,
    })).filter((change) => change.submittedContent !== (change.currentRevision?.content ?? null));
  });
}

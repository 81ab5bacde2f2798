import type { AnswersByQuestionId } from '@/lib/answers/answerRows';

import type { Question } from './sections';

/** Returns the first unanswered required question after `currentQuestionId`, wrapping around. */
export function findNextQuestion(
  questions: Question[],
  answers: AnswersByQuestionId,
  currentQuestionId: string | undefined,
): Question | undefined {
  const startIndex = questions.findIndex(({ id }) => id === currentQuestionId) + 1;
  const candidates = [...questions.slice(startIndex), ...questions.slice(0, startIndex)];
  return candidates.find(({ id, required }) => required && !answers[id]?.value);
}

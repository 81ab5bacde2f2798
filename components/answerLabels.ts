import { type Choice, isChoice } from '@/lib/answers/answerContent';
import type { AnswerField } from '@/lib/answers/computeAnswer';
import type { Question } from '@/lib/checklists/sections';

export const CHOICE_LABELS: Record<Choice, string> = { yes: 'Yes', no: 'No', na: 'N/A' };

export const EMPTY_LABELS: Record<AnswerField, string> = { value: 'Not answered', note: 'No note' };

/** Returns the label of a value or a note. Typed text is returned unchanged, even if it is "no". */
export function formatAnswerContent(
  question: Pick<Question, 'type'>,
  field: AnswerField,
  content: string | null,
): string {
  if (content === null) return EMPTY_LABELS[field];
  const isChoiceField = field === 'value' && question.type === 'yes_no_na';
  return isChoiceField && isChoice(content) ? CHOICE_LABELS[content] : content;
}

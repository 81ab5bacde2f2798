import { MAX_NOTE_LENGTH, MAX_TEXT_ANSWER_LENGTH } from '@/constants/limits';
import type { QuestionRecord } from '@/lib/api/types';

import type { AnswerField } from './computeAnswer';

export const CHOICES = ['yes', 'no', 'na'] as const;
export type Choice = (typeof CHOICES)[number];

export const MAX_LENGTHS: Record<AnswerField, number> = {
  value: MAX_TEXT_ANSWER_LENGTH,
  note: MAX_NOTE_LENGTH,
};

// U+0000 and unpaired surrogates, which PostgreSQL cannot store. A field's length limit can split
// a surrogate pair.
const INVALID_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Returns well-formed, trimmed text, or null for blank text. */
export function normalizeText(text: string | null): string | null {
  return text?.replace(INVALID_CHARACTERS, '').trim() || null;
}

export function isChoice(content: string | null): content is Choice {
  return CHOICES.some((choice) => choice === content);
}

export function validateContent(
  questionType: QuestionRecord['type'],
  field: AnswerField,
  content: string | null,
): void {
  if (content === null) return;
  if (field === 'value' && questionType === 'yes_no_na' && !isChoice(content)) {
    throw new RangeError(`value of a yes_no_na question must be one of ${CHOICES.join(', ')}`);
  }
  const length = [...content].length;
  if (length > MAX_LENGTHS[field]) {
    throw new RangeError(`${field} has ${length} characters; the maximum is ${MAX_LENGTHS[field]}`);
  }
}

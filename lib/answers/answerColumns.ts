import type { AnswerContent } from './computeAnswer';

export interface AnswerKey {
  checklistId: string;
  questionId: string;
}

export const CONTENT_COLUMNS: (keyof AnswerContent)[] = [
  'value',
  'answeredBy',
  'capturedAt',
  'valueRevisionId',
  'replacedRevision',
  'note',
  'noteAuthorId',
  'noteCapturedAt',
  'noteRevisionId',
];

/** Returns a JSON array of `[checklistId, questionId]` pairs. */
export function serializeKeys(keys: AnswerKey[]): string {
  return JSON.stringify(keys.map((key) => [key.checklistId, key.questionId]));
}

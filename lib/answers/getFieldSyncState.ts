import { type Answer, type AnswerField, getRevision } from './computeAnswer';

/** Returns the state of the value or the note alone. `Answer.syncState` covers both. */
export function getFieldSyncState(answer: Answer, field: AnswerField): Answer['syncState'] {
  if (!answer.serverContent) return 'synced';
  if (answer.rejectedFields.includes(field)) return 'rejected';
  const isEdited = getRevision(answer, field)?.id !== getRevision(answer.serverContent, field)?.id;
  return isEdited ? 'pending' : 'synced';
}

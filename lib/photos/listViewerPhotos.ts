import type { AnswerKey } from '@/lib/answers/answerColumns';
import type { Queryable } from '@/lib/database/Database';

import { listPhotos, type Photo, selectPhotos } from './photoRows';

/**
 * Returns the photos that the checklist shows for a question. If those omit `photoId`, as a
 * recorded checklist omits a rejected photo, it also returns the photos that only this device has.
 */
export async function listViewerPhotos(
  database: Queryable,
  { checklistId, questionId }: AnswerKey,
  photoId: string,
): Promise<Photo[]> {
  const checklistPhotos = await listPhotos(database, checklistId);
  if (checklistPhotos.some(({ id }) => id === photoId)) {
    return checklistPhotos.filter((photo) => photo.questionId === questionId);
  }
  return selectPhotos(database, 'checklistId = ? AND questionId = ? AND NOT deleted', [
    checklistId,
    questionId,
  ]);
}

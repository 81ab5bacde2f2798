import { partition, uniq } from 'es-toolkit';

import { refreshEditedAnswers } from '@/lib/answers/answerRows';
import type { SyncPage } from '@/lib/api/types';
import { refreshProgress } from '@/lib/checklists/progress';
import type { Queryable } from '@/lib/database/Database';
import { upsertRows } from '@/lib/database/upsertRows';
import { deletePhotoRows } from '@/lib/photos/photoRows';

import { ANSWERS, CHECKLISTS, PHOTOS } from './upsertTargets';

export type ServerRecords = Pick<SyncPage, 'checklists' | 'answers' | 'photos'>;

/**
 * Stores the server's records, applies the local edits on top again, and recounts progress, also
 * for `otherChecklistIds`. Returns the ids of all affected checklists.
 */
export async function applyRecords(
  transaction: Queryable,
  { checklists, answers, photos }: ServerRecords,
  otherChecklistIds: string[],
): Promise<string[]> {
  const [deletedPhotos, currentPhotos] = partition(photos, (photo) => photo.deleted);
  await upsertRows(transaction, CHECKLISTS, checklists);
  await upsertRows(transaction, ANSWERS, answers);
  await upsertRows(transaction, PHOTOS, currentPhotos);
  await deletePhotoRows(
    transaction,
    deletedPhotos.map((photo) => photo.id),
  );

  const checklistIds = uniq([
    ...otherChecklistIds,
    ...checklists.map((checklist) => checklist.id),
    ...[...answers, ...photos].map((record) => record.checklistId),
  ]);
  await refreshEditedAnswers(transaction, checklistIds);
  await refreshProgress(transaction, checklistIds);
  return checklistIds;
}

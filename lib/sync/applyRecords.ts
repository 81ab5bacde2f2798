import { partition, uniq } from 'es-toolkit';

import { refreshEditedAnswers } from '@/lib/answers/answerRows';
import type { SyncPage } from '@/lib/api/types';
import { recountProgress } from '@/lib/checklists/progress';
import type { Queryable } from '@/lib/database/Database';
import { upsertRows } from '@/lib/database/upsertRows';
import { deletePhotoRows } from '@/lib/photos/photoRows';

import { ANSWERS, CHECKLISTS, PHOTOS, VALUE_ONLY_ANSWERS } from './upsertTargets';

/** `answers` holds at most one record per answer. */
export type ServerRecords = Pick<SyncPage, 'checklists' | 'answers' | 'photos'>;

/**
 * Stores the server's records, applies the local edits on top again, and recounts progress, also
 * for `dequeuedChecklistIds`, whose outbox items were just deleted. Returns all affected ids.
 */
export async function applyRecords(
  transaction: Queryable,
  { checklists, answers, photos }: ServerRecords,
  dequeuedChecklistIds: string[] = [],
): Promise<string[]> {
  const [deletedPhotos, currentPhotos] = partition(photos, (photo) => photo.deleted);
  const [valueOnlyAnswers, otherAnswers] = partition(
    answers,
    (answer) => answer.noteRevisionId === null && answer.replacedRevision === null,
  );
  await upsertRows(transaction, CHECKLISTS, checklists);
  await upsertRows(transaction, VALUE_ONLY_ANSWERS, valueOnlyAnswers);
  await upsertRows(transaction, ANSWERS, otherAnswers);
  await upsertRows(transaction, PHOTOS, currentPhotos);
  await deletePhotoRows(
    transaction,
    deletedPhotos.map((photo) => photo.id),
  );

  const checklistIds = uniq([
    ...dequeuedChecklistIds,
    ...checklists.map((checklist) => checklist.id),
    ...[...answers, ...photos].map((record) => record.checklistId),
  ]);
  await refreshEditedAnswers(transaction, checklistIds, dequeuedChecklistIds);
  await recountProgress(transaction, checklistIds);
  return checklistIds;
}

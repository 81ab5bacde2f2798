import { noop } from 'es-toolkit';

import { MAX_PHOTOS_PER_QUESTION } from '@/constants/limits';
import type { AnswerKey } from '@/lib/answers/answerColumns';
import { assertEditable } from '@/lib/checklists/checklistLock';
import type { Queryable } from '@/lib/database/Database';
import { deleteOutboxItems, insertOutboxItem, selectOutboxItems } from '@/lib/outbox/outboxItems';
import { runEdit } from '@/lib/outbox/runEdit';
import type { UserContext } from '@/lib/session/UserContext';

import { deletePhotoRows, listPhotos, type Photo, requeuePhoto, selectPhotos } from './photoRows';

export class PhotoLimitError extends Error {
  name = 'PhotoLimitError';
}

/**
 * Attaches a camera capture to a question and returns the photo's id. The file is in the document
 * directory before its row is written. After a failure, `temporaryUri` is intact for a retry.
 */
export async function addPhoto(
  context: UserContext,
  { checklistId, questionId }: AnswerKey,
  temporaryUri: string,
): Promise<string> {
  const { device, user } = context;
  const id = device.generateUuid();
  const localUri = `${context.mediaDirectory}/photos/${id}.jpg`;
  const capturedAt = device.getCurrentTime().toISOString();

  try {
    await device.fileStore.copyTemporaryFile(temporaryUri, localUri);
    const { sizeBytes, sha256 } = await device.fileStore.getFileInfo(localUri);
    await runEdit(context, checklistId, async (transaction) => {
      await assertEditable(transaction, checklistId);
      await assertBelowPhotoLimit(transaction, { checklistId, questionId });
      await transaction.query(
        `INSERT INTO photos (id, checklistId, questionId, localUri, sizeBytes, sha256, takenBy,
           capturedAt, uploadState)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, 'queued')`,
        [id, checklistId, questionId, localUri, sizeBytes, sha256, user.id, capturedAt],
      );
      const payload = { checklistId, questionId, sizeBytes, takenBy: user.id, capturedAt };
      await insertOutboxItem(
        transaction,
        { id: device.generateUuid(), kind: 'photo_meta', entityId: id, payload },
        capturedAt,
      );
    });
  } catch (error) {
    await device.fileStore.deleteFile(localUri);
    throw error;
  }

  // The photo is committed, and the system eventually empties the cache directory.
  await device.fileStore.deleteTemporaryFile(temporaryUri).catch(noop);
  return id;
}

export function deletePhoto(context: UserContext, photo: Photo): Promise<void> {
  return runEdit(context, photo.checklistId, async (transaction) => {
    if (photo.takenBy !== context.user.id) {
      throw new Error(`photo ${photo.id} was taken by user ${photo.takenBy}, not the current user`);
    }
    await assertEditable(transaction, photo.checklistId);
    await queuePhotoDeletion(transaction, context, photo);
  });
}

/** Deletes a photo whose upload keeps failing, and withdraws a submit that is waiting for it. */
export function removeFailedPhoto(context: UserContext, photo: Photo): Promise<void> {
  return runEdit(context, photo.checklistId, async (transaction) => {
    // A submit that has attempts was not blocked: the upload succeeded in the meantime.
    await transaction.query(
      `DELETE FROM outbox
       WHERE checklistId = ? AND kind = 'submit' AND state = 'pending' AND attempts = 0`,
      [photo.checklistId],
    );
    await queuePhotoDeletion(transaction, context, photo);
  });
}

/** Does nothing if the upload has succeeded since `photo` was read. */
export function retryFailedPhoto(context: UserContext, photo: Photo): Promise<void> {
  return runEdit(context, photo.checklistId, async (transaction) => {
    const [storedPhoto] = await selectPhotos(transaction, 'id = ?', [photo.id]);
    if (storedPhoto?.uploadState !== 'uploaded') await requeuePhoto(transaction, photo.id);
  });
}

async function assertBelowPhotoLimit(transaction: Queryable, key: AnswerKey): Promise<void> {
  const photos = await listPhotos(transaction, key.checklistId);
  const photoCount = photos.filter((photo) => photo.questionId === key.questionId).length;
  if (photoCount >= MAX_PHOTOS_PER_QUESTION) {
    throw new PhotoLimitError(
      `question ${key.questionId} has ${photoCount} photos; the maximum is ${MAX_PHOTOS_PER_QUESTION}`,
    );
  }
}

async function queuePhotoDeletion(
  transaction: Queryable,
  { device }: UserContext,
  { id, checklistId }: Photo,
): Promise<void> {
  // A pull can remove the photo while the user confirms. The rejection of an item without a photo
  // could be neither listed nor dismissed.
  const [storedPhoto] = await selectPhotos(transaction, 'id = ?', [id]);
  if (!storedPhoto) return;

  const items = await selectOutboxItems(transaction, 'checklistId = ? AND entityId = ?', [
    checklistId,
    id,
  ]);
  const metadataItem = items.find((item) => item.kind === 'photo_meta');
  const isUnknownToServer = metadataItem?.attempts === 0 || metadataItem?.state === 'rejected';
  if (isUnknownToServer) {
    await deletePhotoRows(transaction, [id]);
    return;
  }

  const rejectedItems = items.filter((item) => item.state === 'rejected');
  await deleteOutboxItems(transaction, rejectedItems);
  await transaction.query('UPDATE photos SET deleted = 1 WHERE id = ?', [id]);
  await insertOutboxItem(
    transaction,
    { id: device.generateUuid(), kind: 'photo_delete', entityId: id, payload: { checklistId } },
    device.getCurrentTime().toISOString(),
  );
}

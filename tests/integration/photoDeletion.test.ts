import { expect } from 'vitest';

import { downloadPhoto } from '@/lib/photos/downloadMedia';
import { deletePhoto } from '@/lib/photos/editPhotos';
import { listPhotos } from '@/lib/photos/photoRows';

import { completeAndSubmit, getPhoto, syncUntilIdle } from '../support/session/sessionActions';
import { attachJpeg, listMediaFiles } from '../support/stack/photos';
import { fetchHistory } from '../support/stack/serverState';
import { test } from '../support/stack/stackTest';
import { runBeforeNextResponse, syncInOrder } from '../support/stack/syncActions';

async function expectRecordedWithoutPhoto(stack, session, checklistId) {
  const { checklist, photos } = await fetchHistory(stack, checklistId);
  expect(checklist.status).toBe('submitted_recorded');
  expect(photos.filter((photo) => !photo.deleted)).toEqual([]);
  expect(await listPhotos(session.database, checklistId)).toEqual([]);
  expect(listMediaFiles(session, 'photos')).toEqual([]);
}

test('a checklist is recorded without a photo that was deleted before its upload', async ({
  stack,
  checklistId,
  session,
}) => {
  await deletePhoto(session, await attachJpeg(session, 'doors', checklistId));

  await completeAndSubmit(session, checklistId);
  await syncUntilIdle(session);

  await expectRecordedWithoutPhoto(stack, session, checklistId);
});

test.for(['/photos', '/outbox'])(
  'a checklist is recorded without a photo that was deleted during its %s request',
  async (pathPrefix, { stack, checklistId, session }) => {
    const photo = await attachJpeg(session, 'doors', checklistId);
    runBeforeNextResponse(session, pathPrefix, async () => {
      await deletePhoto(session, photo);
      await completeAndSubmit(session, checklistId);
    });

    await syncUntilIdle(session);

    await expectRecordedWithoutPhoto(stack, session, checklistId);
  },
);

test("a deleted photo leaves a teammate's device with its downloaded file", async ({
  checklistId,
  session,
  teammate,
}) => {
  const photo = await attachJpeg(session, 'doors', checklistId);
  await syncInOrder(session, teammate);
  await downloadPhoto(teammate, await getPhoto(teammate, photo.id));

  await deletePhoto(session, photo);
  await syncInOrder(session, teammate);

  expect(await listPhotos(teammate.database, checklistId)).toEqual([]);
  expect(listMediaFiles(teammate, 'photos')).toEqual([]);
});

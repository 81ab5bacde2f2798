import { range } from 'es-toolkit';

import { listFiles } from '@/tests/support/device/nodeFileStore';
import { buildJpegBytes } from '@/tests/support/fakeServer/records';
import {
  answerRequiredQuestions,
  attachPhoto,
  CHECKLIST_ID,
  getPhoto,
  listOutboxItems,
  saveValue,
  syncUntilIdle,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { addPhoto, deletePhoto, PhotoLimitError, retryFailedPhoto } from './editPhotos';

const QUESTION_KEY = { checklistId: CHECKLIST_ID, questionId: 'doors' };

function listPhotoFiles({ device, mediaDirectory }) {
  return listFiles(`${device.documentDirectory}/${mediaDirectory}/photos`);
}

test('a kept photo moves from the cache to the document directory', async () => {
  const { device, session } = await createSyncedSession();

  await attachPhoto(session, 'doors');

  expect(listPhotoFiles(session)).toHaveLength(1);
  expect(listFiles(device.cacheDirectory)).toEqual([]);
});

test('adding a photo takes as many statements with many pending answers as with one', async () => {
  const { device, session } = await createSyncedSession();
  await answerRequiredQuestions(session, 'checklist-1');
  await saveValue(session, 'doors', 'yes', 'checklist-2');
  const countStatements = async (checklistId) => {
    device.beforeStatement = jest.fn();
    await attachPhoto(session, 'doors', checklistId);
    return device.beforeStatement.mock.calls.length;
  };

  expect(await countStatements('checklist-1')).toBe(await countStatements('checklist-2'));
});

test('a failed save leaves only the capture', async () => {
  const { device, session } = await createSyncedSession();
  const temporaryUri = device.createTemporaryFile(buildJpegBytes());
  device.beforeStatement = (sql) => sql === 'COMMIT' && Promise.reject(new Error('disk is full'));

  await expect(addPhoto(session, QUESTION_KEY, temporaryUri)).rejects.toThrow('disk is full');

  expect(listPhotoFiles(session)).toEqual([]);
  expect(listFiles(device.cacheDirectory)).toHaveLength(1);
});

test('an eleventh photo on a question is rejected', async () => {
  const { session } = await createSyncedSession();
  await Promise.all(range(10).map(() => attachPhoto(session, 'doors')));

  await expect(attachPhoto(session, 'doors')).rejects.toThrow(PhotoLimitError);
});

test('deleting an unsent photo leaves no item and no file', async () => {
  const { session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');

  await deletePhoto(session, photo);

  expect(await listOutboxItems(session)).toEqual([]);
  expect(listPhotoFiles(session)).toEqual([]);
});

test('deleting a photo whose metadata may have been sent queues photo_delete after it', async () => {
  const { server, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  server.interceptRequest = ({ path }) => path === '/outbox' && { status: 503, body: '' };
  await syncUntilIdle(session);

  await deletePhoto(session, photo);

  expect(await listOutboxItems(session)).toMatchObject([
    { kind: 'photo_meta' },
    { kind: 'photo_delete' },
  ]);
});

test("a teammate's photo cannot be deleted", async () => {
  const { server, session } = await createSyncedSession();
  const photo = server.addPhoto({ questionId: 'doors' });
  await session.sync.syncNow();

  await expect(deletePhoto(session, photo)).rejects.toThrow('not the current user');
});

test('deleting a photo that a pull has removed queues nothing', async () => {
  const { server, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  await syncUntilIdle(session);
  server.updateRecord('photos', photo.id, { deleted: true });
  await syncUntilIdle(session);

  await deletePhoto(session, photo);

  expect(await listOutboxItems(session)).toEqual([]);
});

test('retrying a photo whose upload has since succeeded leaves it uploaded', async () => {
  const { session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  await syncUntilIdle(session);

  await retryFailedPhoto(session, photo);

  expect(await getPhoto(session, photo.id)).toMatchObject({ uploadState: 'uploaded' });
});

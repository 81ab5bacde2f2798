import { range } from 'es-toolkit';

import { removeFailedPhoto } from '@/lib/photos/editPhotos';
import { listPhotos } from '@/lib/photos/photoRows';
import {
  answerRequiredQuestions,
  attachPhoto,
  CHECKLIST_ID,
  completeAndSubmit,
  getPhoto,
  listOutboxItems,
  readSyncStatus,
  submitCurrentAnswers,
  syncUntilIdle,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

function failUploads(server) {
  server.interceptRequest = ({ method }) => method === 'PUT' && { status: 503, body: '' };
}

async function failUploadFiveTimes(server, session) {
  failUploads(server);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await syncUntilIdle(session);
}

test('the metadata and the submit follow the bytes', async () => {
  const { server, session } = await createSyncedSession();
  await answerRequiredQuestions(session);
  await session.sync.syncNow();
  await attachPhoto(session, 'doors');
  await submitCurrentAnswers(session);
  server.requests.length = 0;

  await syncUntilIdle(session);

  const writes = server.requests.filter(({ method }) => method !== 'GET');
  expect(writes.map(({ method, body }) => body.kind ?? method)).toEqual([
    'PUT',
    'photo_meta',
    'submit',
  ]);
});

test('time spent offline uses no attempts', async () => {
  const { device, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  device.setOnline(false);

  await syncUntilIdle(session);

  expect(await getPhoto(session, photo.id)).toMatchObject({ uploadState: 'queued', attempts: 0 });
});

test('a lost connection costs only the two running uploads an attempt', async () => {
  const { server, device, session } = await createSyncedSession();
  await Promise.all(range(6).map(() => attachPhoto(session, 'doors')));
  server.interceptRequest = ({ method }) => method === 'PUT' && device.setOnline(false);

  await syncUntilIdle(session);

  const photos = await listPhotos(session.database, CHECKLIST_ID);
  expect(photos.filter(({ attempts }) => attempts > 0).length).toBeLessThanOrEqual(2);
});

test('five failures need attention', async () => {
  const { server, session } = await createSyncedSession();
  await attachPhoto(session, 'doors');

  await failUploadFiveTimes(server, session);

  expect(await readSyncStatus(session)).toEqual({ kind: 'needs_attention', count: 1 });
});

test('a photo with five failures recovers without a tap', async () => {
  const { server, session } = await createSyncedSession();
  jest.useFakeTimers();
  await attachPhoto(session, 'doors');
  await failUploadFiveTimes(server, session);

  server.interceptRequest = null;
  await jest.advanceTimersByTimeAsync(600_000);

  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

test('removing a failed photo withdraws the submit that waits for it', async () => {
  const { server, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  await completeAndSubmit(session);
  await failUploadFiveTimes(server, session);

  await removeFailedPhoto(session, photo);

  expect(await listOutboxItems(session)).toEqual([]);
});

test('a rejected upload rejects the photo with the reason', async () => {
  const { server, session } = await createSyncedSession();
  const photo = await attachPhoto(session, 'doors');
  const body = { photoId: photo.id, code: 'invalid_image', reason: 'The photo is damaged' };
  server.interceptRequest = ({ method }) => method === 'PUT' && { status: 422, body };

  await syncUntilIdle(session);

  expect((await getPhoto(session, photo.id)).rejectReason).toBe('The photo is damaged');
});

test('bytes that the server no longer holds are uploaded again', async () => {
  const { server, session } = await createSyncedSession();
  await attachPhoto(session, 'doors');
  server.rejectItem = () =>
    server.receivedItems.length === 1 && { code: 'photo_not_uploaded', reason: 'Not uploaded' };

  await syncUntilIdle(session);

  expect(server.requests.filter(({ method }) => method === 'PUT')).toHaveLength(2);
  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

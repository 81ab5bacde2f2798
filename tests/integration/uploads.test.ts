import { existsSync, rmSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { FAILED_PHOTO_ATTEMPT_COUNT } from '@/constants/limits';
import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { removeFailedPhoto } from '@/lib/photos/editPhotos';

import {
  completeAndSubmit,
  readSyncStatus,
  submitCurrentAnswers,
  syncUntilIdle,
} from '../support/session/sessionActions';
import { attachJpeg, attachJpegs, readPhotoHash } from '../support/stack/photos';
import { waitFor } from '../support/stack/polling';
import { fetchHistory, fetchPhotoHash, hasPhotoFile } from '../support/stack/serverState';
import { test } from '../support/stack/stackTest';

describe('fifty photos through a proxy that drops one response in five', () => {
  let photos;
  let rule;

  test.beforeEach(async ({ proxy, checklistId, session }) => {
    photos = [];
    for (const questionId of ['doors', 'filters', 'guard', 'amps', 'spare']) {
      photos.push(...(await attachJpegs(session, questionId, checklistId, 10)));
    }
    rule = proxy.addRule({ fault: { kind: 'drop_response' }, everyNth: 5 });
    await waitFor(async () => {
      await syncUntilIdle(session);
      expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
    });
  });

  test('arrive intact', async ({ stack }) => {
    for (const photo of photos) expect(await fetchPhotoHash(stack, photo.id)).toBe(photo.sha256);
    expect(rule.getAppliedCount()).toBeGreaterThanOrEqual(10);
  });

  test('are uploaded two at a time', ({ proxy }) => {
    expect(proxy.getPeakUploadCount()).toBe(2);
  });
});

test('one reconnect records a photo and a submit that were made offline', async ({
  stack,
  checklistId,
  session,
}) => {
  session.device.setOnline(false);
  session.sync.start();
  const photo = await attachJpeg(session, 'doors', checklistId);
  await completeAndSubmit(session, checklistId);

  session.device.setOnline(true);
  await session.sync.waitUntilIdle();

  expect(await fetchHistory(stack, checklistId)).toMatchObject({
    checklist: { status: 'submitted_recorded' },
    photos: [{ id: photo.id }],
  });
});

test("an upload that always fails does not block another checklist's submit", async ({
  stack,
  proxy,
  checklistId,
  otherChecklistId,
  session,
}) => {
  const photo = await attachJpeg(session, 'doors', checklistId);
  proxy.addRule({ pathPrefix: `/photos/${photo.id}`, fault: { kind: 'drop_request' } });
  await syncUntilIdle(session);

  await completeAndSubmit(session, otherChecklistId);
  await syncUntilIdle(session);

  expect((await fetchHistory(stack, otherChecklistId)).checklist.status).toBe('submitted_recorded');
  expect(await readSyncStatus(session)).toEqual({ kind: 'pending', count: 1 });
});

test('an upload that ends after 300 of 800 kB stores nothing until its retry', async ({
  stack,
  proxy,
  checklistId,
  session,
}) => {
  const photo = await attachJpeg(session, 'doors', checklistId, 800_000);
  const rule = proxy.addRule({
    method: 'PUT',
    fault: { kind: 'truncate_request', byteCount: 300_000 },
  });
  await syncUntilIdle(session);
  expect(hasPhotoFile(stack, photo.id)).toBe(false);

  rule.remove();
  await syncUntilIdle(session);

  expect(await fetchPhotoHash(stack, photo.id)).toBe(photo.sha256);
});

test('two uploads that a kill interrupted finish after the restart', async ({
  stack,
  proxy,
  checklistId,
  session,
}) => {
  const photos = await attachJpegs(session, 'doors', checklistId, 2);
  const rule = proxy.addRule({ method: 'PUT', fault: { kind: 'no_response' }, maxCount: 2 });
  await session.sync.syncNow();
  await waitFor(() => expect(rule.getAppliedCount()).toBe(2));

  await syncUntilIdle(await session.device.killAndRelaunch());

  for (const photo of photos) expect(await fetchPhotoHash(stack, photo.id)).toBe(photo.sha256);
});

describe('a photo after the cache is emptied and the document directory moves', () => {
  let photo;
  let relaunchedSession;

  test.beforeEach(async ({ checklistId, session }) => {
    photo = await attachJpeg(session, 'doors', checklistId);
    rmSync(session.device.cacheDirectory, { recursive: true });
    relaunchedSession = await session.device.killAndRelaunch();
    await syncUntilIdle(relaunchedSession);
  });

  test('is readable in the new directory', async ({ session }) => {
    expect(existsSync(session.device.documentDirectory)).toBe(false);
    expect(await readPhotoHash(relaunchedSession, photo.id)).toBe(photo.sha256);
  });

  test('is uploaded', async ({ stack }) => {
    expect(await fetchPhotoHash(stack, photo.id)).toBe(photo.sha256);
  });
});

test('an upload that the server removed as an orphan is uploaded again', async ({
  stack,
  proxy,
  serverDatabase,
  checklistId,
  session,
}) => {
  const photo = await attachJpeg(session, 'doors', checklistId);
  const rule = proxy.addRule({ pathPrefix: '/outbox', fault: { kind: 'drop_request' } });
  await syncUntilIdle(session);
  expect(hasPhotoFile(stack, photo.id)).toBe(true);
  await serverDatabase.query(
    "UPDATE photo_uploads SET stored_at = now() - interval '31 days' WHERE id = $1",
    [photo.id],
  );
  await stack.queueTask('bluetag.media.tasks.remove_orphaned_uploads');
  await waitFor(() => expect(hasPhotoFile(stack, photo.id)).toBe(false));

  rule.remove();
  await syncUntilIdle(session);

  expect(await fetchPhotoHash(stack, photo.id)).toBe(photo.sha256);
  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

describe('a photo whose file is missing while a submit waits for it', () => {
  let photo;

  test.beforeEach(async ({ checklistId, session }) => {
    photo = await attachJpeg(session, 'doors', checklistId);
    await completeAndSubmit(session, checklistId);
    await session.device.fileStore.deleteFile(photo.localUri);
    for (let count = 0; count < FAILED_PHOTO_ATTEMPT_COUNT; count += 1)
      await syncUntilIdle(session);
  });

  test('needs attention', async ({ session }) => {
    expect(await listAttentionGroups(session.database)).toMatchObject([
      { checklist: { status: 'submitted_pending' }, items: [{ photo: { id: photo.id } }] },
    ]);
  });

  test('can be removed, which allows a new submit', async ({ stack, checklistId, session }) => {
    await removeFailedPhoto(session, photo);
    await submitCurrentAnswers(session, checklistId);
    await syncUntilIdle(session);

    expect(await fetchHistory(stack, checklistId)).toMatchObject({
      checklist: { status: 'submitted_recorded' },
      photos: [],
    });
  });
});

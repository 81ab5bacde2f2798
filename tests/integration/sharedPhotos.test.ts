import { readFileSync } from 'node:fs';

import { noop } from 'es-toolkit';
import { decode } from 'jpeg-js';
import { describe, expect } from 'vitest';

import { listAttentionGroups } from '@/lib/outbox/listAttentionGroups';
import { downloadPhoto, downloadThumbnail } from '@/lib/photos/downloadMedia';

import { getPhoto } from '../support/session/sessionActions';
import { attachJpeg, attachJpegs, readPhotoHash } from '../support/stack/photos';
import { fetchHistory, fetchPhotoHash } from '../support/stack/serverState';
import { test } from '../support/stack/stackTest';
import { syncInOrder } from '../support/stack/syncActions';

describe("a teammate's photo", () => {
  let photo;

  test.beforeEach(async ({ checklistId, session, teammate }) => {
    photo = await attachJpeg(teammate, 'doors', checklistId);
    await syncInOrder(teammate, session);
  });

  test('is pulled without its bytes', async ({ session, teammate }) => {
    expect(await getPhoto(session, photo.id)).toMatchObject({
      takenBy: teammate.user.id,
      capturedAt: photo.capturedAt,
      localUri: null,
    });
  });

  test('is downloaded on view and kept', async ({ session }) => {
    await downloadPhoto(session, await getPhoto(session, photo.id));

    const relaunchedSession = await session.device.killAndRelaunch();
    expect(await readPhotoHash(relaunchedSession, photo.id)).toBe(photo.sha256);
  });

  test('has a thumbnail that decodes', async ({ session }) => {
    await downloadThumbnail(session, await getPhoto(session, photo.id));

    const { thumbnailUri } = await getPhoto(session, photo.id);
    const bytes = readFileSync(new URL(session.device.fileStore.getUri(thumbnailUri)));
    expect(decode(bytes).width).toBeGreaterThan(0);
  });

  test('is unchanged by an upload of other bytes under its id', async ({
    stack,
    checklistId,
    session,
  }) => {
    const otherPhoto = await attachJpeg(session, 'doors', checklistId);

    const rejection = await session.api.uploadPhoto({ ...otherPhoto, id: photo.id }, noop);

    expect(rejection).toMatchObject({ code: 'photo_id_conflict' });
    expect(await fetchPhotoHash(stack, photo.id)).toBe(photo.sha256);
  });
});

describe('of twelve photos that two users add to one question', () => {
  test.beforeEach(async ({ checklistId, session, teammate }) => {
    await attachJpegs(teammate, 'doors', checklistId, 6);
    await attachJpegs(session, 'doors', checklistId, 6);
    await syncInOrder(teammate, session);
  });

  test('the server stores ten', async ({ stack, checklistId }) => {
    expect((await fetchHistory(stack, checklistId)).photos).toHaveLength(10);
  });

  test('the two rejected ones stay viewable', async ({ session }) => {
    const [{ rejection, items }] = await listAttentionGroups(session.database);

    expect(rejection.code).toBe('photo_limit_reached');
    expect(items).toHaveLength(2);
    for (const { photo } of items) {
      expect(await readPhotoHash(session, photo.id)).toBe(photo.sha256);
    }
  });
});

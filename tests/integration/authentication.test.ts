import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

import { describe, expect } from 'vitest';

import { createApiClient } from '@/dev/stack';
import { getAnswers } from '@/lib/answers/answerRows';
import { listPhotos } from '@/lib/photos/photoRows';

import {
  getPhoto,
  readSyncStatus,
  saveNote,
  saveValue,
  syncUntilIdle,
} from '../support/session/sessionActions';
import { attachJpeg } from '../support/stack/photos';
import { waitFor } from '../support/stack/polling';
import { addMember } from '../support/stack/projects';
import { fetchHistory } from '../support/stack/serverState';
import { test } from '../support/stack/stackTest';
import { listRequests, runBeforeNextResponse } from '../support/stack/syncActions';
import { expireAccessToken, expireSession, getTokens } from '../support/stack/tokens';

/** Sends the whole body before it reads the response, like Android's client and unlike fetch. */
async function uploadBeforeReading(fileStore, path, { url, headers }) {
  const bytes = readFileSync(new URL(fileStore.getUri(path)));
  const upload = request(url, { method: 'PUT', headers }).end(bytes);
  const [[response]] = await Promise.all([once(upload, 'response'), once(upload, 'finish')]);
  return { status: response.statusCode, body: await text(response) };
}

test('an expired access token is refreshed without a sign-in', async ({
  stack,
  checklistId,
  session,
}) => {
  await saveValue(session, 'doors', 'yes', checklistId);
  await expireAccessToken(stack, session);

  await syncUntilIdle(session);

  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

test('a refresh whose response is lost can be repeated', async ({ stack, proxy, session }) => {
  await expireAccessToken(stack, session);
  proxy.addRule({ pathPrefix: '/auth/refresh', fault: { kind: 'drop_response' }, maxCount: 1 });
  await syncUntilIdle(session);

  await syncUntilIdle(session);

  expect(listRequests(proxy, '/auth/refresh')).toMatchObject([{ status: null }, { status: 200 }]);
  expect(session.sync.getState().failure).toBeNull();
});

test('two uploads and a push that get 401 together share one refresh', async ({
  stack,
  proxy,
  checklistId,
  session,
}) => {
  await attachJpeg(session, 'doors', checklistId);
  await attachJpeg(session, 'filters', checklistId);
  const allRequestsRejected = Promise.withResolvers<void>();
  let rejectedCount = 0;
  // The token expires between the pull and the uploads. Each 401 then waits for the other two.
  runBeforeNextResponse(session, '/sync', async () => {
    await expireAccessToken(stack, session);
    session.device.interceptRequest = async (_path, sendRequest) => {
      const response = await sendRequest();
      if (response.status === 401) rejectedCount += 1;
      if (rejectedCount === 3) allRequestsRejected.resolve();
      await allRequestsRejected.promise;
      return response;
    };
  });
  await session.sync.syncNow();
  await saveValue(session, 'doors', 'yes', checklistId);

  await syncUntilIdle(session);

  expect(rejectedCount).toBe(3);
  expect(listRequests(proxy, '/auth/refresh')).toHaveLength(1);
  expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
});

test('a 5 MB upload whose token has expired succeeds without a failed attempt', async ({
  stack,
  project,
  checklistId,
  createSyncedSession,
}) => {
  // The fault proxy reads the whole body, which would hide a connection reset by gunicorn.
  const session = await createSyncedSession(await addMember(stack, project.id), {
    apiUrl: stack.apiUrl,
  });
  const { fileStore } = session.device;
  fileStore.uploadFile = (path, options) => uploadBeforeReading(fileStore, path, options);
  const photo = await attachJpeg(session, 'doors', checklistId, 5_000_000);
  runBeforeNextResponse(session, '/sync', () => expireAccessToken(stack, session));

  await syncUntilIdle(session);

  expect(await getPhoto(session, photo.id)).toMatchObject({ uploadState: 'uploaded', attempts: 0 });
});

describe('signing out', () => {
  test('revokes both tokens', async ({ stack, session }) => {
    const { accessToken, refreshToken } = await getTokens(session);

    await session.device.sessionManager.signOut({ discardChanges: false });

    await waitFor(() =>
      expect(createApiClient(stack.apiUrl, accessToken).GET('/sync')).rejects.toThrow(
        'returned 401',
      ),
    );
    await expect(createApiClient(stack.apiUrl, refreshToken).POST('/auth/refresh')).rejects.toThrow(
      'returned 401',
    );
  });

  test("leaves the user's other device signed in", async ({
    proxy,
    session,
    createSyncedSession,
  }) => {
    const otherSession = await createSyncedSession(session.user);

    await session.device.sessionManager.signOut({ discardChanges: false });
    await waitFor(() =>
      expect(listRequests(proxy, '/auth/sign-out')).toMatchObject([{ status: 204 }]),
    );

    await syncUntilIdle(otherSession);
    expect(otherSession.sync.getState().failure).toBeNull();
  });
});

describe('three changes of a user whose session has expired', () => {
  test.beforeEach(async ({ stack, checklistId, session }) => {
    await saveValue(session, 'doors', 'no', checklistId);
    await saveNote(session, 'doors', 'Gasket is torn', checklistId);
    await attachJpeg(session, 'doors', checklistId);
    await expireSession(stack, session);
    await syncUntilIdle(session);
  });

  test('are not shown to a second user of the device', async ({
    stack,
    project,
    checklistId,
    session,
  }) => {
    const secondSession = await session.device.signIn((await addMember(stack, project.id)).email);
    await syncUntilIdle(secondSession);

    expect(await getAnswers(secondSession.database, checklistId)).toEqual({});
    expect(await listPhotos(secondSession.database, checklistId)).toEqual([]);
  });

  test('are not sent by a second user of the device', async ({
    stack,
    project,
    checklistId,
    session,
  }) => {
    await syncUntilIdle(await session.device.signIn((await addMember(stack, project.id)).email));

    expect(await fetchHistory(stack, checklistId)).toMatchObject({ revisions: [], photos: [] });
  });

  test('are sent when their author signs in after a second user', async ({
    stack,
    project,
    checklistId,
    session,
  }) => {
    const { device, user } = session;
    await syncUntilIdle(await device.signIn((await addMember(stack, project.id)).email));

    await syncUntilIdle(await device.signIn(user.email));

    expect(await fetchHistory(stack, checklistId)).toMatchObject({
      revisions: [{ authorId: user.id }, { authorId: user.id }],
      photos: [{ takenBy: user.id }],
    });
  });
});

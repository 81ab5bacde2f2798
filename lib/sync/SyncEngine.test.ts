import { REQUEST_TIMEOUT_MS } from '@/lib/api/timeout';
import { SIGN_IN_CODE } from '@/tests/support/fakeServer/fakeServer';
import { USER } from '@/tests/support/fakeServer/records';
import {
  attachPhoto,
  CHECKLIST_ID,
  getAnswer,
  readSyncStatus,
  saveNote,
  saveValue,
  syncUntilIdle,
} from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

async function createStartedSession() {
  const fixture = await createSyncedSession();
  jest.useFakeTimers();
  fixture.session.sync.start();
  await fixture.session.sync.waitUntilIdle();
  fixture.server.requests.length = 0;
  return fixture;
}

function failAllRequests(server) {
  server.interceptRequest = () => Promise.reject(new TypeError('Network request failed'));
}

describe('triggers', () => {
  test('an edit is sent without a further action', async () => {
    const { server, session } = await createStartedSession();

    await saveValue(session, 'doors', 'yes');
    await session.sync.waitUntilIdle();

    expect(server.receivedItems).toHaveLength(1);
  });

  test('an edit during the pull is sent without a further action', async () => {
    const { server, session } = await createStartedSession();
    server.interceptRequest = () => saveValue(session, 'doors', 'yes');

    await syncUntilIdle(session);

    expect(server.receivedItems).toHaveLength(1);
  });

  test('a reconnect skips the retry delay', async () => {
    const { server, device, session } = await createStartedSession();
    device.setOnline(false);
    await saveValue(session, 'doors', 'yes');
    await session.sync.waitUntilIdle();

    device.setOnline(true);
    await session.sync.waitUntilIdle();

    expect(server.receivedItems).toHaveLength(1);
  });

  test("a live update pulls a teammate's answer", async () => {
    const { server, device, session } = await createStartedSession();
    server.addAnswer({ questionId: 'doors', content: 'no' });

    device.emitLiveUpdate();
    await session.sync.waitUntilIdle();

    expect((await getAnswer(session, 'doors')).value).toBe('no');
  });

  test('the live connection is opened again after a new sign-in', async () => {
    const { device, session, sessionManager } = await createSyncedSession();
    const calls = [];
    device.createLiveConnection = () => ({
      connect: () => calls.push('connect'),
      disconnect: () => calls.push('disconnect'),
    });
    session.sync.start();
    await session.sync.waitUntilIdle();

    await sessionManager.signIn(session.user.email, SIGN_IN_CODE);

    expect(calls).toEqual(['connect', 'disconnect', 'connect']);
  });

  test('several triggers during a run cause one more run', async () => {
    const { server, session } = await createStartedSession();

    await Promise.all([1, 2, 3, 4].map(() => session.sync.syncNow()));

    expect(server.requests).toHaveLength(2);
  });
});

describe('retries', () => {
  test('follow 5 s, 30 s and 2 min, and then every 10 min', async () => {
    const { server, session } = await createStartedSession();
    const requestTimes = [];
    server.interceptRequest = () => {
      requestTimes.push(Date.now());
      throw new TypeError('Network request failed');
    };

    await session.sync.syncNow();
    await jest.advanceTimersByTimeAsync(1_400_000);

    const delays = requestTimes.slice(1).map((time, index) => time - requestTimes[index]);
    expect(delays).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
  });

  test('an edit does not skip the delay', async () => {
    const { server, session } = await createStartedSession();
    failAllRequests(server);
    await session.sync.syncNow();

    await saveValue(session, 'doors', 'yes');
    await session.sync.waitUntilIdle();

    expect(server.requests).toHaveLength(1);
  });

  test('a request that is never answered times out and is retried', async () => {
    const { server, session } = await createStartedSession();
    server.interceptRequest = () => server.requests.length === 1 && new Promise(() => {});

    await saveValue(session, 'doors', 'yes');
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 5_000);

    expect(await readSyncStatus(session)).toEqual({ kind: 'synced' });
  });
});

describe('error reports', () => {
  test('being offline is not reported', async () => {
    const { server, device, session } = await createStartedSession();
    failAllRequests(server);

    await session.sync.syncNow();

    expect(device.errorReports).toEqual([]);
  });

  test('hold no answer, note, email address or photo', async () => {
    const { server, device, session } = await createSyncedSession();
    await saveValue(session, 'amps', 'private answer');
    await saveNote(session, 'doors', 'private note\n    at the roof', 'checklist-2');
    const photo = await attachPhoto(session, 'doors', CHECKLIST_ID, Buffer.from('private photo'));
    const message = `private answer, private note\n    at the roof, private photo, ${USER.email}`;
    server.interceptRequest = ({ method }) =>
      method !== 'GET' && { status: 500, body: { code: message, reason: message } };
    await syncUntilIdle(session);
    device.beforeStatement = () => Promise.reject(new Error(message));
    await session.sync.syncNow();

    expect(new Set(device.errorReports.map(({ code }) => code))).toEqual(
      new Set(['outbox_item_failed', 'photo_upload_failed', 'sync_failed']),
    );
    expect(JSON.stringify(device.errorReports)).not.toMatch(
      new RegExp(`private |the roof|${USER.email}|${photo.localUri}`),
    );
  });
});

import { basename } from 'node:path';

import { USER_MIGRATIONS } from '@/lib/database/migrations';
import { listProjects } from '@/lib/projects/listProjects';
import { listFiles } from '@/tests/support/device/nodeFileStore';
import { SIGN_IN_CODE } from '@/tests/support/fakeServer/fakeServer';
import { TEAMMATE, USER } from '@/tests/support/fakeServer/records';
import { getAnswer, readSyncStatus, saveValue } from '@/tests/support/session/sessionActions';
import { createSyncedSession, openSessionManager } from '@/tests/support/session/testSession';

describe('launch', () => {
  test('opens the projects offline while the token store throws', async () => {
    const { device, sessionManager } = await createSyncedSession();
    await sessionManager.close();
    device.setOnline(false);
    device.tokenStore.getTokens = () => Promise.reject(new Error('keychain is locked'));

    const session = await openSessionManager(device).getSession();
    await session.sync.syncNow();

    expect(await listProjects(session.database)).toMatchObject([{ name: 'Harbor Clinic' }]);
    expect(session.sync.getState().failure).not.toBe('session_expired');
  });

  test('the screens and the background task share one session', async () => {
    const { device, sessionManager } = await createSyncedSession();
    await sessionManager.close();
    const restartedManager = openSessionManager(device);

    const [first, second] = await Promise.all([1, 2].map(() => restartedManager.getSession()));

    expect(first).toBe(second);
  });
});

describe('after an update that adds a migration', () => {
  afterEach(() => USER_MIGRATIONS.pop());

  test('a background task that runs first migrates, and then syncs', async () => {
    const { server, device, session, sessionManager } = await createSyncedSession();
    await saveValue(session, 'doors', 'yes');
    await sessionManager.close();
    USER_MIGRATIONS.push("UPDATE outbox SET entityId = 'migrated';");

    await openSessionManager(device).runBackgroundSync();

    expect(server.receivedItems).toMatchObject([{ entityId: 'migrated' }]);
  });
});

describe('tokens', () => {
  test('requests that get 401 together share one refresh', async () => {
    const { server, session } = await createSyncedSession();
    server.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => session.api.getSyncPage(null)));

    expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  test('a rejected refresh expires the session and leaves the outbox pending', async () => {
    const { server, session } = await createSyncedSession();
    await saveValue(session, 'doors', 'yes');
    server.expireSessions();

    await session.sync.syncNow();

    expect(session.sync.getState().failure).toBe('session_expired');
    expect(await readSyncStatus(session)).toEqual({ kind: 'pending', count: 1 });
  });

  test('missing tokens do not expire the session while offline', async () => {
    const { device, sessionManager } = await createSyncedSession();
    await sessionManager.close();
    await device.tokenStore.deleteTokens(USER.id);
    device.setOnline(false);
    const session = await openSessionManager(device).getSession();

    await session.sync.syncNow();

    expect(session.sync.getState().failure).toBe('network');
  });
});

describe('a second user', () => {
  async function switchToTeammate() {
    const fixture = await createSyncedSession();
    await saveValue(fixture.session, 'doors', 'yes');
    return {
      ...fixture,
      session: await fixture.sessionManager.signIn(TEAMMATE.email, SIGN_IN_CODE),
    };
  }

  test("neither sees nor sends the first user's change", async () => {
    const { server, session } = await switchToTeammate();

    await session.sync.syncNow();

    expect(await getAnswer(session, 'doors')).toBeUndefined();
    expect(server.receivedItems).toEqual([]);
  });

  test("leaves the first user's session usable when the token store fails", async () => {
    const { device, session, sessionManager } = await createSyncedSession();
    device.tokenStore.setTokens = () => Promise.reject(new Error('keychain is locked'));
    await expect(sessionManager.signIn(TEAMMATE.email, SIGN_IN_CODE)).rejects.toThrow('keychain');

    await saveValue(session, 'doors', 'yes');

    expect((await getAnswer(session, 'doors')).value).toBe('yes');
  });

  test('is told whose changes are on the device', async () => {
    const { sessionManager } = await switchToTeammate();

    expect(await sessionManager.listInactiveAccounts()).toEqual([{ ...USER, unsyncedCount: 1 }]);
  });

  test("signs out without deleting the first user's change", async () => {
    const { server, sessionManager } = await switchToTeammate();
    await sessionManager.signOut({ discardChanges: true });

    const session = await sessionManager.signIn(USER.email, SIGN_IN_CODE);
    await session.sync.syncNow();

    expect(server.receivedItems).toHaveLength(1);
  });
});

describe('sign-out', () => {
  test('is rejected while a change is unsynced', async () => {
    const { session, sessionManager } = await createSyncedSession();
    await saveValue(session, 'doors', 'yes');

    await expect(sessionManager.signOut({ discardChanges: false })).rejects.toThrow(
      'unsyncedCount is 1',
    );
  });

  test("deletes the user's database, files and tokens", async () => {
    const { device, sessionManager } = await createSyncedSession();

    await sessionManager.signOut({ discardChanges: false });
    await sessionManager.close();

    expect(listFiles(device.directory).map((path) => basename(path))).toEqual(['accounts.db']);
    expect(await device.tokenStore.getTokens(USER.id)).toBeNull();
  });

  test('revokes the session on the server', async () => {
    const { server, sessionManager } = await createSyncedSession();

    await sessionManager.signOut({ discardChanges: false });

    expect(server.requests).toMatchObject([{ path: '/auth/sign-out' }]);
  });
});

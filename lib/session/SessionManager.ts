import { Mutex } from 'async-mutex';

import { verifySignInCode } from '@/lib/api/authApi';
import type { Account } from '@/lib/api/types';
import {
  activateAccount,
  deleteAccount,
  getActiveAccount,
  type InactiveAccount,
  listInactiveAccounts,
  openAccountsDatabase,
} from '@/lib/auth/accounts';
import type { Database } from '@/lib/database/Database';
import type { Device, Tokens } from '@/lib/device/Device';
import { getSyncCounts } from '@/lib/sync/syncStatus';

import { openUserSession, type UserSession } from './UserSession';

/** Owns the one open session, which the screens and the background task share. */
export interface SessionManager {
  /** Opens the stored user's data on the first call. Returns null if nobody is signed in. */
  getSession(): Promise<UserSession | null>;
  /** Keeps the open session for the same user. For another user, it closes it and keeps its data. */
  signIn(email: string, code: string): Promise<UserSession>;
  /** Deletes the user's data. Throws if that includes changes, unless `discardChanges` is true. */
  signOut(options: { discardChanges: boolean }): Promise<void>;
  listInactiveAccounts(): Promise<InactiveAccount[]>;
  /** Returns whether the sync succeeded. */
  runBackgroundSync(): Promise<boolean>;
  close(): Promise<void>;
}

export function createSessionManager(device: Device): SessionManager {
  const mutex = new Mutex();
  let accountsDatabase: Database | null = null;
  let openSession: UserSession | null = null;

  async function getAccountsDatabase(): Promise<Database> {
    accountsDatabase ??= await openAccountsDatabase(device);
    return accountsDatabase;
  }

  async function getSession(): Promise<UserSession | null> {
    if (openSession) return openSession;
    const account = await getActiveAccount(await getAccountsDatabase());
    openSession = account && (await openUserSession(device, account));
    return openSession;
  }

  async function closeSession(): Promise<void> {
    await openSession?.close();
    openSession = null;
  }

  async function getUnsyncedCount(): Promise<number> {
    const session = await getSession();
    return session ? (await getSyncCounts(session.database)).unsyncedCount : 0;
  }

  /** The previous session closes last, so that it stays usable if any step fails. */
  async function switchUser(user: Account, tokens: Tokens): Promise<UserSession> {
    const session = await openUserSession(device, user);
    try {
      await session.setTokens(tokens);
      await activateAccount(await getAccountsDatabase(), user, await getUnsyncedCount());
    } catch (error) {
      await session.close();
      throw error;
    }
    await closeSession();
    openSession = session;
    return session;
  }

  return {
    getSession: () => mutex.runExclusive(getSession),

    async signIn(email, code) {
      const { user, ...tokens } = await verifySignInCode(device, email, code);
      return mutex.runExclusive(async () => {
        const session = await getSession();
        if (session?.user.id !== user.id) return switchUser(user, tokens);
        await session.setTokens(tokens);
        return session;
      });
    },

    signOut: ({ discardChanges }) =>
      mutex.runExclusive(async () => {
        const unsyncedCount = await getUnsyncedCount();
        if (unsyncedCount > 0 && !discardChanges) {
          throw new Error(`discardChanges is false, but unsyncedCount is ${unsyncedCount}`);
        }
        const session = openSession;
        if (!session) return;
        openSession = null;
        await session.destroy();
        await deleteAccount(await getAccountsDatabase(), session.user.id);
      }),

    listInactiveAccounts: () =>
      mutex.runExclusive(async () => listInactiveAccounts(await getAccountsDatabase())),

    async runBackgroundSync() {
      const session = await mutex.runExclusive(getSession);
      if (!session) return true;
      await session.sync.syncNow();
      await session.sync.waitUntilIdle();
      return session.sync.getState().failure === null;
    },

    close: () =>
      mutex.runExclusive(async () => {
        await closeSession();
        await accountsDatabase?.close();
        accountsDatabase = null;
      }),
  };
}

import { noop } from 'es-toolkit';
import mitt from 'mitt';

import { revokeSession } from '@/lib/api/authApi';
import { createSyncApi } from '@/lib/api/SyncApi';
import { createTokenManager } from '@/lib/api/TokenManager';
import type { Account } from '@/lib/api/types';
import { openDatabase } from '@/lib/database/Database';
import { USER_MIGRATIONS } from '@/lib/database/migrations';
import type { Device, Tokens } from '@/lib/device/Device';
import { createSyncEngine, type SyncEngine } from '@/lib/sync/SyncEngine';
import { requeueInterruptedUploads } from '@/lib/sync/uploadPhoto';

import type { UserContext } from './UserContext';

export interface UserSession extends UserContext {
  sync: SyncEngine;
  setTokens(tokens: Tokens): Promise<void>;
  /** Cancels all requests and closes the database. The user's data stays on the device. */
  close(): Promise<void>;
  /** Closes the session and deletes the user's tokens, files and database. */
  destroy(): Promise<void>;
}

/** Opens one user's data. It makes no request and reads no token. */
export async function openUserSession(device: Device, user: Account): Promise<UserSession> {
  const databaseFileName = `user-${user.id}.db`;
  const database = await openDatabase(device.sqlite, databaseFileName, USER_MIGRATIONS);
  // Only the displayed state depends on this write, so a full disk must not prevent the open.
  await requeueInterruptedUploads(database).catch(noop);
  const cancelController = new AbortController();
  const tokenManager = createTokenManager(device, user.id, cancelController.signal);
  const context: UserContext = {
    user,
    device,
    database,
    api: createSyncApi(device, tokenManager, cancelController.signal),
    events: mitt(),
    mediaDirectory: `media/${user.id}`,
  };
  const sync = createSyncEngine(context, tokenManager);

  async function closeSession(): Promise<void> {
    if (cancelController.signal.aborted) return;
    cancelController.abort();
    await sync.stop();
    await database.close();
  }

  async function destroySession(): Promise<void> {
    await closeSession();
    // Signing out works offline, so revocation is best effort.
    const tokens = await tokenManager.getTokens().catch(() => null);
    if (tokens) revokeSession(device, tokens.refreshToken).catch(noop);
    await device.tokenStore.deleteTokens(user.id);
    await device.sqlite.deleteDatabase(databaseFileName);
    await device.fileStore.deleteDirectory(context.mediaDirectory);
  }

  return {
    ...context,
    sync,
    async setTokens(tokens) {
      await tokenManager.setTokens(tokens);
      sync.handleSignIn();
    },
    close: closeSession,
    destroy: destroySession,
  };
}

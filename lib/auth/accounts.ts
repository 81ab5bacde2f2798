import type { Account } from '@/lib/api/types';
import { type Database, openDatabase, type Queryable } from '@/lib/database/Database';
import { ACCOUNTS_MIGRATIONS } from '@/lib/database/migrations';
import type { Device } from '@/lib/device/Device';

/** A user who was replaced by another one and still has changes on this device. */
export interface InactiveAccount extends Account {
  unsyncedCount: number;
}

/** The accounts database lists the users who have data on this device. It holds no tokens. */
export function openAccountsDatabase(device: Device): Promise<Database> {
  return openDatabase(device.sqlite, 'accounts.db', ACCOUNTS_MIGRATIONS);
}

export async function getActiveAccount(database: Queryable): Promise<Account | null> {
  const [account] = await database.query<Account>(
    'SELECT id, email, displayName FROM accounts WHERE isActive',
  );
  return account ?? null;
}

export function listInactiveAccounts(database: Queryable): Promise<InactiveAccount[]> {
  return database.query(
    `SELECT id, email, displayName, unsyncedCount FROM accounts
     WHERE NOT isActive AND unsyncedCount > 0 ORDER BY displayName`,
  );
}

export function activateAccount(
  database: Database,
  { id, email, displayName }: Account,
  previousUnsyncedCount: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.query('UPDATE accounts SET isActive = 0, unsyncedCount = ? WHERE isActive', [
      previousUnsyncedCount,
    ]);
    await transaction.query(
      'REPLACE INTO accounts (id, email, displayName, isActive) VALUES (?, ?, ?, 1)',
      [id, email, displayName],
    );
  });
}

export async function deleteAccount(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM accounts WHERE id = ?', [userId]);
}

import type { UserRecord } from '@/lib/api/types';
import type { Queryable } from '@/lib/database/Database';

/** Maps the id of each current or former teammate to their display name. */
export async function getUserNames(database: Queryable): Promise<Record<string, string>> {
  const users = await database.query<UserRecord>('SELECT id, displayName FROM users');
  return Object.fromEntries(users.map(({ id, displayName }) => [id, displayName]));
}

import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import type { SqliteConnection, SqliteDriver, SqlValue } from '@/lib/device/SqliteDriver';

/** Either the database or one of its transactions. */
export type Queryable = Pick<SqliteConnection, 'query'>;

export interface Database extends Queryable {
  /** Resolves after a durable commit. `callback` must use `transaction`, or it deadlocks. */
  runTransaction<Result>(callback: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

// With these settings a committed transaction survives a power loss. temp_store repeats
// expo-sqlite's default, so that every driver keeps statement journals in memory. cache_size is
// 8 MB, because applying one sync page modifies more database pages than the default 2 MB holds.
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -8000;`;

/**
 * Opens and migrates a database. All calls share one connection behind a first-in, first-out
 * mutex, so no statement ever runs inside another caller's transaction.
 */
export async function openDatabase(
  driver: SqliteDriver,
  fileName: string,
  migrations: string[],
): Promise<Database> {
  const connection = await driver.openDatabase(fileName);
  try {
    await connection.execute(CONNECTION_PRAGMAS);
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  return {
    query: (sql, parameters) => mutex.runExclusive(() => connection.query(sql, parameters)),
    runTransaction: (callback) => mutex.runExclusive(() => runTransaction(connection, callback)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

async function runTransaction<Result>(
  connection: SqliteConnection,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await callback(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await connection.isInTransaction()) await connection.execute('ROLLBACK');
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection, migrations: string[]): Promise<void> {
  const { user_version: version } = await queryOne<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new Error(`database version is ${version}; the maximum is ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await runTransaction(connection, () =>
      connection.execute(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
  const isUpgraded = version > 0 && version < migrations.length;
  // This only releases the space of rebuilt tables, so a full disk must not prevent the open.
  if (isUpgraded) await connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);').catch(noop);
}

/** Runs a query that must return a row. */
export async function queryOne<Row>(
  database: Queryable,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await database.query<Row>(sql, parameters);
  if (!row) throw new Error(`query returned no row: ${sql}`);
  return row;
}

import { noop } from 'es-toolkit';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqliteDriver, SqlValue } from '@/lib/device/SqliteDriver';

async function openDatabase(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);

  // A statement has one cursor. Reuse is safe because lib/ serializes calls and `query` reads every
  // row. expo-sqlite resets a statement before each run and finalizes all of them on close.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function runQuery<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      const result = await statement.executeAsync<Row>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      // SQLite repeats a statement's last error when it is reset or finalized, so it is not reused.
      statementsBySql.delete(sql);
      await statement.finalizeAsync().catch(noop);
      throw error;
    }
  }

  return {
    query: runQuery,
    execute: (sql) => database.execAsync(sql),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}

export const sqlite: SqliteDriver = { openDatabase, deleteDatabase: deleteDatabaseAsync };

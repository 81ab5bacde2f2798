import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { memoize } from 'es-toolkit';

import type { SqliteDriver, SqlValue } from '@/lib/device/SqliteDriver';

/** `beforeStatement` can record a statement, delay it, or make it fail by throwing. */
export function createNodeSqliteDriver(
  directory: string,
  beforeStatement?: (sql: string) => void | Promise<void>,
): SqliteDriver {
  return {
    async openDatabase(fileName) {
      const database = new DatabaseSync(join(directory, fileName));
      const getStatement = memoize((sql: string) => database.prepare(sql));
      return {
        async execute(sql) {
          await beforeStatement?.(sql);
          database.exec(sql);
        },
        async query<Row>(sql: string, parameters: SqlValue[] = []) {
          await beforeStatement?.(sql);
          // node:sqlite returns rows without a prototype, and expo-sqlite returns plain objects.
          return Array.from(getStatement(sql).all(...parameters), (row) => ({ ...row }) as Row);
        },
        isInTransaction: async () => database.isTransaction,
        close: async () => database.close(),
      };
    },
    async deleteDatabase(fileName) {
      rmSync(join(directory, fileName));
    },
  };
}

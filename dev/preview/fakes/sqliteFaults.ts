import type { SqliteConnection, SqliteDriver, SqlValue } from '@/lib/device/SqliteDriver';

import { getSettings } from '../previewSettings';

/** Uses `PRAGMA query_only`, so that SQLite itself fails the writes and reads keep working. */
function addWriteFault(connection: SqliteConnection): SqliteConnection {
  let isReadOnly = false;

  async function applyWriteFault(): Promise<void> {
    if (isReadOnly === getSettings().shouldFailDatabaseWrites) return;
    isReadOnly = !isReadOnly;
    await connection.execute(`PRAGMA query_only = ${isReadOnly}`);
  }

  return {
    ...connection,
    async execute(sql) {
      await applyWriteFault();
      return connection.execute(sql);
    },
    async query<Row>(sql: string, parameters?: SqlValue[]) {
      await applyWriteFault();
      return connection.query<Row>(sql, parameters);
    },
  };
}

export function addSqliteFaults(driver: SqliteDriver): SqliteDriver {
  return {
    ...driver,
    async openDatabase(fileName) {
      if (getSettings().shouldFailDatabaseOpen) {
        throw new Error(`cannot open ${fileName}: shouldFailDatabaseOpen is set`);
      }
      return addWriteFault(await driver.openDatabase(fileName));
    },
  };
}

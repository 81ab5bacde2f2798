import { createFakeDevice } from '@/tests/support/device/fakeDevice';
import { createFakeServer } from '@/tests/support/fakeServer/fakeServer';

import { openDatabase } from './Database';

const FIRST_MIGRATION = 'CREATE TABLE items (name TEXT);';
const SECOND_MIGRATION = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 7;';

let device;
beforeEach(() => {
  device = createFakeDevice(createFakeServer());
});
afterEach(() => device.deleteAllFiles());

async function queryWithMigrations(migrations, sql) {
  const database = await openDatabase(device.sqlite, 'test.db', migrations);
  return database.query(sql).finally(database.close);
}

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['fullfsync', 1],
])('sets %s to %s', async (pragma, expected) => {
  expect(await queryWithMigrations([], `PRAGMA ${pragma}`)).toEqual([{ [pragma]: expected }]);
});

test('applies only the new migrations and keeps the rows', async () => {
  await queryWithMigrations([FIRST_MIGRATION], "INSERT INTO items VALUES ('pump')");

  const rows = await queryWithMigrations(
    [FIRST_MIGRATION, SECOND_MIGRATION],
    'SELECT * FROM items',
  );

  expect(rows).toEqual([{ name: 'pump', size: 7 }]);
});

test('an upgrade releases the pages of a dropped table', async () => {
  await queryWithMigrations([FIRST_MIGRATION], "INSERT INTO items VALUES ('pump')");

  const rows = await queryWithMigrations(
    [FIRST_MIGRATION, 'DROP TABLE items;'],
    'PRAGMA freelist_count',
  );

  expect(rows).toEqual([{ freelist_count: 0 }]);
});

test('an upgraded database opens although VACUUM fails', async () => {
  await queryWithMigrations([FIRST_MIGRATION], "INSERT INTO items VALUES ('pump')");
  device.beforeStatement = (sql) => {
    if (sql.includes('VACUUM')) throw new Error('database or disk is full');
  };

  const rows = await queryWithMigrations(
    [FIRST_MIGRATION, SECOND_MIGRATION],
    'SELECT name FROM items',
  );

  expect(rows).toEqual([{ name: 'pump' }]);
});

test('a failed migration leaves the previous version intact', async () => {
  await queryWithMigrations([FIRST_MIGRATION], "INSERT INTO items VALUES ('pump')");
  const migrations = [FIRST_MIGRATION, 'DELETE FROM items; INVALID SQL;'];
  await expect(queryWithMigrations(migrations, 'SELECT 1')).rejects.toBeDefined();

  const rows = await queryWithMigrations([FIRST_MIGRATION], 'SELECT * FROM items');

  expect(rows).toEqual([{ name: 'pump' }]);
});

test('rejects a database that a later release wrote', async () => {
  await queryWithMigrations([FIRST_MIGRATION, SECOND_MIGRATION], 'SELECT 1');

  await expect(queryWithMigrations([FIRST_MIGRATION], 'SELECT 1')).rejects.toThrow(
    'database version is 2; the maximum is 1',
  );
});

test("a rollback does not undo another caller's concurrent write", async () => {
  const database = await openDatabase(device.sqlite, 'test.db', [FIRST_MIGRATION]);

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.query("INSERT INTO items VALUES ('rolled back')");
      throw new Error('transaction failed');
    }),
    database.query("INSERT INTO items VALUES ('committed')"),
  ]);

  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
  await database.close();
});

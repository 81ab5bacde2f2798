import type { RenderedApp } from './renderApp';

/** Makes each SQL statement that matches `pattern` throw. */
export function failStatements(app: RenderedApp, pattern: RegExp) {
  app.device.beforeStatement = (sql) => {
    if (pattern.test(sql)) throw new Error('database or disk is full');
  };
}

/** Makes SQLite report a full disk for each new outbox item. Returns a function that frees space. */
export async function fillDisk(app: RenderedApp) {
  await app.runWithSession(async ({ database }) => {
    // Without the trigger, a small row would still fit in the free space of an existing page.
    await database.query('CREATE TABLE padding (bytes BLOB)');
    await database.query(`CREATE TRIGGER pad_outbox AFTER INSERT ON outbox
      BEGIN INSERT INTO padding VALUES (zeroblob(100000)); END`);
    await database.query('PRAGMA max_page_count = 1');
  });
  return () =>
    app.runWithSession(({ database }) => database.query('PRAGMA max_page_count = 1000000'));
}

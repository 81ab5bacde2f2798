import { memoize } from 'es-toolkit';

import type { Queryable } from './Database';

export interface UpsertTarget<Row> {
  table: string;
  keyColumns: (keyof Row & string)[];
  valueColumns: (keyof Row & string)[];
  /** Columns that return to their default value when an existing row is updated. */
  resetColumns?: string[];
}

const getUpsertSql = memoize(buildUpsertSql);

/** Writes any number of rows with one statement, because each native call is slow on a device. */
export async function upsertRows<Row>(
  transaction: Queryable,
  target: UpsertTarget<Row>,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = [...target.keyColumns, ...target.valueColumns];
  await transaction.query(getUpsertSql(target), [
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  ]);
}

function buildUpsertSql<Row>({
  table,
  keyColumns,
  valueColumns,
  resetColumns = [],
}: UpsertTarget<Row>): string {
  const columns = [...keyColumns, ...valueColumns];
  const assignments = [...valueColumns, ...resetColumns].map(
    (column) => `"${column}" = excluded."${column}"`,
  );
  return `INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join()})
    SELECT ${columns.map((_, index) => `value ->> '$[${index}]'`).join()}
    FROM jsonb_each(?) WHERE true
    ON CONFLICT DO UPDATE SET ${assignments.join()}`;
}

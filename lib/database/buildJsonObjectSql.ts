/** Returns an SQL expression for a JSON object of columns. `jsonColumns` already hold JSON. */
export function buildJsonObjectSql(columns: string[], jsonColumns: string[]): string {
  const members = columns.map((column) =>
    jsonColumns.includes(column) ? `'${column}', json(${column})` : `'${column}', ${column}`,
  );
  return `json_object(${members.join()})`;
}

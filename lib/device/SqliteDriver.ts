export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement with positional parameters (`?` or `?1`) and returns its rows, if any. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** Deletes a closed database with its journal files. */
  deleteDatabase(fileName: string): Promise<void>;
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. `sql` is a single statement with `?` parameters. */
export interface SqlDatabase {
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqlDatabaseFiles {
  /** Creates the file if it does not exist. */
  open(fileName: string): Promise<SqlDatabase>;
  /** The database must be closed. A missing file is not an error. */
  remove(fileName: string): Promise<void>;
}

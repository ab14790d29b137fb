import { createEmitter, type Unsubscribe } from '../domain/emitter';
import { toStorageError } from '../domain/errors';
import type { SqlDatabase, SqlRow, SqlValue } from '../platform/SqlDatabase';

export interface SqlReader {
  /** `Row` is the caller's declaration of the selected columns; it is not checked. */
  query<Row = SqlRow>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

/** Runs one query or transaction at a time, so a read never sees uncommitted rows. */
export interface Database extends SqlReader {
  /** `work` must use only `writer`: a call to this database from inside it would deadlock. */
  transact<Result>(work: (writer: SqlWriter) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit with the names of the tables that were written. */
  onCommit(listener: (tableNames: ReadonlySet<string>) => void): Unsubscribe;
  close(): Promise<void>;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM)\s+(\w+)/;

export function createDatabase(connection: SqlDatabase): Database {
  const commits = createEmitter<ReadonlySet<string>>();
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function runStatement<Row>(sql: string, parameters: readonly SqlValue[] = []) {
    try {
      return (await connection.execute(sql, parameters)) as Row[];
    } catch (error) {
      throw toStorageError('SQLite statement', error);
    }
  }

  async function runTransaction<Result>(work: (writer: SqlWriter) => Promise<Result>) {
    const tableNames = new Set<string>();
    const writer: SqlWriter = {
      query: runStatement,
      async execute(sql, parameters) {
        await runStatement(sql, parameters);
        const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (tableName) {
          tableNames.add(tableName);
        }
      },
    };
    await runStatement('BEGIN IMMEDIATE');
    let result: Result;
    try {
      result = await work(writer);
      await runStatement('COMMIT');
    } catch (error) {
      // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await runStatement('ROLLBACK').catch(() => undefined);
      throw error;
    }
    if (tableNames.size > 0) {
      commits.emit(tableNames);
    }
    return result;
  }

  return {
    query: (sql, parameters) => enqueueOperation(() => runStatement(sql, parameters)),
    transact: work => enqueueOperation(() => runTransaction(work)),
    onCommit: commits.subscribe,
    close: () => enqueueOperation(() => connection.close()),
  };
}

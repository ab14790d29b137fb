import BetterSqlite from 'better-sqlite3';
import { wrapConnection } from '../../dev/node/nodeDatabaseFiles';
import type { SqlDatabaseFiles } from '../../src/platform/SqlDatabase';

interface FakeDatabaseFiles extends SqlDatabaseFiles {
  /** Makes statements that match `sqlPattern` fail with `message`; null ends the failure. */
  failStatements(sqlPattern: RegExp | null, message?: string): void;
}

/** Real SQLite in memory. A database outlives `close`, as a file does. */
export function createFakeDatabaseFiles(): FakeDatabaseFiles {
  const connectionByFileName = new Map<string, BetterSqlite.Database>();
  let failure: { sqlPattern: RegExp; message: string } | null = null;
  return {
    async open(fileName) {
      const connection = connectionByFileName.get(fileName) ?? new BetterSqlite(':memory:');
      connectionByFileName.set(fileName, connection);
      // Opening a file after a crash discards the transaction that was in progress.
      if (connection.inTransaction) {
        connection.exec('ROLLBACK');
      }
      const database = wrapConnection(connection);
      let isOpen = true;
      return {
        async execute(sql, parameters) {
          if (!isOpen) {
            throw new Error(`${fileName} is closed`);
          }
          if (failure?.sqlPattern.test(sql)) {
            throw new Error(failure.message);
          }
          return database.execute(sql, parameters);
        },
        async close() {
          isOpen = false;
        },
      };
    },
    async remove(fileName) {
      connectionByFileName.delete(fileName);
    },
    failStatements(sqlPattern, message = 'database or disk is full') {
      failure = sqlPattern && { sqlPattern, message };
    },
  };
}

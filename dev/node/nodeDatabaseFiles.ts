import { rmSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import type { SqlDatabase, SqlDatabaseFiles, SqlRow } from '../../src/platform/SqlDatabase';

export function wrapConnection(connection: BetterSqlite.Database): SqlDatabase {
  const statementBySql = new Map<string, BetterSqlite.Statement>();
  return {
    async execute(sql, parameters) {
      const statement = statementBySql.get(sql) ?? connection.prepare(sql);
      statementBySql.set(sql, statement);
      if (statement.reader) {
        return statement.all(parameters) as SqlRow[];
      }
      statement.run(parameters);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}

/** SQLite files in `directory`, for benchmarks and tests that need a real file. */
export function createNodeDatabaseFiles(directory: string): SqlDatabaseFiles {
  return {
    open: async fileName => wrapConnection(new BetterSqlite(join(directory, fileName))),
    async remove(fileName) {
      for (const suffix of ['', '-wal', '-shm']) {
        rmSync(join(directory, fileName + suffix), { force: true });
      }
    },
  };
}

import { openAsync } from '@op-engineering/op-sqlite';
import type { SqlDatabase, SqlDatabaseFiles, SqlRow } from '../../../src/platform/SqlDatabase';

async function openDatabase(name: string): Promise<SqlDatabase> {
  const connection = await openAsync({ name });
  return {
    async execute(sql, parameters) {
      const result = await connection.execute(
        sql,
        parameters.length > 0 ? [...parameters] : undefined,
      );
      return result.rows as SqlRow[];
    },
    close: () => connection.closeAsync(),
  };
}

/** op-sqlite's web build, which keeps its files in the browser's private file system. */
export const databaseFiles: SqlDatabaseFiles = {
  open: openDatabase,
  // The web build cannot delete a file, so this empties it.
  async remove(name) {
    const database = await openDatabase(name);
    const tables = await database.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
      [],
    );
    for (const table of tables) {
      await database.execute(`DROP TABLE ${table.name}`, []);
    }
    await database.execute('PRAGMA user_version = 0', []);
    await database.close();
  },
};

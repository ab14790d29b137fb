import { type DB, open } from '@op-engineering/op-sqlite';
import type { SqlDatabaseFiles, SqlRow } from '../platform/SqlDatabase';

/** Relative to op-sqlite's default directory. BackupExclusion.swift keeps it out of iCloud. */
const DATABASE_DIRECTORY = 'records';

function openConnection(name: string): DB {
  return open({ name, location: DATABASE_DIRECTORY });
}

export const databaseFiles: SqlDatabaseFiles = {
  async open(name) {
    const connection = openConnection(name);
    return {
      async execute(sql, parameters) {
        const { rows } = await connection.execute(sql, [...parameters]);
        return rows as SqlRow[];
      },
      close: () => connection.closeAsync(),
    };
  },
  // op-sqlite deletes a database and its WAL files only through an open connection.
  remove: async name => openConnection(name).delete(),
};

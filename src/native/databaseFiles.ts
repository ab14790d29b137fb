import { open } from '@op-engineering/op-sqlite';
import type { SqlDatabaseFiles, SqlRow } from '../platform/SqlDatabase';

export const databaseFiles: SqlDatabaseFiles = {
  async open(name) {
    const connection = open({ name });
    return {
      async execute(sql, parameters) {
        const { rows } = await connection.execute(sql, [...parameters]);
        return rows as SqlRow[];
      },
      close: () => connection.closeAsync(),
    };
  },
  // op-sqlite deletes a database and its WAL files only through an open connection.
  remove: async name => open({ name }).delete(),
};

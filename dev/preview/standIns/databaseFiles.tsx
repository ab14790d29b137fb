import { openAsync } from '@op-engineering/op-sqlite';
import { createObservable } from '../../../src/domain/emitter';
import type { SqlDatabase, SqlDatabaseFiles, SqlRow } from '../../../src/platform/SqlDatabase';
import { Choice, ControlGroup } from '../controls';

const READ_BEHAVIORS = ['normal', 'slow', 'paused', 'failing'] as const;
export type ReadBehavior = (typeof READ_BEHAVIORS)[number];

const READ_DELAY_MS = 200;
const readBehavior = createObservable<ReadBehavior>('normal');

async function applyReadBehavior(): Promise<void> {
  const waitForDelay = () => new Promise(resolve => setTimeout(resolve, READ_DELAY_MS));
  if (readBehavior.getValue() === 'slow') {
    await waitForDelay();
  }
  while (readBehavior.getValue() === 'paused') {
    await waitForDelay();
  }
  if (readBehavior.getValue() === 'failing') {
    throw new Error('disk I/O error: the simulated phone fails database reads');
  }
}

async function openDatabase(name: string): Promise<SqlDatabase> {
  const connection = await openAsync({ name });
  return {
    async execute(sql, parameters) {
      if (/^\s*(SELECT|WITH)\b/.test(sql)) {
        await applyReadBehavior();
      }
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

export function DatabaseControls() {
  return (
    <ControlGroup title="Storage">
      <Choice label="Database reads" options={READ_BEHAVIORS} setting={readBehavior} />
    </ControlGroup>
  );
}

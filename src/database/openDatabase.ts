import { AppError } from '../domain/errors';
import type { SqlDatabaseFiles } from '../platform/SqlDatabase';
import { createDatabase, type Database } from './Database';
import { MIGRATIONS } from './migrations';

export function getDatabaseFileName(userId: string): string {
  return `crossrate-${userId}.sqlite`;
}

/** Applies each migration and its version number in one transaction. */
async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'appOutdated',
      `user_version ${storedVersion} is above the latest migration ${MIGRATIONS.length}`,
    );
  }
  for (const [index, statements] of MIGRATIONS.slice(storedVersion).entries()) {
    await database.transact(async writer => {
      for (const statement of statements) {
        await writer.execute(statement);
      }
      await writer.execute(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
}

export async function openDatabase(files: SqlDatabaseFiles, userId: string): Promise<Database> {
  const database = createDatabase(await files.open(getDatabaseFileName(userId)));
  try {
    await database.query('PRAGMA journal_mode = WAL');
    await database.query('PRAGMA synchronous = FULL');
    // Each multi-row write keeps a statement journal, which would otherwise be a temporary file.
    await database.query('PRAGMA temp_store = MEMORY');
    // 16 MB holds the index pages that a chunk of a bulk write changes; the default is 2 MB.
    await database.query('PRAGMA cache_size = -16000');
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

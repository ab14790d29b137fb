/** Reads the frozen files of test/fixtures/formats. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { wrapConnection } from '../../dev/node/nodeDatabaseFiles';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createTestSession, type TestSession } from './sessions';

export const FIXTURE_USER = { userId: 'ana', email: 'ana@example.com' };

export function readFixture(version: number, fileName: string): string {
  return readFileSync(join(__dirname, `../fixtures/formats/version${version}`, fileName), 'utf8');
}

export function loadDatabaseDump(version: number): BetterSqlite.Database {
  return new BetterSqlite(':memory:').exec(readFixture(version, 'database.sql'));
}

export function listTableNames(connection: BetterSqlite.Database): string[] {
  const query = connection.prepare("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return query.pluck().all().map(String);
}

/** Opens, and so migrates, `connection` with the AsyncStorage entries of `version`. */
export async function openLocalData(
  version: number,
  connection = loadDatabaseDump(version),
): Promise<TestSession> {
  const platform = createFakePlatform();
  platform.databaseFiles.open = async () => wrapConnection(connection);
  for (const [key, text] of Object.entries(JSON.parse(readFixture(version, 'asyncStorage.json')))) {
    await platform.storage.setItem(key, String(text));
  }
  return createTestSession({ platform, user: FIXTURE_USER, baseCurrency: null });
}

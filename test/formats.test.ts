/** Opens the frozen files of each released format with the current code. */
import BetterSqlite from 'better-sqlite3';
import { MIGRATIONS } from '../src/database/migrations';
import { ENTITY_NAMES } from '../src/domain/records/entities';
import { getAccountBalance } from '../src/repositories/balanceRepository';
import { listQueuedChanges } from '../src/repositories/changeQueue';
import { getCursorEntry } from '../src/repositories/cursorRepository';
import { findSignedInUser } from '../src/repositories/deviceRepository';
import { listImports } from '../src/repositories/importRepository';
import { LEDGER_STREAM_TABLES } from '../src/repositories/ledgerStreamRepository';
import { listUnfinishedJobs } from '../src/repositories/pendingJobRepository';
import { selectRecords } from '../src/repositories/recordTable';
import { PERSONAL_TABLES } from '../src/repositories/recordTables';
import { LANGUAGE_SETTING, LOCK_ENABLED_SETTING } from '../src/services/deviceSettings';
import { listLedgerOverviews } from '../src/services/ledgerOverview';
import { ENTITLEMENT_ENTRY } from '../src/services/plus';
import { getPortfolio } from '../src/services/portfolio';
import { SYNC_SOURCES } from '../src/sync/syncSources';
import { createFakeCloudStore } from './fakes/fakeCloudStore';
import {
  FIXTURE_USER,
  listTableNames,
  loadDatabaseDump,
  openLocalData,
  readFixture,
} from './support/formatFixtures';
import { createTestSession, type TestSession } from './support/sessions';
import { connectSession } from './support/syncPhones';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);
const RECORD_TABLES = [...PERSONAL_TABLES, ...LEDGER_STREAM_TABLES];

/** Some fields of one record of each entity, which both the database and Firestore hold. */
const EXPECTED_FIELDS = {
  profile: { baseCurrency: 'SGD', displayName: 'Owner', monthStartDay: 1 },
  account_group: { name: 'Banks' },
  account: { name: 'Everyday', kind: 'bank', openingBalance: '1000.00' },
  category: { name: 'Food', kind: 'expense', archived: false },
  transaction: { amount: '10000', currency: 'JPY', chargedAmount: '86.28', note: 'Later edit' },
  budget: { month: '2024-07', limitAmount: '100.00', hasRollover: false },
  bill: { name: 'Internet', amount: '50.00', frequency: 'monthly', firstDue: '2024-07-10' },
  bill_payment: { dueDate: '2024-07-10' },
  holding: { symbol: 'AAPL', quantity: '10', avgCost: '100' },
  conflict: { recordEntity: 'transaction', losingFields: expect.stringContaining('Earlier edit') },
  ledger_entry: { merchant: 'Sushi', chargedCurrency: 'SGD', splitWeights: { ana: '1', ben: '1' } },
  settlement: { fromUser: 'ben', toUser: 'ana', amount: '20.00' },
};

const UNSENT_ENTITIES: Record<number, string[]> = {
  1: ['category', 'transaction'],
  2: ['category', 'transaction', 'transaction', 'transaction'],
};

function listSchemaStatements(connection: BetterSqlite.Database): string[] {
  const query = connection.prepare(
    'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
  );
  return query
    .pluck()
    .all()
    .map(sql => String(sql).replace(/\s+/g, ' '));
}

async function pullCloudData(version: number): Promise<TestSession> {
  const store = createFakeCloudStore(FIXTURE_USER.userId);
  for (const [path, data] of Object.entries<object>(
    JSON.parse(readFixture(version, 'firestore.json')),
  )) {
    store.dataByPath.set(path, { ...data });
  }
  const emptySession = await createTestSession({ user: FIXTURE_USER, baseCurrency: null });
  emptySession.platform.isOnline.setValue(true);
  const session = connectSession(emptySession, store, SYNC_SOURCES);
  await session.sync.syncNow();
  return session;
}

test.each(VERSIONS)('migration %i is unchanged since its release', version => {
  const statements = MIGRATIONS.slice(0, version).flat();
  const connection = new BetterSqlite(':memory:').exec(statements.join(';'));

  expect(listSchemaStatements(connection)).toEqual(listSchemaStatements(loadDatabaseDump(version)));
});

test.each(VERSIONS)('the database dump of version %i has a row in every table', version => {
  const connection = loadDatabaseDump(version);
  const isEmpty = (name: string) => !connection.prepare(`SELECT 1 FROM ${name}`).get();

  expect(listTableNames(connection).filter(isEmpty)).toEqual([]);
});

test('every entity has expected fields', () => {
  expect(Object.keys(EXPECTED_FIELDS)).toEqual(ENTITY_NAMES);
});

// Only the local data has the transactions of a bill (50.00) and of an import (4.50).
describe.each(
  VERSIONS.flatMap(version => [
    { version, name: 'local data', openData: openLocalData, expectedBalance: '859.22' },
    { version, name: 'cloud data', openData: pullCloudData, expectedBalance: '913.72' },
  ]),
)('the $name of version $version', ({ version, openData, expectedBalance }) => {
  test.each(RECORD_TABLES)('has a valid $entity', async table => {
    const { database } = await openData(version);

    const records = await selectRecords(database, table, '');

    expect(records.map(record => table.schema.parse(record))).toContainEqual(
      expect.objectContaining(EXPECTED_FIELDS[table.entity]),
    );
  });

  test('gives the balance of an account', async () => {
    const { database } = await openData(version);
    const [account] = await database.query("SELECT id FROM accounts WHERE name = 'Everyday'");

    const balance = await getAccountBalance(database, String(account?.id), '2024-08-01');

    expect(balance).toMatchObject({ amount: expectedBalance });
  });

  test('gives the balances of a ledger', async () => {
    expect(await listLedgerOverviews((await openData(version)).database)).toMatchObject([
      { ledger: { name: 'Home' }, balances: { netByUserId: { ana: '23.14', ben: '-23.14' } } },
    ]);
  });
});

describe.each(VERSIONS)('the unsynced data of version %i', version => {
  test('values a holding from the cached quote', async () => {
    expect((await getPortfolio(await openLocalData(version))).positions).toMatchObject([
      { metrics: { value: '1100.00' } },
    ]);
  });

  test('keeps a finished AI job', async () => {
    expect(await listUnfinishedJobs((await openLocalData(version)).database)).toMatchObject([
      { kind: 'receipt', status: 'done', result: { fields: { amount: '12.50' } } },
    ]);
  });

  test('keeps the list of imports', async () => {
    expect(await listImports((await openLocalData(version)).database)).toMatchObject([
      { fileName: 'statement.csv' },
    ]);
  });

  test('keeps the signed-in user', async () => {
    expect(await findSignedInUser((await openLocalData(version)).platform.storage)).toEqual(
      FIXTURE_USER,
    );
  });

  test('keeps the unsent changes', async () => {
    const changes = await listQueuedChanges((await openLocalData(version)).storage);

    expect(changes.map(change => change.entity).sort()).toEqual(UNSENT_ENTITIES[version]);
  });

  test('keeps the device settings, the entitlement and the cursor', async () => {
    const { storage } = await openLocalData(version);

    expect(await storage.read(LOCK_ENABLED_SETTING)).toBe(true);
    expect(await storage.read(LANGUAGE_SETTING)).toBe('de');
    expect(await storage.read(ENTITLEMENT_ENTRY)).toMatchObject({ active: true });
    expect(await storage.read(getCursorEntry('users/ana'))).toMatchObject({ isRestored: true });
  });
});

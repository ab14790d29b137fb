import { createLongStatement, importCsv, previewCsv, readFixture } from '../../test/support/csv';
import {
  addAccount,
  addRates,
  addTransaction,
  listStoredTransactions,
} from '../../test/support/records';
import { createTestSession, restartSession, type TestSession } from '../../test/support/sessions';
import { CHUNK_ROW_COUNT, MAX_IMPORT_BYTE_COUNT } from '../domain/csv/limits';
import { getDefaultCategoryId } from '../domain/defaultRecords';
import { accountTable, listAccounts } from '../repositories/accountRepository';
import { listCategories } from '../repositories/categoryRepository';
import { listQueuedChanges } from '../repositories/changeQueue';
import { listImports } from '../repositories/importRepository';
import { transactionTable } from '../repositories/transactionRepository';
import { runImport, undoImport } from './import';
import { pickImportFile } from './importPreview';

const HEADER = 'Date,Description,Amount\n';
const COFFEE = '2024-07-01,Coffee,-4.50\n';
const LUNCH = '2024-07-02,Lunch,-12.00\n';
const LONG_ROW_COUNT = CHUNK_ROW_COUNT + 50;

let session: TestSession;

beforeEach(async () => {
  session = await createTestSession();
});

async function listMerchants() {
  return (await listStoredTransactions(session)).map(({ merchant }) => merchant);
}

async function listAccountNames() {
  return (await listAccounts(session.database)).map(({ name }) => name);
}

test('rows become expenses and income of the import', async () => {
  const importId = await importCsv(session, `${HEADER}${COFFEE}2024-07-02,Pay,100`);

  expect(await listStoredTransactions(session)).toMatchObject([
    { type: 'expense', amount: '4.50', currency: 'SGD', source: 'import', importId },
    { type: 'income', amount: '100.00', currency: 'SGD', source: 'import', importId },
  ]);
});

test('the preview totals each currency on its own', async () => {
  const { plan } = await previewCsv(
    session,
    'Date,Amount,Currency\n2024-07-01,-500,JPY\n2024-07-01,-4.50,SGD\n2024-07-02,10,SGD',
  );

  expect(plan.totals).toEqual([
    { currency: 'SGD', transactionCount: 2, received: '10.00', spent: '-4.50', net: '5.50' },
    { currency: 'JPY', transactionCount: 1, received: '0', spent: '-500', net: '-500' },
  ]);
});

test('two identical rows are two purchases', async () => {
  await importCsv(session, HEADER + COFFEE + COFFEE);

  expect(await listMerchants()).toEqual(['Coffee', 'Coffee']);
});

test('the same file adds nothing the second time', async () => {
  await importCsv(session, HEADER + COFFEE + COFFEE);

  const { plan } = await previewCsv(session, HEADER + COFFEE + COFFEE);

  expect(plan).toMatchObject({ transactions: [], duplicateCount: 2 });
});

test('an overlapping file adds only its new rows', async () => {
  await importCsv(session, HEADER + COFFEE);

  await importCsv(session, HEADER + LUNCH + COFFEE + COFFEE);

  expect(await listMerchants()).toEqual(['Coffee', 'Coffee', 'Lunch']);
});

test('a row that is stored after the preview is not overwritten', async () => {
  const stalePreview = await previewCsv(session, HEADER + COFFEE);
  await importCsv(session, HEADER + COFFEE);
  const id = stalePreview.plan.transactions[0]?.id ?? '';
  await session.records.write(batch => batch.update(transactionTable, id, { merchant: 'Edited' }));

  await runImport(session, stalePreview);

  expect(await listMerchants()).toEqual(['Edited']);
});

test('each row converts at the rate of its own date', async () => {
  await addRates(session, '2024-01-02', { USD: '1.0956', SGD: '1.4533' });
  await addRates(session, '2024-03-28', { USD: '1.0811', SGD: '1.4587' });

  await importCsv(session, 'Date,Amount (USD)\n2024-01-02,-100\n2024-03-28,-100');

  const rows = await session.database.query('SELECT base_amount FROM transactions ORDER BY date');
  expect(rows).toEqual([{ base_amount: '132.65' }, { base_amount: '134.93' }]);
});

test('a category name matches an existing category in any case', async () => {
  await importCsv(session, 'Date,Amount,Category\n2024-07-01,-5,FOOD');

  expect(await listStoredTransactions(session)).toMatchObject([
    { categoryId: getDefaultCategoryId('food') },
  ]);
});

test('a row without a currency takes that of the account it names', async () => {
  const account = await addAccount(session, { name: 'Yen wallet', currency: 'JPY' });

  await importCsv(session, 'Date,Amount,Account\n2024-07-01,-500,Yen wallet');

  expect(await listStoredTransactions(session)).toMatchObject([
    { accountId: account.id, currency: 'JPY' },
  ]);
});

test('renaming an imported account does not make its rows new', async () => {
  const text = readFixture('direction-column.csv');
  await importCsv(session, text);
  const id = (await listStoredTransactions(session))[0]?.accountId ?? '';
  await session.records.write(batch => batch.update(accountTable, id, { name: 'Renamed' }));

  expect((await previewCsv(session, text)).plan.transactions).toEqual([]);
});

test('the mapping and the account are remembered for the header', async () => {
  const card = await addAccount(session, { kind: 'credit_card' });
  const choices = { mapping: { date: 0, amount: 2 }, accountId: card.id };
  await importCsv(session, 'When,A,B\n2024-07-01,1.00,-2.00', choices);

  const { plan } = await previewCsv(session, 'WHEN,A,B\n2024-08-01,3.00,-4.00');

  expect(plan.transactions).toMatchObject([{ amount: '4.00', accountId: card.id }]);
});

test('an import of several chunks is one ChangeLog entry', async () => {
  await importCsv(session, createLongStatement(LONG_ROW_COUNT));

  const entries = await listQueuedChanges(session.storage);
  expect(entries.filter(({ entity }) => entity === 'transaction')).toMatchObject([
    { action: 'create', recordCount: LONG_ROW_COUNT },
  ]);
});

test('a file over the size limit is refused before it is read', async () => {
  const readBytes = jest.fn();
  session.platform.filePicker.selectFile('', { byteCount: MAX_IMPORT_BYTE_COUNT + 1, readBytes });

  await expect(pickImportFile(session)).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

describe('after a restart in the middle of an import', () => {
  const text = createLongStatement(LONG_ROW_COUNT);

  beforeEach(async () => {
    const { databaseFiles } = session.platform;
    const request = await previewCsv(session, text);
    // The second chunk is written but neither committed nor rolled back, as in a crash.
    const onProgress = () => databaseFiles.failStatements(/COMMIT|ROLLBACK/);
    await runImport(session, { ...request, onProgress }).catch(() => undefined);
    databaseFiles.failStatements(null);
    session = await restartSession(session);
  });

  test('the committed rows are kept and the import is listed as interrupted', async () => {
    expect(await listImports(session.database)).toMatchObject([
      { isComplete: false, transactionCount: CHUNK_ROW_COUNT },
    ]);
  });

  test('importing the file again stores every row exactly once', async () => {
    await importCsv(session, text);

    const merchants = await listMerchants();
    expect([merchants.length, new Set(merchants).size]).toEqual([LONG_ROW_COUNT, LONG_ROW_COUNT]);
  });

  test('importing the file again completes the same import', async () => {
    await importCsv(session, text);

    expect(await listImports(session.database)).toMatchObject([
      { isComplete: true, transactionCount: LONG_ROW_COUNT },
    ]);
  });
});

describe('undo', () => {
  test('deletes the rows of that import only', async () => {
    await importCsv(session, HEADER + COFFEE);
    const importId = await importCsv(session, HEADER + COFFEE + LUNCH);

    await undoImport(session, { importId });

    expect(await listMerchants()).toEqual(['Coffee']);
  });

  test('allows the file to be imported again', async () => {
    const text = readFixture('direction-column.csv');
    await undoImport(session, { importId: await importCsv(session, text) });

    await importCsv(session, text);

    expect(await listMerchants()).toHaveLength(3);
    expect(await listAccountNames()).toEqual(['Cash', 'Everyday', 'Savings']);
  });

  test('deletes the categories that the import created', async () => {
    const categories = await listCategories(session.database);

    await undoImport(session, {
      importId: await importCsv(session, readFixture('signed-amounts.csv')),
    });

    expect(await listCategories(session.database)).toEqual(categories);
  });

  test('keeps a created account only if it has been used since', async () => {
    const importId = await importCsv(session, readFixture('direction-column.csv'));
    const [, everyday] = await listAccounts(session.database);
    await addTransaction(session, { accountId: everyday?.id });

    await undoImport(session, { importId });

    expect(await listAccountNames()).toEqual(['Cash', 'Everyday']);
  });
});

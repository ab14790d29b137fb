import { exportCsv, importCsv, previewCsv } from '../../test/support/csv';
import { addAccount, addTransaction, listStoredTransactions } from '../../test/support/records';
import { createTestSession, type TestSession } from '../../test/support/sessions';
import { createSyncedPhones, editTransaction, syncInOrder } from '../../test/support/syncPhones';
import { getRecordFields } from '../repositories/recordTable';
import { transactionTable } from '../repositories/transactionRepository';
import { undoImport } from './import';
import { deleteTransaction } from './transactions';

const HEADER = 'Date,Description,Amount\n';
const BANK_FILE = `${HEADER}2024-07-01,GIRO 4411,-500.00`;
const CARD_FILE = `${HEADER}2024-07-03,PAYMENT - THANK YOU,500.00`;

let session: TestSession;
let bank: { accountId: string };
let card: { accountId: string };

async function addAccounts() {
  bank = { accountId: (await addAccount(session)).id };
  card = { accountId: (await addAccount(session, { name: 'Visa', kind: 'credit_card' })).id };
}

beforeEach(async () => {
  session = await createTestSession();
  await addAccounts();
});

function getRepayment() {
  const accounts = { ...bank, toAccountId: card.accountId };
  return { type: 'transfer', amount: '500.00', toAmount: '500.00', ...accounts } as const;
}

async function listFields() {
  const transactions = await listStoredTransactions(session);
  return transactions.map(transaction => getRecordFields(transactionTable, transaction));
}

async function listTypes() {
  return (await listStoredTransactions(session)).map(({ type }) => type);
}

async function getFirstId() {
  return (await listStoredTransactions(session))[0]?.id ?? '';
}

describe('with a transfer that the user entered', () => {
  beforeEach(() => addTransaction(session, { ...getRepayment(), date: '2024-07-02' }));

  test.each([
    ['sending', BANK_FILE, () => bank],
    ['receiving', CARD_FILE, () => card],
  ])('the row of the %s account is a duplicate', async (_side, file, getChoices) => {
    const { plan } = await previewCsv(session, file, getChoices());

    expect(plan).toMatchObject({ transactions: [], duplicateCount: 1 });
  });

  test.each([
    ['six days away', '2024-07-08,GIRO,-500.00'],
    ['of another amount', '2024-07-02,GIRO,-500.01'],
    ['in the other direction', '2024-07-02,GIRO,500.00'],
  ])('a row %s is imported', async (_difference, line) => {
    const { plan } = await previewCsv(session, HEADER + line, bank);

    expect(plan.transactions).toHaveLength(1);
  });

  test('only the closest of two rows matches it', async () => {
    const file = `${HEADER}2024-06-29,Sofa,-500\n2024-07-03,GIRO,-500`;

    const { plan } = await previewCsv(session, file, bank);

    expect(plan.transactions).toMatchObject([{ merchant: 'Sofa' }]);
  });

  test('of two rows on one day, the one described as a transfer matches it', async () => {
    const file = `${HEADER}2024-07-02,Sofa,-500\n2024-07-02,Transfer,-500`;

    const { plan } = await previewCsv(session, file, bank);

    expect(plan.transactions).toMatchObject([{ merchant: 'Sofa' }]);
  });

  test('a row of the next statement does not match it a second time', async () => {
    await importCsv(session, BANK_FILE, bank);

    const { plan } = await previewCsv(session, `${HEADER}2024-07-04,Sofa,-500`, bank);

    expect(plan.transactions).toMatchObject([{ merchant: 'Sofa' }]);
  });

  test('a row whose match the user rejects is imported', async () => {
    const { plan } = await previewCsv(session, BANK_FILE, bank);
    const unmatchedRowIds = plan.matches.map(({ row }) => row.id);

    await importCsv(session, BANK_FILE, { ...bank, unmatchedRowIds });

    expect(await listTypes()).toEqual(['expense', 'transfer']);
  });

  test('undo keeps the transfer', async () => {
    await undoImport(session, { importId: await importCsv(session, BANK_FILE, bank) });

    expect(await listTypes()).toEqual(['transfer']);
  });
});

describe('a repayment in both statements', () => {
  test('is one transfer when the bank’s comes first', async () => {
    await importCsv(session, BANK_FILE, bank);
    await importCsv(session, CARD_FILE, card);

    expect(await listFields()).toMatchObject([{ ...getRepayment(), date: '2024-07-01' }]);
  });

  test('is one transfer when the card’s comes first', async () => {
    await importCsv(session, CARD_FILE, card);
    await importCsv(session, BANK_FILE, bank);

    expect(await listFields()).toMatchObject([{ ...getRepayment(), date: '2024-07-01' }]);
  });

  test('is a duplicate when a statement is imported again', async () => {
    await importCsv(session, BANK_FILE, bank);
    await importCsv(session, CARD_FILE, card);

    const { plan } = await previewCsv(session, BANK_FILE, bank);

    expect(plan).toMatchObject({ transactions: [], duplicateCount: 1, deletedCount: 0 });
  });

  test('is a duplicate on another phone too', async () => {
    const { phoneA, phoneB } = await createSyncedPhones();
    session = phoneA;
    await addAccounts();
    await importCsv(phoneA, BANK_FILE, bank);
    await importCsv(phoneA, CARD_FILE, card);
    await syncInOrder(phoneA, phoneB);

    const { plan } = await previewCsv(phoneB, CARD_FILE, card);

    expect(plan).toMatchObject({ transactions: [], duplicateCount: 1, deletedCount: 0 });
  });

  test('is the earlier row again, edits included, after the later import is undone', async () => {
    await importCsv(session, BANK_FILE, bank);
    await editTransaction(session, await getFirstId(), { note: 'June' });
    const earlierFields = await listFields();

    await undoImport(session, { importId: await importCsv(session, CARD_FILE, card) });

    expect(await listFields()).toEqual(earlierFields);
  });

  test('is the later row after the earlier import is undone', async () => {
    const importId = await importCsv(session, BANK_FILE, bank);
    await importCsv(session, CARD_FILE, card);

    await undoImport(session, { importId });

    expect(await listFields()).toMatchObject([{ ...card, type: 'income', amount: '500.00' }]);
  });

  test('is one transfer again when an undone statement is imported again', async () => {
    await importCsv(session, BANK_FILE, bank);
    await undoImport(session, { importId: await importCsv(session, CARD_FILE, card) });

    await importCsv(session, CARD_FILE, card);

    expect(await listFields()).toMatchObject([getRepayment()]);
  });

  test('does not return after the user has deleted the transfer', async () => {
    await importCsv(session, BANK_FILE, bank);
    await importCsv(session, CARD_FILE, card);
    await deleteTransaction(session, await getFirstId());

    const { plan } = await previewCsv(session, CARD_FILE, card);

    expect(plan).toMatchObject({ transactions: [], deletedCount: 1 });
  });

  test('stays deleted when one of its rows is added again and undone', async () => {
    await importCsv(session, BANK_FILE, bank);
    await importCsv(session, CARD_FILE, card);
    await deleteTransaction(session, await getFirstId());
    const importId = await importCsv(session, CARD_FILE, { ...card, includesDeletedRows: true });

    await undoImport(session, { importId });

    expect(await listTypes()).toEqual([]);
  });

  test('is one transfer when a failed import is repeated', async () => {
    await importCsv(session, BANK_FILE, bank);
    session.platform.databaseFiles.failStatements(/INSERT INTO matched_rows/);
    await importCsv(session, CARD_FILE, card).catch(() => undefined);
    session.platform.databaseFiles.failStatements(null);

    await importCsv(session, CARD_FILE, card);

    expect(await listFields()).toMatchObject([getRepayment()]);
  });
});

test('a card refund and a bank purchase of the same amount stay separate', async () => {
  await importCsv(session, `${HEADER}2024-07-01,Card payment to Grocer,-50`, bank);
  await importCsv(session, `${HEADER}2024-07-02,Shoe Shop,50`, card);

  expect(await listTypes()).toEqual(['expense', 'income']);
});

test('both sides of a transfer in one file are one transfer', async () => {
  const lines = ['2024-07-01,Transfer out,-80,Everyday', '2024-07-01,Transfer in,80,Savings'];

  await importCsv(session, ['Date,Description,Amount,Account', ...lines].join('\n'));

  expect(await listFields()).toMatchObject([{ ...bank, type: 'transfer', amount: '80.00' }]);
});

test('Crossrate’s own export keeps its income and expenses', async () => {
  const fields = { amount: '500.00', merchant: 'Payment' };
  await addTransaction(session, { ...bank, ...fields });
  await addTransaction(session, { ...card, ...fields, type: 'income' });
  const file = await exportCsv(session);
  session = await createTestSession();

  await importCsv(session, file);

  expect((await listTypes()).sort()).toEqual(['expense', 'income']);
});

describe('with a row that the user has edited into a transfer', () => {
  let importId: string;

  beforeEach(async () => {
    importId = await importCsv(session, `${BANK_FILE}\n2024-07-02,Coffee,-4.50`, bank);
    await editTransaction(session, await getFirstId(), getRepayment());
  });

  test('another row of the same account is imported', async () => {
    const { plan } = await previewCsv(session, `${HEADER}2024-07-04,Sofa,-500`, bank);

    expect(plan.transactions).toMatchObject([{ merchant: 'Sofa' }]);
  });

  test('the other account’s row replaces the transfer when its import is undone', async () => {
    await importCsv(session, CARD_FILE, card);

    await undoImport(session, { importId });

    expect(await listFields()).toMatchObject([{ ...card, type: 'income' }]);
  });
});

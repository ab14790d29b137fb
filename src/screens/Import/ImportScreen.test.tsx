import { fireEvent, screen } from '@testing-library/react-native';
import { importCsv, readFixture } from '../../../test/support/csv';
import { addAccount, addTransaction, listStoredTransactions } from '../../../test/support/records';
import {
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession, type TestSession } from '../../../test/support/sessions';

async function openPreview(content: string | Uint8Array, existingSession?: TestSession) {
  const session = existingSession ?? (await createTestSession());
  session.platform.filePicker.selectFile(content);
  await renderApp(session);
  await openFromMore('Import');
  await pressButton('Choose a file');
  return session;
}

async function importOneTransaction() {
  await pressButton('Import 1 transaction');
  await screen.findByText('Imported 1 transaction');
}

test('the preview lists a skipped row with its line and reason', async () => {
  await openPreview(readFixture('signed-amounts.csv'));

  expect(await screen.findByText('Line 6')).toBeOnTheScreen();
  expect(screen.getByText('The payment is still pending (Pending).')).toBeOnTheScreen();
});

test('an ambiguous date is imported in the order that the user picks', async () => {
  const session = await openPreview('Date,Payee,Amount\n03/04/2024,Shop,-5.00');

  await pressButton(/^Month first/);
  await importOneTransaction();

  expect(await listStoredTransactions(session)).toMatchObject([{ date: '2024-03-04' }]);
});

test('a file that does not decode is imported with another encoding', async () => {
  const session = await openPreview(Buffer.from('Date,Payee,Amount\n2024-07-01,Café,-5', 'latin1'));

  await screen.findByText(/can’t be read with the UTF-8 text encoding/);
  await pressButton('Text encoding, UTF-8');
  await selectOption(/^Windows-1252/);
  await importOneTransaction();

  expect(await listStoredTransactions(session)).toMatchObject([{ merchant: 'Café' }]);
});

test('the user maps an amount column that was not recognized', async () => {
  const session = await openPreview('Date,First,Second\n2024-07-01,1.10,-2.20');

  await pressButton(/^Second/);
  await selectOption('Amount');
  await importOneTransaction();

  expect(await listStoredTransactions(session)).toMatchObject([{ amount: '2.20' }]);
});

test('a row that matches a transfer is imported once the user rejects the match', async () => {
  const session = await createTestSession();
  const { id: toAccountId } = await addAccount(session);
  const transfer = { type: 'transfer', toAccountId, toAmount: '10.00' } as const;
  await addTransaction(session, { ...transfer, date: '2024-07-01' });
  await openPreview('Date,Payee,Amount\n2024-07-02,Gift,10.00', session);

  await screen.findByText(/Already recorded from Cash to Everyday/);
  fireEvent(screen.getByRole('switch', { name: 'Gift' }), 'valueChange', false);
  await importOneTransaction();

  expect(await listStoredTransactions(session)).toMatchObject([transfer, { merchant: 'Gift' }]);
});

test('a failed write is shown and the import can be repeated', async () => {
  const session = await openPreview('Date,Amount\n2024-07-01,-5');
  session.platform.databaseFiles.failStatements(/INSERT INTO transactions/);

  await pressButton('Import 1 transaction');
  await screen.findByText(/out of storage/);
  session.platform.databaseFiles.failStatements(null);
  await importOneTransaction();

  expect(await listStoredTransactions(session)).toHaveLength(1);
});

test('an earlier import is undone from the history', async () => {
  const session = await createTestSession();
  await importCsv(session, readFixture('signed-amounts.csv'));
  await renderApp(session);

  await openFromMore('Import');
  await pressButton('Undo import of statement.csv');
  await pressButton('Undo import');
  await screen.findByText('Import undone');

  expect(await listStoredTransactions(session)).toEqual([]);
});

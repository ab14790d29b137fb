import { fireEvent, screen } from '@testing-library/react-native';
import { addTransaction } from '../../../test/support/records';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { enterAmount, openEditor } from '../../../test/support/transactionEditor';
import { listTransactions } from '../../repositories/transactionListRepository';

test('a failed write leaves the editor open with its text and an error', async () => {
  const session = await createTestSession();
  await openEditor(session);
  await enterAmount('12');
  await fillField('Merchant', 'Noodle bar');
  session.platform.databaseFiles.failStatements(/INSERT INTO transactions/);

  await pressButton('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Noodle bar');
  expect(screen.getByRole('button', { name: 'Amount, 12' })).toBeOnTheScreen();
});

test('a double tap on Save adds one transaction', async () => {
  const session = await createTestSession();
  await openEditor(session);
  await enterAmount('12');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findAllByText('−12.00');

  expect(await listTransactions(session.database, {})).toHaveLength(1);
});

test('closing a changed editor asks first', async () => {
  await openEditor(await createTestSession());
  await enterAmount('12');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a confirmed deletion can be undone', async () => {
  const session = await createTestSession();
  await addTransaction(session, { merchant: 'Noodle bar' });
  await renderApp(session);
  await openTab('Transactions');
  await pressButton(/^Noodle bar/);
  await pressButton('Delete');
  await screen.findByText('Delete this transaction?');
  await pressButton('Delete');
  await screen.findByText('Add your first transaction.');

  await pressButton('Undo');

  expect(await findButton(/^Noodle bar/)).toBeOnTheScreen();
});

/** Makes reads of the accounts finish after the editor's other queries, as they can on a phone. */
function delayAccountReads({ databaseFiles }) {
  const openDatabase = databaseFiles.open;
  jest.spyOn(databaseFiles, 'open').mockImplementation(async fileName => {
    const database = await openDatabase(fileName);
    return {
      ...database,
      async execute(sql, parameters) {
        if (sql.includes('FROM accounts')) {
          await new Promise(resolve => setTimeout(resolve, 100));
        }
        return database.execute(sql, parameters);
      },
    };
  });
}

test('the first entry after onboarding preselects the Cash account', async () => {
  const session = await createTestSession({ baseCurrency: null });
  delayAccountReads(session.platform);
  await renderApp(session);
  await pressButton('Continue without waiting');
  // The currency picker caches the account list while it is still empty.
  await pressButton(/^Base currency/);
  await selectOption(/^SGD,/);
  await pressButton('Continue');
  await pressButton('Skip for now');
  await pressButton('Start using Crossrate');

  await pressButton('Add');
  await pressButton(/^Manual/);

  expect(await findButton(/^Account,/)).toHaveAccessibleName('Account, Cash');
});

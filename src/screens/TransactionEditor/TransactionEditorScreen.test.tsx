import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addAccount, addRates, addTransaction } from '../../../test/support/records';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { getDefaultCategoryId } from '../../domain/defaultRecords';
import { listTransactions } from '../../repositories/transactionListRepository';

const RATES = { USD: '1.0956', SGD: '1.4533', JPY: '155.68' };

async function createSessionWithRates() {
  const session = await createTestSession({ today: '2024-01-02' });
  await addRates(session, '2024-01-02', RATES);
  return session;
}

async function openEditor(session) {
  await renderApp(session);
  await openTab('Transactions');
  await findButton('Show calendar');
  fireEvent.press(screen.getAllByRole('button', { name: 'Add transaction' })[0]);
}

async function enterAmount(digits, currency) {
  if (currency) {
    await pressButton(/^Currency,/);
    await fillField('Search', currency);
    await selectOption(new RegExp(`^${currency},`));
  }
  for (const digit of digits) {
    await pressButton(digit);
  }
}

async function saveAndReadTransaction(session) {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  const [transaction] = await listTransactions(session.database, {});
  return transaction;
}

test('a foreign amount shows its base value and the rate date', async () => {
  await openEditor(await createSessionWithRates());

  await enterAmount('100', 'USD');

  expect(await screen.findByText(/SGD\s132\.65 · rate of 2 Jan/)).toBeOnTheScreen();
});

test('an entry without any rate is saved as not converted', async () => {
  const session = await createTestSession();
  await openEditor(session);
  await enterAmount('10', 'USD');

  await saveAndReadTransaction(session);

  expect(await screen.findByText('Not converted yet')).toBeOnTheScreen();
});

test('a typed rate replaces the market rate', async () => {
  const session = await createSessionWithRates();
  await openEditor(session);
  await enterAmount('200', 'USD');

  await pressButton(/Edit conversion/);
  await fillField('Exchange rate', '1.30');
  await pressButton('Done');
  await screen.findByText(/your rate/);

  expect(await saveAndReadTransaction(session)).toMatchObject({ baseAmount: '260.00' });
});

test('a charged amount replaces the market rate', async () => {
  const session = await createSessionWithRates();
  await openEditor(session);
  await enterAmount('10000', 'JPY');

  await pressButton(/Edit conversion/);
  await fillField('Amount charged', '86.28');
  await pressButton('Done');
  await screen.findByText(/86\.28 charged/);

  expect(await saveAndReadTransaction(session)).toMatchObject({ baseAmount: '86.28' });
});

test('the received amount of a transfer is prefilled from the rate', async () => {
  const session = await createSessionWithRates();
  await addAccount(session, { name: 'Yen wallet', currency: 'JPY' });
  await openEditor(session);

  await selectOption('Transfer');
  await pressButton(/^To,/);
  await selectOption(/^Yen wallet/);
  await enterAmount('1000');
  await screen.findByText(/JPY\s107,122/);

  expect(await saveAndReadTransaction(session)).toMatchObject({
    amount: '1000.00',
    toAmount: '107122',
  });
});

test('a transfer between currencies without a rate asks for the received amount', async () => {
  const session = await createTestSession();
  await addAccount(session, { name: 'Yen wallet', currency: 'JPY' });
  await openEditor(session);
  await selectOption('Transfer');
  await pressButton(/^To,/);
  await selectOption(/^Yen wallet/);
  await enterAmount('5');

  await pressButton('Save');

  expect(await screen.findByText(/Enter the amount received/)).toBeOnTheScreen();
});

test('an amount over the limit after conversion gets a field error', async () => {
  await openEditor(await createSessionWithRates());
  await enterAmount('9000000000000', 'USD');
  await screen.findByText(/rate of 2 Jan/);

  await pressButton('Save');

  expect(await screen.findByText('That amount is too large once converted.')).toBeOnTheScreen();
});

test('a known merchant fills in its last category and account', async () => {
  const session = await createTestSession();
  const { id: accountId } = await addAccount(session, { name: 'Travel card' });
  const categoryId = getDefaultCategoryId('transport');
  await addTransaction(session, { merchant: 'Metro', accountId, categoryId, date: '2024-07-01' });
  await openEditor(session);
  await enterAmount('2');

  await fillField('Merchant', 'metro');
  await findButton('Account, Travel card');

  expect(await saveAndReadTransaction(session)).toMatchObject({
    amount: '2.00',
    accountId,
    categoryId,
  });
});

test('selecting Transfer and then Expense again leaves a foreign expense unchanged', async () => {
  const session = await createSessionWithRates();
  const fields = { amount: '10000', currency: 'JPY', categoryId: getDefaultCategoryId('food') };
  await addTransaction(session, { ...fields, merchant: 'Sushi bar', chargedAmount: '86.28' });
  await renderApp(session);
  await openTab('Transactions');
  await pressButton(/^Sushi bar/);

  await selectOption('Transfer');
  await selectOption('Expense');

  expect(await saveAndReadTransaction(session)).toMatchObject({ ...fields, baseAmount: '86.28' });
});

describe('a known merchant whose last account has another currency', () => {
  async function openEditorWithYenMerchant() {
    const session = await createSessionWithRates();
    const { id: accountId } = await addAccount(session, { name: 'Yen wallet', currency: 'JPY' });
    const categoryId = getDefaultCategoryId('transport');
    const fields = { merchant: 'Metro', currency: 'JPY', date: '2024-01-01' };
    await addTransaction(session, { ...fields, accountId, categoryId });
    await openEditor(session);
    return session;
  }

  async function enterMerchant() {
    await fillField('Merchant', 'Metro');
    await screen.findByRole('radio', { name: 'Transport', checked: true });
  }

  test('sets the currency while no amount is entered', async () => {
    await openEditorWithYenMerchant();

    await enterMerchant();

    expect(screen.getByRole('button', { name: /^Currency,/ })).toHaveAccessibleName(
      'Currency, JPY',
    );
  });

  test('keeps the account of a charged amount', async () => {
    const session = await openEditorWithYenMerchant();
    await enterAmount('10000', 'JPY');
    await pressButton(/Edit conversion/);
    await fillField('Amount charged', '86.28');
    await pressButton('Done');
    await screen.findByText(/86\.28 charged/);

    await enterMerchant();

    expect(await saveAndReadTransaction(session)).toMatchObject({ baseAmount: '86.28' });
  });
});

test('a rate typed for one account is not applied to an account in another currency', async () => {
  const session = await createSessionWithRates();
  const { id: accountId } = await addAccount(session, { name: 'US card', currency: 'USD' });
  await addAccount(session, { name: 'Yen wallet', currency: 'JPY' });
  const typedRate = { manualRate: '0.5', manualRateCurrency: 'USD' };
  await addTransaction(session, { ...typedRate, merchant: 'Hotel', amount: '1000.00', accountId });
  await renderApp(session);
  await openTab('Transactions');
  await pressButton(/^Hotel/);

  await pressButton(/^Account, US card/);
  await selectOption(/^Yen wallet/);

  expect(await screen.findByText(/^JPY\s.* rate of/)).toHaveTextContent(/JPY\s107,122/);
});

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

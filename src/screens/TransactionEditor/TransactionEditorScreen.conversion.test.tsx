import { screen } from '@testing-library/react-native';
import { addAccount, addTransaction } from '../../../test/support/records';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import {
  createSessionWithRates,
  enterAmount,
  openEditor,
  saveAndReadTransaction,
} from '../../../test/support/transactionEditor';
import { getDefaultCategoryId } from '../../domain/defaultRecords';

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

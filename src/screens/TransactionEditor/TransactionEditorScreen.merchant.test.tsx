import { screen } from '@testing-library/react-native';
import { addAccount, addTransaction } from '../../../test/support/records';
import { fillField, findButton, pressButton } from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import {
  createSessionWithRates,
  enterAmount,
  openEditor,
  saveAndReadTransaction,
} from '../../../test/support/transactionEditor';
import { getDefaultCategoryId } from '../../domain/defaultRecords';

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

import { screen, waitFor } from '@testing-library/react-native';
import { addAccount, addTransaction } from '../../../test/support/records';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';

test('an empty Dashboard asks for the first transaction', async () => {
  await renderApp(await createTestSession());

  expect(await screen.findByText('Add your first transaction.')).toBeOnTheScreen();
});

test('a refund reduces expenses', async () => {
  const session = await createTestSession();
  await addTransaction(session, { type: 'income', amount: '1000.00' });
  await addTransaction(session, { amount: '200.00' });
  await addTransaction(session, { amount: '80.00', isRefund: true });

  await renderApp(session);

  expect(await screen.findByLabelText('Expenses, 120.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Savings rate, 88.0%')).toBeOnTheScreen();
});

test('a transfer is neither income nor an expense', async () => {
  const session = await createTestSession();
  const { id: toAccountId } = await addAccount(session);
  await addTransaction(session, { type: 'transfer', toAccountId, toAmount: '10.00' });

  await renderApp(session);

  expect(await screen.findByLabelText('Expenses, 0.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Savings rate, —')).toBeOnTheScreen();
});

test('totals say how many entries they leave out', async () => {
  const session = await createTestSession();
  await addTransaction(session, { currency: 'USD' });

  await renderApp(session);

  expect(await screen.findAllByText(/Leaves out 1 entry/)).not.toHaveLength(0);
});

test('the month selector shows the totals of another month', async () => {
  const session = await createTestSession();
  await addTransaction(session, { amount: '42.00', date: '2024-03-01' });
  await renderApp(session);

  await pressButton('Month, July');
  await pressButton('March 2024');

  expect(await screen.findByLabelText('Expenses, 42.00')).toBeOnTheScreen();
});

test('a failed read of the totals shows one error and no cards', async () => {
  const session = await createTestSession();
  session.platform.databaseFiles.failStatements(/FROM \w*(transactions|totals)/, 'disk I/O error');

  await renderApp(session);

  await waitFor(() => expect(screen.getAllByText(/phone’s storage/)).toHaveLength(1));
  expect(screen.queryByText('Set a monthly budget')).not.toBeOnTheScreen();
});

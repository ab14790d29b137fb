/** Drives the transaction editor in screen tests. */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listTransactions } from '../../src/repositories/transactionListRepository';
import { addRates } from './records';
import { fillField, findButton, openTab, pressButton, renderApp, selectOption } from './renderApp';
import { createTestSession, type TestSession } from './sessions';

const RATES = { USD: '1.0956', SGD: '1.4533', JPY: '155.68' };

export async function createSessionWithRates() {
  const session = await createTestSession({ today: '2024-01-02' });
  await addRates(session, '2024-01-02', RATES);
  return session;
}

export async function openEditor(session: TestSession) {
  await renderApp(session);
  await openTab('Transactions');
  await findButton('Show calendar');
  fireEvent.press(screen.getAllByRole('button', { name: 'Add transaction' })[0]);
}

export async function enterAmount(digits: string, currency?: string) {
  if (currency) {
    await pressButton(/^Currency,/);
    await fillField('Search', currency);
    await selectOption(new RegExp(`^${currency},`));
  }
  for (const digit of digits) {
    await pressButton(digit);
  }
}

export async function saveAndReadTransaction(session: TestSession) {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  const [transaction] = await listTransactions(session.database, {});
  return transaction;
}

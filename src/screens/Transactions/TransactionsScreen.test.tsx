import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { addAccount, addTransaction } from '../../../test/support/records';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';

/** Opens the list on 10 July with Bakery on that day, Cinema on the 2nd and Café in March. */
async function openTransactions() {
  const session = await createTestSession();
  const card = await addAccount(session, { name: 'Travel card' });
  await addTransaction(session, { merchant: 'Bakery' });
  await addTransaction(session, { merchant: 'Cinema', date: '2024-07-02', accountId: card.id });
  await addTransaction(session, { merchant: 'Café', date: '2024-03-01' });
  await renderApp(session);
  await openTab('Transactions');
  await screen.findByText('Bakery');
}

function waitForMerchants(expectedMerchants) {
  return waitFor(() =>
    expect(['Bakery', 'Cinema', 'Café'].filter(merchant => screen.queryByText(merchant))).toEqual(
      expectedMerchants,
    ),
  );
}

test('the list starts with the current month', async () => {
  await openTransactions();

  await waitForMerchants(['Bakery', 'Cinema']);
});

test('search covers all months', async () => {
  await openTransactions();

  await fillField('Search merchant or note', 'CAFE');

  await waitForMerchants(['Café']);
});

test('the account filter shows only the transactions of that account', async () => {
  await openTransactions();

  await pressButton('Account');
  await selectOption(/^Travel card/);

  await waitForMerchants(['Cinema']);
});

test('a day of the calendar shows only the transactions of that day', async () => {
  await openTransactions();

  await pressButton('Show calendar');
  fireEvent.press(await screen.findByRole('checkbox', { name: /\b2 Jul/ }));

  await waitForMerchants(['Cinema']);
});

test('a screen reader deletes a row with an accessibility action', async () => {
  await openTransactions();

  fireEvent(screen.getByRole('button', { name: /^Bakery/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  await waitForMerchants(['Cinema']);
});

test('deleting a search result closes the keyboard, which would cover Undo', async () => {
  await openTransactions();
  await fillField('Search merchant or note', 'Bakery');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  fireEvent(await findButton(/^Bakery/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  await findButton('Undo');
  expect(dismissKeyboard).toHaveBeenCalled();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { addAccount, addRates, addTransaction } from '../../../test/support/records';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession, type TestSession } from '../../../test/support/sessions';
import { listAccounts } from '../../repositories/accountRepository';
import { saveAccountGroup } from '../../services/accounts';

// react-native-sortables warns about its own dependency arrays and about Jest's missing scroll view.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

async function openAccounts(session: TestSession) {
  await renderApp(session);
  await openTab('Accounts');
}

async function openEditor(accountName: string) {
  await pressButton(new RegExp(`^${accountName},`));
  await pressButton('Edit account');
}

test('a card with 800 owed and a charge of 100 shows 900 owed and −900 in net worth', async () => {
  const session = await createTestSession();
  const card = await addAccount(session, {
    name: 'Travel card',
    kind: 'credit_card',
    openingBalance: '-800.00',
  });
  await addTransaction(session, { accountId: card.id, amount: '100.00' });

  await openAccounts(session);

  expect(await findButton('Travel card, Credit card · SGD, 900.00, owed')).toBeOnTheScreen();
  expect(await screen.findByText(/^SGD\s−900\.00$/)).toBeOnTheScreen();
});

test('a new account can be put in a new group', async () => {
  await openAccounts(await createTestSession());

  await pressButton('Add account');
  await fillField('Account name', 'Savings');
  await fillField('Current balance', '1200.5');
  await pressButton(/^Group,/);
  await selectOption('New group');
  await fillField('Group name', 'Singapore');
  await pressButton('Save group');
  expect(await findButton('Group, Singapore')).toBeOnTheScreen();
  await pressButton('Save');

  expect(await findButton('Savings, Bank · SGD, 1,200.50')).toBeOnTheScreen();
  expect(await screen.findByText('Singapore')).toBeOnTheScreen();
});

test('the detail shows the balance in the base currency too', async () => {
  const session = await createTestSession();
  await addRates(session, '2024-07-10', { SGD: '1.4605' });
  await addAccount(session, { name: 'Euros', currency: 'EUR', openingBalance: '100.00' });
  await openAccounts(session);

  await pressButton(/^Euros,/);

  expect(await screen.findByText(/^SGD\s146\.05 at the latest rate$/)).toBeOnTheScreen();
});

test('net worth says how many unconverted entries it leaves out', async () => {
  const session = await createTestSession();
  await addTransaction(session, { currency: 'USD' });

  await openAccounts(session);

  expect(
    await screen.findByText('Leaves out 1 entry that is not converted yet.'),
  ).toBeOnTheScreen();
});

test('Undo reverts a balance adjustment', async () => {
  const session = await createTestSession();
  await addTransaction(session, { amount: '10.00' });
  await openAccounts(session);
  await pressButton(/^Cash,/);
  await pressButton('Adjust balance');
  await fillField('Current balance', '250');
  await pressButton('Save');
  expect(await screen.findByText(/^SGD\s250\.00$/)).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByText(/^SGD\s−10\.00$/)).toBeOnTheScreen();
});

test('deleting a used account offers Archive', async () => {
  const session = await createTestSession();
  await addTransaction(session);
  await openAccounts(session);
  await openEditor('Cash');

  await pressButton('Delete account');
  await pressButton('Archive');

  expect(await findButton(/Archived \(1\)/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Cash,/ })).toBeNull();
});

test('Undo restores a deleted account', async () => {
  await openAccounts(await createTestSession());
  await openEditor('Cash');
  await pressButton('Delete account');
  expect(
    await screen.findByText('Add the accounts you pay from to see your net worth.'),
  ).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await findButton(/^Cash,/)).toBeOnTheScreen();
});

test('the Move down action moves an account into the group below', async () => {
  const session = await createTestSession();
  const groupId = await saveAccountGroup(session, { name: 'Abroad' });
  await openAccounts(session);
  await pressButton('Reorder and group');

  fireEvent(await screen.findByLabelText('Reorder Cash'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  await waitFor(async () =>
    expect(await listAccounts(session.database)).toMatchObject([{ groupId }]),
  );
});

test('a failed save shows its cause and keeps the typed text', async () => {
  const session = await createTestSession();
  await session.database.query(
    `CREATE TRIGGER fail_insert BEFORE INSERT ON accounts
     BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
  );
  await openAccounts(session);
  await pressButton('Add account');
  await fillField('Account name', 'Savings');

  await pressButton('Save');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Account name')).toHaveDisplayValue('Savings');
});

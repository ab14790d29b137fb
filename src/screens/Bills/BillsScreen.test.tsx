import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addBill } from '../../../test/support/planning';
import {
  fillField,
  findButton,
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { createRandomId } from '../../domain/ids';
import { listScheduledBills } from '../../repositories/billRepository';
import { countTransactions } from '../../repositories/transactionRepository';

/** The Internet bill of 50 is monthly and due on 2025-01-31; today is 2025-01-10. */
async function createBillSession() {
  const session = await createTestSession({ today: '2025-01-10' });
  const bill = await addBill(session, { firstDue: '2025-01-31' });
  return { session, bill };
}

async function openBills() {
  const { session } = await createBillSession();
  await renderApp(session);
  await openFromMore('Bills');
  return session;
}

/** Starts the app from a tapped reminder. */
async function openBillDetail() {
  const { session, bill } = await createBillSession();
  session.platform.notifier.pressedTarget.setValue({ kind: 'bill', billId: bill.id });
  await renderApp(session);
  return session;
}

test('acceptance check 5: Paid creates an expense and moves 31 January to 28 February', async () => {
  const session = await openBills();

  await pressButton('Mark Internet as paid');

  expect(await findButton(/^Internet, Fri,? 28 Feb/)).toBeOnTheScreen();
  expect(await countTransactions(session.database)).toBe(1);
});

test('the second tap of a double tap does not pay the next occurrence', async () => {
  const session = await openBills();
  await pressButton('Mark Internet as paid');
  await findButton(/28 Feb/);

  await pressButton('Mark Internet as paid');
  await pressButton(/28 Feb/);

  await findButton(/^31 Jan 2025, Paid/);
  expect(await countTransactions(session.database)).toBe(1);
});

test('Undo deletes the expense and reopens the occurrence', async () => {
  const session = await openBills();
  await pressButton('Mark Internet as paid');
  await findButton(/28 Feb/);

  await pressButton('Undo');

  expect(await findButton(/^Internet, Fri,? 31 Jan/)).toBeOnTheScreen();
  expect(await countTransactions(session.database)).toBe(0);
});

test('the editor stores a recurring income', async () => {
  const session = await openBills();

  await pressButton('New bill');
  await selectOption('Income');
  await fillField('Name', 'Salary');
  await fillField('Amount', '3100');
  await selectOption('Weekly');
  await fillField('Repeat every (weeks)', '2');
  await pressButton('Save');

  await findButton('Mark Salary as received');
  expect((await listScheduledBills(session.database))[1]).toMatchObject({
    nextDue: '2025-01-10',
    bill: { type: 'income', amount: '3100.00', frequency: 'weekly', interval: 2 },
  });
});

test('the Dashboard lists overdue bills first, then those of the next 7 days', async () => {
  const { session } = await createBillSession();
  await addBill(session, { name: 'Gym', firstDue: '2025-01-17' });
  await addBill(session, { name: 'Water', firstDue: '2025-01-08' });
  await renderApp(session);

  const buttons = await screen.findAllByRole('button', { name: /^Mark / });

  expect(buttons).toHaveLength(2);
  expect(buttons[0]).toHaveAccessibleName('Mark Water as paid');
});

describe('the bill of a tapped reminder', () => {
  test('another amount appears in the history', async () => {
    await openBillDetail();

    await pressButton('Other amount');
    await fillField('Amount paid', '61.20');
    await pressButton('Save');

    expect(await findButton('31 Jan 2025, Paid 10 Jan, 61.20')).toBeOnTheScreen();
  });

  test('a skip can be undone from the history', async () => {
    await openBillDetail();
    await pressButton('Skip');

    await pressButton('Undo the skip of 31 Jan 2025');

    expect(await screen.findByText('Payments and skips will be listed here.')).toBeOnTheScreen();
  });

  test('a paused bill cannot be paid until it is resumed', async () => {
    await openBillDetail();

    await pressButton(/^Pause bill/);
    await findButton('Resume');
    expect(screen.queryByRole('button', { name: 'Mark as paid' })).toBeNull();

    await pressButton('Resume');
    expect(await findButton('Mark as paid')).toBeOnTheScreen();
  });

  test('a new due date replaces the next one', async () => {
    await openBillDetail();
    await pressButton('Edit bill');

    await pressButton(/^Next due/);
    fireEvent(await screen.findByTestId('date-picker'), 'select', '2025-01-11');
    await pressButton('Save');

    expect(await screen.findByText('Due 11 Jan 2025')).toBeOnTheScreen();
  });

  test('Undo restores a deleted bill', async () => {
    const session = await openBillDetail();
    await pressButton(/^Delete bill/);
    await screen.findByText('Bill deleted');

    await pressButton('Undo');

    await waitFor(async () => expect(await listScheduledBills(session.database)).toHaveLength(1));
  });

  test('a bill that no longer exists says so', async () => {
    const session = await createTestSession();
    session.platform.notifier.pressedTarget.setValue({ kind: 'bill', billId: createRandomId() });

    await renderApp(session);

    expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
  });
});

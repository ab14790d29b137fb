import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addBudget } from '../../../test/support/planning';
import { addTransaction } from '../../../test/support/records';
import {
  fillField,
  findButton,
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession, type TestSession } from '../../../test/support/sessions';
import { getDefaultCategoryId } from '../../domain/defaultRecords';
import { listBudgets } from '../../repositories/budgetRepository';

const FOOD_ID = getDefaultCategoryId('food');

/** Has a Food budget of 100 from June on, and `amount` spent today, 2024-07-10. */
async function createFoodSession(amount: string) {
  const session = await createTestSession();
  await addBudget(session, { month: '2024-06' });
  await addTransaction(session, { categoryId: FOOD_ID, amount });
  return session;
}

async function openBudgets(session: TestSession) {
  await renderApp(session);
  await openFromMore('Budgets');
}

async function createTotalBudget(limit: string) {
  await pressButton('Add budget');
  await fillField('Monthly limit', limit);
  await pressButton('Save');
}

test('a new monthly budget shows what is left per day', async () => {
  await openBudgets(await createTestSession());

  await createTotalBudget('2200');

  expect(await screen.findByText('100.00 a day')).toBeOnTheScreen();
});

test('saving a budget requests the notification permission', async () => {
  const session = await createTestSession();
  session.platform.notifier.permission = 'undetermined';
  await openBudgets(session);

  await createTotalBudget('2200');

  await waitFor(() => expect(session.platform.notifier.permission).toBe('granted'));
});

test('a limit of zero gets a field error', async () => {
  await openBudgets(await createTestSession());

  await createTotalBudget('0');

  expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
});

test('a failed save keeps the typed limit', async () => {
  const session = await createTestSession();
  session.platform.databaseFiles.failStatements(/INSERT INTO budgets/);
  await openBudgets(session);

  await createTotalBudget('2200');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Monthly limit')).toHaveDisplayValue('2200');
});

test('an earlier month shows its own spending', async () => {
  const session = await createFoodSession('10.00');
  await addTransaction(session, { categoryId: FOOD_ID, amount: '60.00', date: '2024-06-15' });
  await openBudgets(session);

  await pressButton('Month, July');
  await pressButton('June 2024');

  expect(await findButton('Food, 40.00 left, 60.00, 60% of 100.00')).toBeOnTheScreen();
});

test('a start day after today selects the period that began last month', async () => {
  await openBudgets(await createFoodSession('10.00'));

  await pressButton(/^Month starts on/);
  await selectOption('Day 25');

  expect(await findButton('Month, 25 Jun – 24 Jul')).toBeOnTheScreen();
});

test('turning rollover on stores it from the selected month', async () => {
  const session = await createFoodSession('10.00');
  await openBudgets(session);
  await pressButton(/^Food, 90/);
  await pressButton('Edit budget');

  fireEvent(await screen.findByLabelText('Roll over'), 'valueChange', true);
  await pressButton('Save');

  await screen.findByText('Rolled over');
  expect(await listBudgets(session.database)).toMatchObject([
    { month: '2024-06', hasRollover: false },
    { month: '2024-07', hasRollover: true, limitAmount: '100.00' },
  ]);
});

test('Undo restores a removed budget', async () => {
  await openBudgets(await createFoodSession('10.00'));
  await pressButton(/^Food, 90/);
  await pressButton('Edit budget');
  await pressButton('Remove budget');
  await screen.findByText(/^Spent 1–31 Jul/);

  await pressButton('Undo');

  expect(await screen.findByText('10.00 of 100.00 · 10%')).toBeOnTheScreen();
});

test('a limit in a currency without a cached rate says that it is not converted', async () => {
  const session = await createTestSession();
  await addBudget(session, { categoryId: null, currency: 'EUR' });

  await openBudgets(session);

  expect(await screen.findByText(/^The limit of EUR\s100.00 is not converted/)).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const session = await createFoodSession('10.00');
  session.platform.databaseFiles.failStatements(/FROM budgets WHERE deleted/, 'disk I/O error');
  await openBudgets(session);
  await findButton('Month, July');
  await findButton('Retry');

  session.platform.databaseFiles.failStatements(null);
  await pressButton('Retry');

  expect(await findButton(/^Food, 90.00 left/)).toBeOnTheScreen();
});

test('the Dashboard lists an overspent category', async () => {
  await renderApp(await createFoodSession('142.10'));

  expect(await findButton('Food, 142.10 of 100.00, 42.10 over')).toBeOnTheScreen();
});

test('a tapped notification opens its budget', async () => {
  const session = await createFoodSession('85.00');
  await renderApp(session);
  await screen.findByLabelText('More');

  const { pressedTarget } = session.platform.notifier;
  act(() => pressedTarget.setValue({ kind: 'budget', categoryId: FOOD_ID, month: '2024-07' }));

  expect(await screen.findByText('85.00 of 100.00 · 85%')).toBeOnTheScreen();
});

describe('with notifications denied', () => {
  async function createDeniedSession(amount: string) {
    const session = await createFoodSession(amount);
    session.platform.notifier.permission = 'denied';
    return session;
  }

  test('the alert appears in the app and opens its budget', async () => {
    await renderApp(await createDeniedSession('85.00'));

    await pressButton(/^Food has reached 80%/);

    expect(await screen.findByText('85.00 of 100.00 · 85%')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(/^Food has reached 80%/)).toBeNull());
  });

  test('a refused request leads to the system settings', async () => {
    const session = await createDeniedSession('10.00');
    const openSettings = jest.spyOn(session.platform.device, 'openSettings');
    await openBudgets(session);

    await pressButton('Turn on');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

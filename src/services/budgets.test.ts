import { addBudget } from '../../test/support/planning';
import { addCategory, addRates, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { listOverspentBudgets } from '../domain/budgetProgress';
import { getDefaultCategoryId } from '../domain/defaultRecords';
import {
  getBudgetHistory,
  getBudgetOverview,
  getEditedBudget,
  setMonthStartDay,
  undoBudgetChange,
} from './budgets';
import { updateProfile } from './profile';
import type { Session } from './session';

const FOOD_ID = getDefaultCategoryId('food');
const FUN_ID = getDefaultCategoryId('fun');

async function getFoodBudget(session: Session, month = '2024-07') {
  return (await getBudgetHistory(session, { categoryId: FOOD_ID, month })).current;
}

async function listAvailableAmounts(session: Session, months: string[]) {
  const budgets = await Promise.all(months.map(month => getFoodBudget(session, month)));
  return budgets.map(budget => budget.usage?.available);
}

function addFoodExpense(session: Session, amount: string, date = '2024-07-10') {
  return addTransaction(session, { categoryId: FOOD_ID, amount, date });
}

describe('limits', () => {
  test('a limit continues into later months and does not apply to earlier ones', async () => {
    const session = await createTestSession();
    await addBudget(session, { month: '2024-05' });

    expect(await listAvailableAmounts(session, ['2024-04', '2025-01'])).toEqual([
      undefined,
      '100.00',
    ]);
  });

  test('changing a limit leaves earlier months unchanged', async () => {
    const session = await createTestSession();
    await addBudget(session, { month: '2024-05' });

    await addBudget(session, { month: '2024-07', limitAmount: '150.00' });

    expect(await listAvailableAmounts(session, ['2024-06', '2024-07'])).toEqual([
      '100.00',
      '150.00',
    ]);
  });

  test('removing a budget keeps it in earlier months', async () => {
    const session = await createTestSession();
    await addBudget(session, { month: '2024-05' });

    await addBudget(session, { month: '2024-07', limitAmount: null });

    expect(await listAvailableAmounts(session, ['2024-06', '2024-08'])).toEqual([
      '100.00',
      undefined,
    ]);
  });

  test.each(['2024-05', '2024-07'])(
    'undoing a removal restores the limit set in %s',
    async month => {
      const session = await createTestSession();
      await addBudget(session, { month });
      const removal = await addBudget(session, { month: '2024-07', limitAmount: null });

      await undoBudgetChange(session, removal);

      expect((await getFoodBudget(session)).usage?.limit).toBe('100.00');
    },
  );

  test('a new budget defaults to the first category without a limit', async () => {
    const session = await createTestSession();
    await addBudget(session, { categoryId: null });
    await addBudget(session, { categoryId: FOOD_ID });

    expect((await getEditedBudget(session, { month: '2024-07' })).category?.name).toBe('Groceries');
  });
});

describe('spending', () => {
  test('a subcategory counts toward the budget of its parent', async () => {
    const session = await createTestSession();
    const coffee = await addCategory(session, { parentId: FOOD_ID });
    await addFoodExpense(session, '20.00');
    await addTransaction(session, { categoryId: coffee.id, amount: '5.50' });
    await addTransaction(session, { categoryId: FUN_ID, amount: '99.00' });

    expect((await getFoodBudget(session)).spent).toBe('25.50');
  });

  test('the total counts all expenses net of refunds, and no income', async () => {
    const session = await createTestSession();
    await addFoodExpense(session, '150.00');
    await addTransaction(session, { amount: '50.00' });
    await addTransaction(session, { amount: '80.00', isRefund: true });
    await addTransaction(session, { type: 'income', amount: '1000.00' });

    expect((await getBudgetOverview(session, '2024-07')).total.spent).toBe('120.00');
  });

  test('spending follows the start day of the month', async () => {
    const session = await createTestSession({ today: '2025-05-17' });
    await updateProfile(session, { monthStartDay: 25 });
    await addFoodExpense(session, '1.00', '2025-04-24');
    await addFoodExpense(session, '2.00', '2025-04-25');
    await addFoodExpense(session, '4.00', '2025-05-24');
    await addFoodExpense(session, '8.00', '2025-05-25');

    expect((await getFoodBudget(session, '2025-04')).spent).toBe('6.00');
  });

  test('an expense without a rate is counted as left out', async () => {
    const session = await createTestSession();
    await addTransaction(session, { categoryId: FOOD_ID, currency: 'USD' });

    expect(await getFoodBudget(session)).toMatchObject({ spent: '0.00', unconvertedCount: 1 });
  });

  test('the percentage is rounded down', async () => {
    const session = await createTestSession();
    await addBudget(session);
    await addFoodExpense(session, '99.99');

    expect((await getFoodBudget(session)).usage?.percentage).toBe(99);
  });

  test('overspent budgets are ordered by their excess amount', async () => {
    const session = await createTestSession();
    await addBudget(session, { categoryId: FOOD_ID, limitAmount: '10.00' });
    await addBudget(session, { categoryId: FUN_ID, limitAmount: '500.00' });
    await addFoodExpense(session, '30.00');
    await addTransaction(session, { categoryId: FUN_ID, amount: '600.00' });

    const { categoryBudgets } = await getBudgetOverview(session, '2024-07');

    expect(listOverspentBudgets(categoryBudgets)).toMatchObject([
      { categoryId: FUN_ID },
      { categoryId: FOOD_ID },
    ]);
  });
});

describe('rollover', () => {
  test('a limit of 300 with 260 and then 390 spent leaves 340 and then 250 available', async () => {
    const session = await createTestSession();
    await addBudget(session, { month: '2024-05', limitAmount: '300.00', hasRollover: true });
    await addFoodExpense(session, '260.00', '2024-05-10');
    await addFoodExpense(session, '390.00', '2024-06-10');

    expect(await listAvailableAmounts(session, ['2024-06', '2024-07'])).toEqual([
      '340.00',
      '250.00',
    ]);
  });

  test('months before rollover was turned on carry nothing', async () => {
    const session = await createTestSession();
    await addBudget(session, { month: '2024-01' });
    await addBudget(session, { month: '2024-06', hasRollover: true });

    expect(await listAvailableAmounts(session, ['2024-06', '2024-07'])).toEqual([
      '100.00',
      '200.00',
    ]);
  });

  test('a changed limit keeps the amount that has rolled over', async () => {
    const session = await createTestSession();
    await addBudget(session, { month: '2024-06', hasRollover: true });
    await addBudget(session, { month: '2024-07', limitAmount: '50.00', hasRollover: true });

    expect((await getFoodBudget(session)).usage?.available).toBe('150.00');
  });

  test('a deficit larger than the limit uses up the next month', async () => {
    const session = await createTestSession();
    await addBudget(session, { month: '2024-06', hasRollover: true });
    await addFoodExpense(session, '250.00', '2024-06-10');

    expect((await getFoodBudget(session)).usage).toMatchObject({
      remaining: '-50.00',
      percentage: 100,
    });
  });
});

describe('changing the start day', () => {
  test('keeps the current limit when the current period gets an earlier month', async () => {
    const session = await createTestSession({ today: '2025-05-17' });
    await addBudget(session);

    await setMonthStartDay(session, 25);

    expect(await listAvailableAmounts(session, ['2025-03', '2025-04'])).toEqual([
      undefined,
      '100.00',
    ]);
  });

  test('does not let the previous limit return in the next period', async () => {
    const session = await createTestSession({ today: '2025-05-17' });
    await addBudget(session);
    await setMonthStartDay(session, 25);

    await addBudget(session, { limitAmount: '250.00' });

    expect(await listAvailableAmounts(session, ['2025-05'])).toEqual(['250.00']);
  });

  test('adds no period to the rollover when the current period gets a later month', async () => {
    const session = await createTestSession({ today: '2025-05-17' });
    await setMonthStartDay(session, 25);
    await addBudget(session, { hasRollover: true });

    await setMonthStartDay(session, 1);

    expect(await listAvailableAmounts(session, ['2025-05'])).toEqual(['100.00']);
  });
});

describe('after a change of base currency', () => {
  async function createRebasedSession() {
    const session = await createTestSession({ today: '2024-07-20' });
    await updateProfile(session, { monthStartDay: 10 });
    await addBudget(session, { limitAmount: '1000.00' });
    await updateProfile(session, { baseCurrency: 'EUR' });
    return session;
  }

  test('a limit is converted at the first day of its period', async () => {
    const session = await createRebasedSession();
    await addRates(session, '2024-07-10', { SGD: '1.4605' });
    await addRates(session, '2024-07-19', { SGD: '1.4646' });

    expect((await getFoodBudget(session)).usage).toMatchObject({ limit: '684.70', isFinal: true });
  });

  test('a limit without a cached rate has no usage', async () => {
    const session = await createRebasedSession();

    expect(await getFoodBudget(session)).toMatchObject({
      plan: { limit: { amount: '1000.00', currency: 'SGD' } },
      usage: null,
    });
  });

  test('the overview names the rates that it requires', async () => {
    const session = await createRebasedSession();

    expect((await getBudgetOverview(session, '2024-07')).requiredRates).toEqual({
      currencies: ['SGD', 'EUR'],
      dates: ['2024-07-10'],
    });
  });
});

import { addCategory, addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { getDefaultCategoryId } from '../domain/defaultRecords';
import { getSpendingSummary } from './advisor';
import { updateProfile } from './profile';

const FOOD_ID = getDefaultCategoryId('food');

test('the summary holds totals by parent category and no merchant or note', async () => {
  const session = await createTestSession();
  const coffee = await addCategory(session, { parentId: FOOD_ID });
  await addTransaction(session, {
    amount: '20.00',
    categoryId: FOOD_ID,
    merchant: 'Noodle bar',
    note: 'Birthday',
  });
  await addTransaction(session, { amount: '4.50', categoryId: coffee.id });
  await addTransaction(session, { amount: '100.00', type: 'income' });

  expect(await getSpendingSummary(session)).toEqual({
    currency: 'SGD',
    today: '2024-07-10',
    months: [
      {
        startDate: '2024-07-01',
        endDate: '2024-07-31',
        income: '100.00',
        expenses: '24.50',
        savings: '75.50',
        unconvertedCount: 0,
        categories: [
          { name: 'Food', kind: 'expense', total: '24.50' },
          { name: null, kind: 'income', total: '100.00' },
        ],
      },
    ],
  });
});

test('the summary covers six months that follow the month start day', async () => {
  const session = await createTestSession();
  await updateProfile(session, { monthStartDay: 25 });
  for (const date of ['2024-07-10', '2024-01-25', '2024-01-24']) {
    await addTransaction(session, { date });
  }

  const { months } = await getSpendingSummary(session);

  expect(months.map(month => month.startDate)).toEqual(['2024-06-25', '2024-01-25']);
});

test('the summary counts the transactions that have no rate', async () => {
  const session = await createTestSession();
  await addTransaction(session, { currency: 'USD' });

  expect((await getSpendingSummary(session)).months).toMatchObject([
    { expenses: '0.00', unconvertedCount: 1 },
  ]);
});

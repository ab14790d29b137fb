import { fireEvent, screen } from '@testing-library/react-native';
import { addCategory, addTransaction } from '../../../test/support/records';
import {
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';
import { getDefaultCategoryId } from '../../domain/defaultRecords';

/** July has Food 30 and its child Coffee 10; June has 77 without a category. */
async function openReports() {
  const session = await createTestSession({ today: '2024-07-10' });
  const foodId = getDefaultCategoryId('food');
  const coffee = await addCategory(session, { name: 'Coffee', parentId: foodId });
  await addTransaction(session, { amount: '30.00', categoryId: foodId, merchant: 'Ramen bar' });
  await addTransaction(session, { amount: '10.00', categoryId: coffee.id, merchant: 'Kopi stall' });
  await addTransaction(session, { amount: '77.00', date: '2024-06-30' });
  await renderApp(session);
  await openFromMore('Reports');
}

test('a child counts toward its parent', async () => {
  await openReports();

  expect(await screen.findByLabelText('Food, 2 transactions, 40.00, 100.0%')).toBeOnTheScreen();
});

test("a parent's own row lists its transactions without those of its children", async () => {
  await openReports();

  await pressButton(/^Food, 2 transactions/);
  await pressButton('Food (general), 1 transaction, 30.00, 75.0%');

  expect(await screen.findByLabelText(/^Ramen bar, Food/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Kopi stall/)).toBeNull();
});

test('the report follows the selected period', async () => {
  await openReports();

  await pressButton(/^Period,/);
  await selectOption('Last month');

  expect(await screen.findByLabelText(/^Uncategorized, 1 transaction, 77.00/)).toBeOnTheScreen();
});

test('the trend shows the previous month after its decrement action', async () => {
  await openReports();
  const chart = await screen.findByRole('slider');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'June 2024: income 0.00, expenses 77.00' });
});

async function pickStartDate(date: string) {
  await pressButton(/^Period,/);
  await selectOption('Custom dates');
  await pressButton(/^From,/);
  fireEvent(await screen.findByTestId('date-picker'), 'select', date);
}

test('custom dates include their first day', async () => {
  await openReports();

  await pickStartDate('2024-06-30');
  await pressButton('Show report');

  expect(await screen.findByText(/^SGD\s117\.00$/)).toBeOnTheScreen();
});

test('custom dates in reverse order get a field error', async () => {
  await openReports();

  await pickStartDate('2024-08-01');

  expect(await screen.findByText(/end date on or after the start date/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show report' })).toBeDisabled();
});

import { expect, test } from '@playwright/test';
import {
  addExpense,
  fillField,
  getButton,
  getControls,
  getText,
  openFromMore,
  openTab,
  pressButton,
  startAsNewUser,
} from '../browser/phone';
import { addCategoryBudget } from '../browser/planning';

test('acceptance check 4: a Food budget of 100 alerts once at 80%', async ({ page }) => {
  const alerts = getControls(page)
    .getByRole('group', { name: 'Delivered notifications' })
    .getByRole('button');
  await startAsNewUser(page);
  await openFromMore(page, 'Budgets');
  await addCategoryBudget(page, 'Food', '100');

  await addExpense(page, { amount: '85', category: 'Food' });
  await expect(alerts).toHaveText([/^Food has reached 80% of its limit/]);
  // Tapping the alert opens its budget and removes it, so a second alert would be visible.
  await alerts.click();
  await expect(getText(page, '85.00 of 100.00')).toBeVisible();

  await addExpense(page, { amount: '5', category: 'Food' });
  await openTab(page, 'More');
  await expect(getText(page, '90.00 of 100.00')).toBeVisible();
  await expect(alerts).toHaveCount(0);
});

test('acceptance check 5: paying a bill due on 31 January moves it to the end of February', async ({
  page,
}) => {
  await startAsNewUser(page);
  await openFromMore(page, 'Bills');
  await pressButton(page, 'Add bill');
  await fillField(page, 'Name', 'Rent');
  await fillField(page, 'Amount', '1850');
  await pressButton(page, /^First due date/);
  await fillField(page, 'Pick a date', '2096-01-31');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await pressButton(page, 'Mark Rent as paid');

  await expect(getButton(page, /^Rent, (29 Feb|Feb 29,) 2096/)).toBeVisible();
  await openTab(page, 'Transactions');
  await expect(getButton(page, /^Rent,.*−1,850\.00/)).toBeVisible();
});

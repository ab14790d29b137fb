import { expect, test } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/logins';
import { captureScreen } from '../browser/captureScreen';
import {
  enterExpense,
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  selectOption,
  signIn,
  startAsNewUser,
  typeAmount,
} from '../browser/phone';

test('a year of transactions', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await expect(getButton(page, /^Monthly budget/)).toBeVisible();
  await expect(getButton(page, /^Portfolio/)).toBeVisible();
  await expect(getText(page, /not converted yet/)).toBeHidden();
  await captureScreen(page, 'dashboard');
  await pressButton(page, 'Add');
  await captureScreen(page, 'dashboard-add');
  await pressButton(page, 'Close');
  await pressButton(page, /^Month,/);
  await captureScreen(page, 'month-picker');
  await pressButton(page, 'Close');

  await openTab(page, 'Transactions');
  await expect(getButton(page, /−\d/)).toBeVisible();
  await captureScreen(page, 'transactions');
  await pressButton(page, 'Show calendar');
  await captureScreen(page, 'transactions-calendar');
  await fillField(page, 'Search merchant or note', 'cafe');
  await expect(getText(page, 'Café Lumière')).toBeVisible();
  await captureScreen(page, 'transactions-search');

  await enterExpense(page, {
    amount: '1480',
    currency: 'JPY',
    category: 'Food',
    merchant: 'Ramen lunch',
  });
  await captureScreen(page, 'editor');
  await pressButton(page, /Edit conversion/);
  await captureScreen(page, 'editor-conversion');
  await pressButton(page, 'Done');
  await selectOption(page, 'Transfer');
  await pressButton(page, /^To,/);
  await captureScreen(page, 'account-picker');
  await selectOption(page, /^Euro account/);
  await captureScreen(page, 'editor-transfer');
});

test('no transactions', async ({ page }) => {
  await startAsNewUser(page);
  await expect(getButton(page, /^Set a monthly budget/)).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
  await openTab(page, 'Transactions');
  await captureScreen(page, 'transactions-empty');

  await enterExpense(page, { amount: '5' });
  await pressButton(page, 'Divide');
  await typeAmount(page, '0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'editor-error');
  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-discard');
});

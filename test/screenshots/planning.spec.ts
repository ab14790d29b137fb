import { expect, test } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/logins';
import { captureScreen } from '../browser/captureScreen';
import {
  addExpense,
  fillField,
  getButton,
  getControls,
  getText,
  openFromMore,
  openTab,
  pressButton,
  signIn,
  startAsNewUser,
} from '../browser/phone';
import { addCategoryBudget } from '../browser/planning';

test('budgets of the demo user', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await openFromMore(page, 'Budgets');
  await expect(getButton(page, /^Groceries/)).toBeVisible();
  await captureScreen(page, 'budgets');

  await pressButton(page, /^Month starts on/);
  await captureScreen(page, 'budgets-month-start');

  await pressButton(page, 'Close');
  await pressButton(page, /^Fun,/);
  await expect(getText(page, 'Rolled over')).toBeVisible();
  await captureScreen(page, 'budget-detail');

  await pressButton(page, 'Edit budget');
  await expect(getButton(page, /^3-month average/)).toBeVisible();
  await captureScreen(page, 'budget-editor');
});

test('bills of the demo user', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await openFromMore(page, 'Bills');
  await expect(getText(page, 'Expected income')).toBeVisible();
  await captureScreen(page, 'bills');

  await pressButton(page, /^Swimming lessons/);
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'bill-paused');

  await pressButton(page, 'Back');
  await pressButton(page, /^Rent,/);
  await expect(getButton(page, 'Show more')).toBeVisible();
  await captureScreen(page, 'bill-detail');

  await pressButton(page, 'Other amount');
  await captureScreen(page, 'bill-other-amount');

  await pressButton(page, 'Close');
  await pressButton(page, 'Edit bill');
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'bill-editor');

  await getButton(page, /^Reminder/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'bill-editor-schedule');
});

test('budgets of a new user who denies notifications', async ({ page }) => {
  await startAsNewUser(page);
  await getControls(page).getByLabel('Allow notifications').uncheck();
  await openFromMore(page, 'Budgets');
  await expect(getText(page, 'No budgets yet')).toBeVisible();
  await captureScreen(page, 'budgets-empty');

  await addCategoryBudget(page, 'Food', '100');
  await addExpense(page, { amount: '142.10', category: 'Food' });
  await openTab(page, 'Dashboard');
  await expect(getText(page, 'Food is over its limit')).toBeVisible();
  await captureScreen(page, 'budget-alert-in-app');

  await pressButton(page, 'Dismiss alert');
  await openFromMore(page, 'Budgets');
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await captureScreen(page, 'budgets-notifications-off');
});

test('bills of a new user', async ({ page }) => {
  await startAsNewUser(page);
  await openFromMore(page, 'Bills');
  await expect(getText(page, 'No bills yet')).toBeVisible();
  await captureScreen(page, 'bills-empty');

  await pressButton(page, 'Add bill');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Check the marked fields.')).toBeVisible();
  await captureScreen(page, 'bill-editor-errors');

  await fillField(page, 'Name', 'Mortgage and service charge for the flat on the river');
  await fillField(page, 'Amount', '123456789012.50');
  await pressButton(page, 'Save');
  await pressButton(page, /^Mark Mortgage/);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'bills-long-values');
});

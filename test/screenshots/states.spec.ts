import { expect, type Page, test } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/logins';
import type { ReadBehavior } from '../../dev/preview/standIns/databaseFiles';
import { createAccount } from '../browser/accounts';
import { captureScreen } from '../browser/captureScreen';
import {
  addExpense,
  getApp,
  getButton,
  getControls,
  getText,
  openFromMore,
  openTab,
  pickCurrency,
  pressButton,
  selectOption,
  setOnline,
  signIn,
  startAsNewUser,
} from '../browser/phone';

function setReadBehavior(page: Page, behavior: ReadBehavior) {
  return getControls(page).getByLabel('Database reads').selectOption(behavior);
}

/** Captures the screen that `openScreen` shows while its reads wait, and after they fail. */
async function captureReadStates(page: Page, name: string, openScreen: () => Promise<void>) {
  await setReadBehavior(page, 'paused');
  await openScreen();
  await expect(getApp(page).getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  await setReadBehavior(page, 'failing');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, `${name}-read-error`);
}

test('loading and failed reads', async ({ page }) => {
  await startAsNewUser(page);
  await expect(getText(page, 'Savings rate')).toBeVisible();
  await captureReadStates(page, 'dashboard', async () => {
    await pressButton(page, /^Month,/);
    await pressButton(page, 'Previous year');
    await pressButton(page, /^March/);
  });
  for (const name of ['Transactions', 'Accounts']) {
    await captureReadStates(page, name.toLowerCase(), () => openTab(page, name));
  }
  for (const name of ['Budgets', 'Reports']) {
    await captureReadStates(page, name.toLowerCase(), () => openFromMore(page, name));
  }
});

test('long names and a 12-digit amount', async ({ page }) => {
  await startAsNewUser(page);
  await createAccount(page, { name: 'Joint savings for the house and the children' });
  await addExpense(page, { amount: '4.5', category: 'Food', merchant: 'Kopi corner' });
  await addExpense(page, {
    amount: '123456789012.34',
    category: 'Groceries',
    merchant: 'Neighbourhood hardware and garden centre',
  });
  await pressButton(page, /^Neighbourhood/);
  await pressButton(page, /^Account,/);
  await selectOption(page, /^Joint savings/);
  await captureScreen(page, 'editor-extreme');

  await pressButton(page, 'Save');
  await expect(getButton(page, /Groceries · Joint savings/)).toBeVisible();
  await captureScreen(page, 'transactions-extreme');

  await openTab(page, 'Dashboard');
  await expect(getButton(page, /^Groceries,/)).toBeVisible();
  await captureScreen(page, 'dashboard-extreme');
});

test('base currency change in progress', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await openFromMore(page, 'Settings');
  await pressButton(page, /^Base currency/);
  await pressButton(page, /^Show totals in/);
  await pickCurrency(page, 'USD');
  await expect(getText(page, 'Latest rate')).toBeVisible();

  // Offline, the change does not reach the demo login's cloud data, which other tests share.
  await setOnline(page, false);
  await setReadBehavior(page, 'slow');
  await pressButton(page, 'Change to USD');
  await expect(getText(page, /^Converting/)).toBeVisible();
  await setReadBehavior(page, 'paused');
  await captureScreen(page, 'base-currency-progress');
});

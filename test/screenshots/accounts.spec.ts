import { expect, test } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/logins';
import { createAccount } from '../browser/accounts';
import { captureScreen } from '../browser/captureScreen';
import {
  fillField,
  getApp,
  getButton,
  getText,
  openFromMore,
  openTab,
  pressButton,
  selectOption,
  signIn,
  startAsNewUser,
} from '../browser/phone';

test('accounts', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await openTab(page, 'Accounts');
  await expect(getText(page, / since /)).toBeVisible();
  await expect(getText(page, /not converted/i)).toBeHidden();
  await captureScreen(page, 'accounts');

  await pressButton(page, 'Reorder and group');
  await expect(getButton(page, 'Reorder Everyday')).toBeVisible();
  await captureScreen(page, 'account-order');
  await selectOption(page, 'Groups');
  await captureScreen(page, 'account-groups');
  await pressButton(page, 'Back');

  await pressButton(page, /^Yen wallet,/);
  await getApp(page).getByRole('slider', { name: 'Balance over 90 days' }).hover();
  await page.mouse.down();
  await expect(getText(page, /\d{4}: [\d,−]+$/)).toBeVisible();
  await captureScreen(page, 'account-detail');
  await page.mouse.up();

  await pressButton(page, 'Adjust balance');
  await captureScreen(page, 'account-adjustment');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit account');
  await expect(getButton(page, 'Delete account')).toBeVisible();
  await captureScreen(page, 'account-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Broker,/);
  await expect(getText(page, 'Total value')).toBeVisible();
  await captureScreen(page, 'account-detail-holdings');
});

test('reports and categories', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await openFromMore(page, 'Reports');
  await pressButton(page, /^Period,/);
  await selectOption(page, 'Last 3 months');
  await expect(getButton(page, /^Show \d+ more/)).toBeVisible();
  await captureScreen(page, 'reports');

  await pressButton(page, /^Food,/);
  await getApp(page)
    .getByRole('img', { name: /^Food,/ })
    .click({ position: { x: 172, y: 92 } });
  await expect(
    getApp(page).getByRole('img', { name: /^(Coffee|Food \(general\)),/ }),
  ).toBeVisible();
  await captureScreen(page, 'reports-subcategories');

  await getApp(page).getByRole('slider').click();
  await getButton(page, /^Singapore Dollar,/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reports-trend');

  await pressButton(page, /^Period,/);
  await selectOption(page, 'Custom dates');
  await captureScreen(page, 'reports-dates');
  await pressButton(page, 'Show report');

  await openFromMore(page, 'Categories');
  await expect(getButton(page, 'Coffee')).toBeVisible();
  await captureScreen(page, 'categories');
  await pressButton(page, 'Coffee');
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'category-editor');
});

test('empty and extreme account states', async ({ page }) => {
  await startAsNewUser(page);
  await openFromMore(page, 'Reports');
  await expect(getText(page, 'No spending in this period.')).toBeVisible();
  await captureScreen(page, 'reports-empty');

  await openTab(page, 'Accounts');
  await pressButton(page, /^Cash,/);
  await expect(getText(page, 'no transactions yet')).toBeVisible();
  await captureScreen(page, 'account-detail-empty');
  await pressButton(page, 'Edit account');
  await pressButton(page, 'Delete account');
  await expect(getText(page, 'Add the accounts you pay from')).toBeVisible();
  await captureScreen(page, 'accounts-empty');

  await pressButton(page, 'Add account');
  await fillField(page, 'Current balance', '1.234');
  await fillField(page, 'Account name', 'Savings');
  await pressButton(page, 'Save');
  await captureScreen(page, 'account-editor-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  const name = 'Joint savings for the house and the children';
  await createAccount(page, { name, balance: '123456789012.34' });
  await createAccount(page, { name: 'Won', currency: 'KPW', balance: '5000' });
  await createAccount(page, { name: 'Old card', kind: 'Credit card', balance: '80' });
  await pressButton(page, /^Old card,/);
  await pressButton(page, 'Edit account');
  await pressButton(page, /^Archive account/);
  await pressButton(page, /^Archived \(1\)/);
  await captureScreen(page, 'accounts-extreme');
});

import { expect, type Page, test } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/logins';
import { captureScreen } from '../browser/captureScreen';
import {
  fillField,
  getButton,
  getText,
  openFromMore,
  openTab,
  pickCurrency,
  pressButton,
  setOnline,
  signIn,
  startAsNewUser,
} from '../browser/phone';

async function discardForm(page: Page) {
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
}

test('invest', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await openTab(page, 'Invest');
  await expect(getText(page, 'Tokyo · delayed')).toBeVisible();
  await expect(getText(page, /JPY \d+%/)).toBeVisible();
  await captureScreen(page, 'invest');

  await setOnline(page, false);
  await captureScreen(page, 'invest-offline');
  await setOnline(page, true);

  await pressButton(page, /^SHEL/);
  await expect(getText(page, 'Previous close')).toBeVisible();
  await captureScreen(page, 'holding');

  await pressButton(page, 'Buy');
  await fillField(page, 'Quantity', '30');
  await captureScreen(page, 'holding-buy');
  await discardForm(page);

  await pressButton(page, 'Sell');
  await fillField(page, 'Quantity', '300');
  await pressButton(page, 'Record sale');
  await captureScreen(page, 'holding-sell-error');
  await discardForm(page);

  await pressButton(page, 'Split');
  await fillField(page, 'New shares', '5');
  await captureScreen(page, 'holding-split');
});

test('first holding', async ({ page }) => {
  await startAsNewUser(page);
  await openTab(page, 'Invest');
  await expect(getText(page, 'Track your investments')).toBeVisible();
  await captureScreen(page, 'invest-empty');

  await pressButton(page, 'Add holding');
  await fillField(page, 'Symbol', 'shel');
  await expect(getButton(page, /London/)).toBeVisible();
  await captureScreen(page, 'holding-editor-search');

  await fillField(page, 'Symbol', 'LIMITED');
  await fillField(page, 'Quantity', '1234567.5');
  await fillField(page, 'Average cost', '98765');
  await expect(getText(page, 'Search is not available')).toBeVisible();
  await captureScreen(page, 'holding-editor');

  await pressButton(page, 'Save');
  await expect(getText(page, 'could not be refreshed')).toBeVisible();
  await captureScreen(page, 'invest-unquoted');

  await pressButton(page, /^LIMITED/);
  await expect(getText(page, 'Valued at its cost')).toBeVisible();
  await captureScreen(page, 'holding-unquoted');
});

test('base currency', async ({ page }) => {
  await signIn(page, TEST_LOGINS.demo.email);
  await openFromMore(page, 'Settings');
  await pressButton(page, /^Base currency/);
  await pressButton(page, /^Show totals in/);
  await pickCurrency(page, 'EUR');
  await expect(getText(page, 'Latest rate')).toBeVisible();
  await captureScreen(page, 'base-currency-preview');

  // Offline, the change does not reach the demo login's cloud data, which other tests share.
  await setOnline(page, false);
  await pressButton(page, 'Change to EUR');
  await expect(getText(page, 'Your totals are now in EUR')).toBeVisible();
  await captureScreen(page, 'base-currency-changed');
});

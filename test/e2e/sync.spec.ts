import { expect, test } from '@playwright/test';
import {
  addExpense,
  getButton,
  getText,
  openFromMore,
  openPhone,
  openTab,
  pressButton,
  selectOption,
  setOnline,
  startOfflineWithRates,
} from '../browser/phone';
import { createConflict, editMerchant, signInOnTwoPhones, waitUntilSynced } from '../browser/sync';

test('acceptance check 1: an offline expense is converted, pending and then synced', async ({
  page,
}) => {
  await startOfflineWithRates(page, 'SGD');

  await addExpense(page, { amount: '10', currency: 'USD', merchant: 'Airport coffee' });
  await expect(getButton(page, /^Airport coffee,.*−1\d\.\d\d, USD\s10\.00$/)).toBeVisible();
  await openFromMore(page, 'Sync history');
  await selectOption(page, 'Pending');
  await expect(getText(page, 'Airport coffee')).toBeVisible();

  await setOnline(page, true);

  await expect(getText(page, 'No changes are waiting to be sent.')).toBeVisible();
  await selectOption(page, 'Synced');
  await expect(getText(page, 'Airport coffee')).toBeVisible();
});

test('an edit that another phone replaced is restored on both phones', async ({
  page,
  browser,
}) => {
  const secondPage = await createConflict(page, browser);

  await pressButton(page, /, Conflict$/);
  await pressButton(page, 'Restore the replaced version');

  await openTab(secondPage, 'Transactions');
  await expect(getButton(secondPage, /^Noodles,/)).toBeVisible();
});

test('a phone whose listener cannot connect receives changes by polling', async ({
  page,
  browser,
}) => {
  const secondPage = await openPhone(browser);
  await secondPage.clock.install();
  await secondPage.route('**/Listen/channel**', route => route.abort());
  await signInOnTwoPhones(page, secondPage);
  await editMerchant(page, 'Lunch', 'Ramen');
  await waitUntilSynced(page);

  await secondPage.clock.fastForward(15_000);

  await openTab(secondPage, 'Transactions');
  await expect(getButton(secondPage, /^Ramen,/)).toBeVisible();
});

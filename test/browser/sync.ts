import { type Browser, expect, type Page } from '@playwright/test';
import {
  addExpense,
  fillField,
  getButton,
  openFromMore,
  openPhone,
  openTab,
  pressButton,
  setOnline,
  signIn,
  startAsNewUser,
} from './phone';

export async function waitUntilSynced(page: Page) {
  await openTab(page, 'Dashboard');
  await expect(getButton(page, 'Sync: Up to date')).toBeVisible();
}

export async function editMerchant(page: Page, merchant: string, newMerchant: string) {
  await openTab(page, 'Transactions');
  await pressButton(page, new RegExp(`^${merchant},`));
  await fillField(page, 'Merchant', newMerchant);
  await pressButton(page, 'Save');
  await expect(getButton(page, new RegExp(`^${newMerchant},`))).toBeVisible();
}

/** Adds the expense `Lunch` as a new user on `page`, and signs the same user in on `secondPage`. */
export async function signInOnTwoPhones(page: Page, secondPage: Page) {
  const email = await startAsNewUser(page);
  await addExpense(page, { amount: '12', category: 'Food', merchant: 'Lunch' });
  await waitUntilSynced(page);
  await signIn(secondPage, email);
  await waitUntilSynced(secondPage);
}

/** Leaves `page` in Sync history, with its edit `Noodles` replaced by the other phone's `Ramen`. */
export async function createConflict(page: Page, browser: Browser) {
  const secondPage = await openPhone(browser);
  await signInOnTwoPhones(page, secondPage);
  await setOnline(page, false);
  await editMerchant(page, 'Lunch', 'Noodles');
  await editMerchant(secondPage, 'Lunch', 'Ramen');
  await waitUntilSynced(secondPage);
  await setOnline(page, true);
  await openFromMore(page, 'Sync history');
  await expect(getButton(page, /, Conflict$/)).toBeVisible();
  return secondPage;
}

import { expect, type Page } from '@playwright/test';
import { fillField, getButton, openTab, pickCurrency, pressButton, selectOption } from './phone';

interface NewAccount {
  name: string;
  kind?: string;
  currency?: string;
  balance?: string;
}

export async function createAccount(page: Page, { name, kind, currency, balance }: NewAccount) {
  await openTab(page, 'Accounts');
  await pressButton(page, 'Add account');
  await fillField(page, 'Account name', name);
  if (currency) {
    await pressButton(page, /^Currency,/);
    await pickCurrency(page, currency);
  }
  if (balance) {
    await fillField(page, 'Current balance', balance);
  }
  if (kind) {
    await selectOption(page, kind);
  }
  await pressButton(page, 'Save');
  await expect(getButton(page, new RegExp(`^${name},`))).toBeVisible();
}

/** Drives the browser preview as a user of the app and as the owner of the simulated phone. */
import { randomUUID } from 'node:crypto';
import { type Browser, expect, type Page, test } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/logins';

/** Includes registration and onboarding, which precede the first request for rates. */
const RATES_TIMEOUT_MS = 120_000;

/** The app, without the device controls beside it. */
export function getApp(page: Page) {
  return page.getByRole('main');
}

export function getControls(page: Page) {
  return page.getByRole('complementary', { name: 'Device controls' });
}

/** Opens another phone, with its own storage. */
export async function openPhone(browser: Browser) {
  const { baseURL, locale, viewport } = test.info().project.use;
  return (await browser.newContext({ baseURL, locale, viewport })).newPage();
}

export function setOnline(page: Page, isOnline: boolean) {
  return getControls(page).getByLabel('Online', { exact: true }).setChecked(isOnline);
}

/** Hidden screens stay mounted, so only visible matches count. */
export function getText(page: Page, text: string | RegExp) {
  return getApp(page).getByText(text).filter({ visible: true }).first();
}

/** A string `name` must match exactly. Of several matches, the topmost layer's is last. */
export function getButton(page: Page, name: string | RegExp) {
  return getApp(page).getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function confirmDialog(page: Page, buttonName: string) {
  return page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}

export function selectOption(page: Page, name: string | RegExp) {
  return getApp(page).getByRole('radio', { name, exact: true }).last().click();
}

export function fillField(page: Page, label: string, text: string) {
  return getApp(page)
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .last()
    .fill(text);
}

export function openTab(page: Page, name: string) {
  return getApp(page).getByRole('tab', { name }).click();
}

export async function openFromMore(page: Page, name: string) {
  await openTab(page, 'More');
  // Pressing the selected tab again returns to its first screen.
  await openTab(page, 'More');
  await pressButton(page, name);
}

/** Rejects at once with the cause when the app throws before it shows Sign-in. */
async function openApp(page: Page) {
  const failure = new Promise((_, reject) => page.once('pageerror', reject));
  await Promise.race([failure, page.goto('/').then(() => getButton(page, 'Sign in').waitFor())]);
}

async function submitCredentials(page: Page, email: string, buttonName: string) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, buttonName);
}

export async function signIn(page: Page, email: string) {
  await openApp(page);
  await submitCredentials(page, email, 'Sign in');
}

/** Creates a user, who then sees Onboarding, and returns the email. */
export async function register(page: Page, emailPrefix = 'user') {
  const email = `${emailPrefix}-${randomUUID().slice(0, 8)}@example.com`;
  await openApp(page);
  await pressButton(page, 'New here? Create an account');
  await submitCredentials(page, email, 'Create account');
  return email;
}

export async function pickCurrency(page: Page, currency: string) {
  await fillField(page, 'Search', currency);
  await selectOption(page, new RegExp(`^${currency},`));
}

/** Registers, completes Onboarding with the default Cash account and returns the email. */
export async function startAsNewUser(page: Page, baseCurrency = 'SGD') {
  const email = await register(page);
  await pressButton(page, /^Base currency/);
  await pickCurrency(page, baseCurrency);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip for now');
  await pressButton(page, 'Start using Crossrate');
  await getApp(page).getByRole('tab', { name: 'Dashboard' }).waitFor();
  return email;
}

/** Starts as a new user, and goes offline once the app has received today's rates. */
export async function startOfflineWithRates(page: Page, baseCurrency: string) {
  const ratesResponse = page.waitForResponse(
    response => response.url().endsWith('/fxRates') && response.request().method() === 'POST',
    { timeout: RATES_TIMEOUT_MS },
  );
  await startAsNewUser(page, baseCurrency);
  await (await ratesResponse).finished();
  await setOnline(page, false);
}

export async function typeAmount(page: Page, amount: string) {
  for (const character of amount) {
    await pressButton(page, character === '.' ? 'Decimal separator' : character);
  }
}

export interface Expense {
  amount: string;
  currency?: string;
  category?: string;
  merchant?: string;
}

export async function fillExpense(page: Page, { amount, currency, category, merchant }: Expense) {
  if (currency) {
    await pressButton(page, /^Currency,/);
    await pickCurrency(page, currency);
  }
  await typeAmount(page, amount);
  if (category) {
    await selectOption(page, category);
  }
  if (merchant) {
    await fillField(page, 'Merchant', merchant);
  }
}

/** Opens the editor from the Transactions tab and fills it in without saving. */
export async function enterExpense(page: Page, expense: Expense) {
  await openTab(page, 'Transactions');
  await pressButton(page, 'Add transaction');
  await fillExpense(page, expense);
}

export async function saveEditor(page: Page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

export async function addExpense(page: Page, expense: Expense) {
  await enterExpense(page, expense);
  await saveEditor(page);
}

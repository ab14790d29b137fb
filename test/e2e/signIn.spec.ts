import { expect, test } from '@playwright/test';
import { HOST, PORTS, PROJECT_ID } from '../../dev/settings';
import {
  fillField,
  getApp,
  getText,
  openPhone,
  pressButton,
  register,
  setOnline,
} from '../browser/phone';

const RESET_CODES_URL = `http://${HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

test('an unreachable sign-in shows the cause and keeps the typed text', async ({ page }) => {
  await page.goto('/');
  await setOnline(page, false);
  await fillField(page, 'Email', 'someone@example.com');
  await fillField(page, 'Password', 'typed password');

  await pressButton(page, 'Sign in');

  await expect(getText(page, 'can’t reach the internet')).toBeVisible();
  await expect(getApp(page).getByLabel('Password', { exact: true })).toHaveValue('typed password');
});

test('a Google ID token signs in', async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Continue with Google');

  await expect(getText(page, 'Pick your base currency')).toBeVisible();
});

test('Forgot password sends a reset link', async ({ page, browser, request }) => {
  const email = await register(page);
  await expect(getText(page, 'Pick your base currency')).toBeVisible();
  const otherPhone = await openPhone(browser);
  await otherPhone.goto('/');

  await pressButton(otherPhone, 'Forgot password?');
  await fillField(otherPhone, 'Email', email);
  await pressButton(otherPhone, 'Send reset link');

  await expect(getText(otherPhone, 'on its way')).toBeVisible();
  const { oobCodes } = await (await request.get(RESET_CODES_URL)).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
  await otherPhone.context().close();
});

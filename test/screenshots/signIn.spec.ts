import { expect, test } from '@playwright/test';
import { captureScreen } from '../browser/captureScreen';
import { fillField, getText, pressButton, register, selectOption } from '../browser/phone';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'Welcome to Crossrate')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await fillField(page, 'Email', 'nobody@example.com');
  await fillField(page, 'Password', 'incorrect');
  await pressButton(page, 'Sign in');
  await expect(getText(page, 'don’t match')).toBeVisible();
  await captureScreen(page, 'sign-in-error');

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send reset link');
  await expect(getText(page, 'on its way')).toBeVisible();
  await captureScreen(page, 'sign-in-reset');
});

test('onboarding', async ({ page }) => {
  await register(page);
  await expect(getText(page, 'Pick your base currency')).toBeVisible();
  await captureScreen(page, 'onboarding-currency');

  await pressButton(page, /^Base currency/);
  await captureScreen(page, 'currency-picker');

  await selectOption(page, /^SGD,/);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-account');

  await pressButton(page, 'Skip for now');
  await captureScreen(page, 'onboarding-privacy');

  await pressButton(page, 'Start using Crossrate');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getText(page, 'Plan and review')).toBeVisible();
  await captureScreen(page, 'more');
});

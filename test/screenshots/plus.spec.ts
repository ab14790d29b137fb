import { expect, test } from '@playwright/test';
import { captureScreen } from '../browser/captureScreen';
import { getText, pressButton, setOnline, startAsNewUser } from '../browser/phone';
import { openPaywall, setStoreBehavior } from '../browser/plus';

test('paywall', async ({ page }) => {
  await startAsNewUser(page);
  await openPaywall(page);
  await expect(getText(page, '$3.99 a month')).toBeVisible();
  await captureScreen(page, 'paywall');

  await pressButton(page, 'Restore');
  await expect(getText(page, 'No active subscription')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await setStoreBehavior(page, 'pend');
  await pressButton(page, 'Purchase');
  await expect(getText(page, 'waiting for approval')).toBeVisible();
  await captureScreen(page, 'paywall-pending');

  await setStoreBehavior(page, 'fail');
  await pressButton(page, 'Retry');
  await expect(getText(page, 'not answering')).toBeVisible();
  await captureScreen(page, 'paywall-error');

  await setOnline(page, false);
  await captureScreen(page, 'paywall-offline');

  await setOnline(page, true);
  await setStoreBehavior(page, 'succeed');
  await pressButton(page, 'Purchase');
  await expect(getText(page, 'You have Plus')).toBeVisible();
  await captureScreen(page, 'paywall-active');
});

test('paywall while the price loads', async ({ page }) => {
  await startAsNewUser(page);
  await setStoreBehavior(page, 'hang');
  await openPaywall(page);
  await expect(getText(page, 'Getting the price')).toBeVisible();
  await captureScreen(page, 'paywall-loading');
});

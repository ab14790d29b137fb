import { expect, test } from '@playwright/test';
import { getControls, getText, pressButton, setOnline, startAsNewUser } from '../browser/phone';
import { openPaywall, setStoreBehavior } from '../browser/plus';

test('the Paywall stays open until a retried purchase succeeds', async ({ page }) => {
  await startAsNewUser(page);
  await openPaywall(page);
  await expect(getText(page, '$3.99 a month')).toBeVisible();

  await setStoreBehavior(page, 'cancel');
  await pressButton(page, 'Purchase');
  await expect(getText(page, 'You have not been charged')).toBeVisible();

  await setStoreBehavior(page, 'fail');
  await pressButton(page, 'Retry');
  await expect(getText(page, 'The app store is not answering')).toBeVisible();

  await setStoreBehavior(page, 'succeed');
  await pressButton(page, 'Retry');
  await expect(getText(page, 'You have Plus')).toBeVisible();
});

test('a pending purchase that the store approves lasts through an offline restart', async ({
  page,
}) => {
  await startAsNewUser(page);
  await openPaywall(page);
  await setStoreBehavior(page, 'pend');
  await pressButton(page, 'Purchase');
  await expect(getText(page, 'waiting for approval')).toBeVisible();

  await getControls(page).getByRole('button', { name: 'Grant Plus' }).click();
  await expect(getText(page, 'You have Plus')).toBeVisible();

  await setOnline(page, false);
  await page.reload();
  await openPaywall(page);
  await expect(getText(page, 'You have Plus')).toBeVisible();
});

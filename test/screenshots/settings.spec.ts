import { expect, test } from '@playwright/test';
import { captureScreen } from '../browser/captureScreen';
import {
  getApp,
  getControls,
  getText,
  openFromMore,
  pressButton,
  startAsNewUser,
} from '../browser/phone';

test('settings and lock', async ({ page }) => {
  await startAsNewUser(page);
  await openFromMore(page, 'Settings');
  const lockSwitch = getApp(page).getByRole('switch', { name: 'Face ID lock' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await captureScreen(page, 'settings');
  await pressButton(page, /^Security & Privacy/);
  await captureScreen(page, 'security-and-privacy');

  await getControls(page).getByLabel('Face ID result').selectOption('failed');
  await page.reload();
  await expect(getText(page, 'That did not work')).toBeVisible();
  await captureScreen(page, 'lock');
});

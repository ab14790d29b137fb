import { expect, test } from '@playwright/test';
import {
  addExpense,
  enterExpense,
  getApp,
  getButton,
  getText,
  openTab,
  pressButton,
  startAsNewUser,
  startOfflineWithRates,
} from '../browser/phone';

test('an expense in USD entered offline shows its SGD value and survives a restart', async ({
  page,
}) => {
  await startOfflineWithRates(page, 'SGD');

  await enterExpense(page, { amount: '10', currency: 'USD', category: 'Food', merchant: 'Diner' });
  const conversionText = await getText(page, /SGD\s\d+\.\d\d · rate of/).innerText();
  const [baseAmount] = conversionText.match(/\d+\.\d\d/);
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Diner/)).toContainText(`−${baseAmount}`);

  await page.reload();

  await expect(getApp(page).getByLabel(`Expenses, ${baseAmount}`)).toBeVisible();
  await openTab(page, 'Transactions');
  await expect(getButton(page, /^Diner/)).toContainText(new RegExp(`−${baseAmount}USD\\s10.00`));
});

test('a swipe to the left deletes a transaction, and Undo restores it', async ({ page }) => {
  await startAsNewUser(page);
  await addExpense(page, { amount: '5', merchant: 'Kopi' });
  const row = getButton(page, /^Kopi/);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 12 });
  await page.mouse.up();

  await expect(getText(page, 'Add your first transaction.')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(row).toBeVisible();
});

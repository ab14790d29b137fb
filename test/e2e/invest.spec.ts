import { expect, type Page, test } from '@playwright/test';
import {
  fillField,
  getApp,
  getButton,
  openTab,
  pressButton,
  saveEditor,
  startAsNewUser,
} from '../browser/phone';

async function saveHolding(page: Page, quantity: string, avgCost: string) {
  await fillField(page, 'Quantity', quantity);
  await fillField(page, 'Average cost', avgCost);
  await saveEditor(page);
}

test('acceptance check 6: a searched holding is priced beside an unknown symbol', async ({
  page,
}) => {
  await startAsNewUser(page, 'USD');
  await openTab(page, 'Invest');
  await pressButton(page, 'Add holding');
  await fillField(page, 'Symbol', 'NOSUCH');
  await saveHolding(page, '1', '7');

  await pressButton(page, 'Add holding');
  await fillField(page, 'Symbol', 'fixed price');
  await pressButton(page, /^FIXED, Fixed Price Inc/);
  await saveHolding(page, '10', '100');

  await expect(getButton(page, /^FIXED/)).toHaveAccessibleName(
    /USD\s1,100.00, 10 × 110.00, Today \+50.00, Return \+100.00/,
  );
  await expect(getButton(page, /^NOSUCH/)).toContainText('at cost');
  await expect(getApp(page).getByLabel('Total return, +100.00')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(getButton(page, /^Portfolio/)).toContainText('1,107.00');
  await openTab(page, 'Accounts');
  await expect(getButton(page, /^Investments/)).toContainText('1,107.00');
});

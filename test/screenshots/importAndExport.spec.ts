import { readFileSync } from 'node:fs';
import { expect, type Page, test } from '@playwright/test';
import { toCalendarDate } from '../../src/domain/dates';
import { captureScreen } from '../browser/captureScreen';
import { pickFile } from '../browser/files';
import {
  getButton,
  getText,
  openFromMore,
  openTab,
  pressButton,
  selectOption,
  setOnline,
  startAsNewUser,
} from '../browser/phone';

const STATEMENT = readFileSync('test/fixtures/statements/signed-amounts.csv');

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await getText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test.beforeEach(async ({ page }) => {
  await startAsNewUser(page);
  await setOnline(page, false);
  await openFromMore(page, 'Import');
});

test('import and export', async ({ page }) => {
  await captureWithText(page, 'Bring your history', 'import-start');

  await pickFile(page, 'Choose a file', STATEMENT, 'everyday-july.csv');
  await captureWithText(page, 'Net of 5 new transactions', 'import-preview');
  await captureWithText(page, 'Text encoding', 'import-columns');

  await pressButton(page, 'Import 5 transactions');
  await captureWithText(page, 'Imported 5 transactions', 'import-done');

  await pickFile(page, 'Choose another file', STATEMENT, 'everyday-july.csv');
  await captureWithText(page, 'Nothing new', 'import-nothing-new');

  await pressButton(page, 'Close');
  await openFromMore(page, 'Export');
  await captureWithText(page, 'None in this period', 'export-month');

  await selectOption(page, 'Dates');
  await captureScreen(page, 'export-dates');

  await openFromMore(page, 'Import');
  await captureWithText(page, 'Imported on this phone', 'import-history');
});

test('import problems and progress', async ({ page }) => {
  await pickFile(page, 'Choose a file', 'Date,Payee,Amount\n03/04/2025,Corner Market,-93.77');
  await captureWithText(page, 'is ambiguous', 'import-date-order');

  await pickFile(page, 'Change', Buffer.from(STATEMENT.toString(), 'latin1'));
  await captureWithText(page, 'can’t be read', 'import-encoding');

  const unreadableRows = '2024-07-01,Shop,n/a\nJuly,Shop,-1\n2024-07-01,Shop,0\nTotal,,-1\n';
  const purchases = '2024-07-01,Corner Market,-93.77\n'.repeat(30_000);
  await pickFile(page, 'Change', `Date,Payee,Amount\n${unreadableRows}${purchases}`);
  await pressButton(page, 'See all');
  await captureWithText(page, 'Line 5', 'import-skipped-rows');

  await pressButton(page, 'Close');
  await pressButton(page, 'Import 30,000 transactions');
  await expect(getButton(page, 'Change')).toBeHidden();
  await captureScreen(page, 'import-progress');
});

test('import of transfers', async ({ page }) => {
  const lines = [
    'Date,Description,Amount,Account',
    '2024-07-01,Credit card bill,-812.40,Everyday',
    '2024-07-03,Payment received,812.40,Visa',
    '2024-07-05,Transfer to savings,-300.00,Everyday',
    '2024-07-05,Transfer from everyday,300.00,Savings',
    '2024-07-06,Corner Market,-93.77,Visa',
  ];
  await pickFile(page, 'Choose a file', lines.join('\n'));
  await page.getByRole('switch', { name: 'Transfer to savings' }).click();
  await captureWithText(page, 'Not matched', 'import-transfers');
});

test('import of a deleted row', async ({ page }) => {
  const statement = `Date,Payee,Amount\n${toCalendarDate(Date.now())},Corner Market,-93.77`;
  await pickFile(page, 'Choose a file', statement);
  await pressButton(page, 'Import 1 transaction');
  await pressButton(page, 'Done');
  await openTab(page, 'Transactions');
  await pressButton(page, /^Corner Market/);
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Delete this transaction?')).toBeVisible();
  await pressButton(page, 'Delete');
  await openFromMore(page, 'Import');

  await pickFile(page, 'Choose a file', statement);
  await captureWithText(page, 'You deleted 1 row', 'import-deleted-row');

  await page.getByRole('switch', { name: 'Add deleted rows again' }).click();
  await expect(getButton(page, 'Import 1 transaction')).toBeEnabled();
});

import { expect, test } from '@playwright/test';
import { captureScreen } from '../browser/captureScreen';
import { addSharedExpense, createLedger, joinLedger } from '../browser/ledgers';
import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openFromMore,
  openPhone,
  openTab,
  pressButton,
  selectOption,
  setOnline,
  startAsNewUser,
} from '../browser/phone';

test('ledger forms', async ({ page }) => {
  await startAsNewUser(page);
  await openFromMore(page, 'Ledgers');
  await expect(getText(page, 'Share expenses with your family')).toBeVisible();
  await captureScreen(page, 'ledgers-empty');

  await setOnline(page, false);
  await pressButton(page, 'Join with a code');
  await expect(getText(page, 'needs a connection')).toBeVisible();
  await captureScreen(page, 'ledger-join-offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Create a ledger');
  await fillField(page, 'Ledger name', 'Home');
  await fillField(page, 'Your name', 'Owner');
  await captureScreen(page, 'ledger-create');

  await pressButton(page, 'Create ledger');
  await expect(getText(page, 'Nothing is shared yet')).toBeVisible();
  await captureScreen(page, 'ledger-empty');
});

test('a shared ledger', async ({ page, browser }) => {
  const otherPage = await openPhone(browser);
  await Promise.all([startAsNewUser(page), startAsNewUser(otherPage, 'EUR')]);
  const inviteCode = await createLedger(page, 'Owner');
  await captureScreen(page, 'ledger-invite');

  await pressButton(page, 'Close');
  await joinLedger(otherPage, inviteCode, 'Member');
  await expect(getText(page, /^Member$/)).toBeVisible();
  await addSharedExpense(page, { amount: '300', category: 'Groceries', merchant: 'Weekly shop' });
  await addSharedExpense(otherPage, {
    amount: '90',
    category: 'Transport',
    merchant: 'Train tickets',
  });
  await expect(getButton(page, /^Train tickets.*EUR/)).toBeVisible();
  await captureScreen(page, 'ledger-detail');

  await pressButton(page, /^Train tickets/);
  await captureScreen(page, 'ledger-entry');

  await pressButton(page, 'Close');
  await pressButton(page, /^Weekly shop/);
  await expect(getButton(page, /^Ledger, Home/)).toBeVisible();
  await captureScreen(page, 'editor-shared');

  await pressButton(page, /^Ledger, Home/);
  await captureScreen(page, 'ledger-split');

  await selectOption(page, 'By amounts');
  await fillField(page, 'Part for Member', '100');
  await pressButton(page, 'Done');
  await expect(getText(page, 'must add up')).toBeVisible();
  await captureScreen(page, 'ledger-split-amounts');

  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, 'Settle up');
  await pressButton(page, /^Member pays you/);
  await fillField(page, 'Amount', '20');
  await captureScreen(page, 'settle-up-record');

  await pressButton(page, 'Record payment');
  await expect(getText(page, 'Member paid you')).toBeVisible();
  await captureScreen(page, 'settle-up');

  await pressButton(page, 'Back');
  await pressButton(page, 'Ledger settings');
  await expect(getText(page, 'Delete ledger')).toBeVisible();
  await captureScreen(page, 'ledger-settings');

  await pressButton(page, /Your name$/);
  await fillField(page, 'Your name', 'Ledger owner');
  await captureScreen(page, 'ledger-display-name');
  await pressButton(page, 'Save');
  await expect(getText(otherPage, 'Ledger owner')).toBeVisible();

  await pressButton(page, 'Member');
  await pressButton(page, 'Remove from ledger');
  await confirmDialog(page, 'Remove from ledger');
  await expect(getText(otherPage, 'You are no longer in')).toBeVisible();
  await captureScreen(otherPage, 'ledger-removed');

  await openFromMore(page, 'Ledgers');
  await expect(getButton(page, /^Home, 1 member/)).toBeVisible();
  await captureScreen(page, 'ledgers');

  await openTab(page, 'Transactions');
  await expect(getText(page, 'Home ledger')).toBeVisible();
  await captureScreen(page, 'transactions-shared');
});

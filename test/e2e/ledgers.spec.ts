import { expect, type Page, test } from '@playwright/test';
import { addSharedExpense, createLedger, joinLedger } from '../browser/ledgers';
import {
  confirmDialog,
  fillField,
  getButton,
  getText,
  openPhone,
  pressButton,
  saveEditor,
  setOnline,
  startAsNewUser,
} from '../browser/phone';

// The tests share one family, because setting it up takes longer than any of them.
test.describe.configure({ mode: 'serial' });

let phoneA: Page;
let phoneB: Page;

test.beforeAll(async ({ browser }) => {
  [phoneA, phoneB] = await Promise.all([openPhone(browser), openPhone(browser)]);
  await Promise.all([startAsNewUser(phoneA, 'SGD'), startAsNewUser(phoneB, 'EUR')]);
  const inviteCode = await createLedger(phoneA, 'Owner');
  await pressButton(phoneA, 'Close');
  await joinLedger(phoneB, inviteCode, 'Member');
  await expect(getText(phoneA, /^Member$/)).toBeVisible();
});

test.afterAll(() => Promise.all([phoneA, phoneB].map(phone => phone.context().close())));

test('acceptance check 8: changes appear on the other phone, which catches up after being offline', async () => {
  await addSharedExpense(phoneA, { amount: '12', merchant: 'Bakery' });
  await expect(getButton(phoneB, /^Bakery, Owner · added.*12\.00/)).toBeVisible();

  await pressButton(phoneA, /^Bakery,/);
  await fillField(phoneA, 'Merchant', 'Cake');
  await saveEditor(phoneA);
  await expect(getButton(phoneB, /^Cake, Owner · edited/)).toBeVisible();

  await setOnline(phoneB, false);
  await expect(getText(phoneB, '● Offline')).toBeVisible();
  await pressButton(phoneA, /^Cake,/);
  await pressButton(phoneA, 'Delete');
  await confirmDialog(phoneA, 'Delete');
  await addSharedExpense(phoneA, { amount: '90', merchant: 'Weekly shop' });
  await expect(getText(phoneB, 'Weekly shop')).toBeHidden();

  await setOnline(phoneB, true);
  await expect(getButton(phoneB, /^Weekly shop, Owner · added.*90\.00/)).toBeVisible();
  await expect(getButton(phoneB, /^Cake, Owner · deleted/)).toBeVisible();
});

test('acceptance check 9: A paid 90 and B paid 30, so B pays A 30 and both are settled', async () => {
  await addSharedExpense(phoneB, { amount: '30', currency: 'SGD', merchant: 'Train tickets' });

  await pressButton(phoneA, 'Settle up');
  await expect(getButton(phoneA, 'Member pays you, Record payment, 30.00')).toBeVisible();
  await pressButton(phoneB, 'Settle up');
  await pressButton(phoneB, 'You pay Owner, Record payment, 30.00');
  await pressButton(phoneB, 'Record payment');

  await expect(getText(phoneB, 'Everyone is settled up')).toBeVisible();
  await expect(getText(phoneA, 'Everyone is settled up')).toBeVisible();
});

test('an owner who leaves hands the ledger to the other member, who can rename it', async () => {
  for (const phone of [phoneA, phoneB]) {
    await pressButton(phone, 'Back');
    await pressButton(phone, 'Ledger settings');
  }

  await pressButton(phoneA, 'Leave ledger');
  await confirmDialog(phoneA, 'Leave ledger');
  await pressButton(phoneB, 'Home, Balances in SGD');
  await fillField(phoneB, 'Ledger name', 'Flat');
  await saveEditor(phoneB);

  await expect(getButton(phoneA, 'Create a ledger')).toBeVisible();
  await expect(getButton(phoneB, 'Flat, Balances in SGD')).toBeVisible();
});

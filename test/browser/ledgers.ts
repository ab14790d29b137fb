import type { Page } from '@playwright/test';
import {
  fillExpense,
  fillField,
  getText,
  openFromMore,
  pressButton,
  saveEditor,
  type Expense,
} from './phone';

/** Creates the ledger "Home" from the empty list and leaves its invitation open. */
export async function createLedger(page: Page, displayName: string): Promise<string> {
  await openFromMore(page, 'Ledgers');
  await pressButton(page, 'Create a ledger');
  await fillField(page, 'Ledger name', 'Home');
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Create ledger');
  await pressButton(page, 'Invite someone');
  return getText(page, /^[2-9A-Z]{4} [2-9A-Z]{4}$/).innerText();
}

export async function joinLedger(page: Page, inviteCode: string, displayName: string) {
  await openFromMore(page, 'Ledgers');
  await pressButton(page, 'Join with a code');
  await fillField(page, 'Invite code', inviteCode.toLowerCase());
  await fillField(page, 'Your name', displayName);
  await pressButton(page, 'Join ledger');
  await getText(page, '● Live').waitFor();
}

/** Adds an expense from the open ledger, split equally. */
export async function addSharedExpense(page: Page, expense: Expense) {
  await pressButton(page, 'Add expense');
  await fillExpense(page, expense);
  await saveEditor(page);
}

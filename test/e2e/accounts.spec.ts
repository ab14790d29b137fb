import { expect, type Page, test } from '@playwright/test';
import { createAccount } from '../browser/accounts';
import {
  addExpense,
  fillField,
  getApp,
  getButton,
  openTab,
  pressButton,
  selectOption,
  startAsNewUser,
} from '../browser/phone';

const DRAG_STEP_COUNT = 30;
const HANDLE_WIDTH = 44;

async function dragRow(page: Page, name: string, distance: number) {
  const handle = getButton(page, `Reorder ${name}`);
  const getBox = () => handle.evaluate(element => element.getBoundingClientRect().toJSON());
  // The list ignores a press until it has measured its rows. A row grows once its drag is active.
  await expect(async () => {
    await page.mouse.up();
    await handle.hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await getBox()).width, { timeout: 2000 })
      .toBeGreaterThan(HANDLE_WIDTH);
  }).toPass();
  const { x, y, width, height } = await getBox();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

async function createGroup(page: Page, name: string) {
  await pressButton(page, 'New group');
  await fillField(page, 'Group name', name);
  await pressButton(page, 'Save group');
  await expect(getApp(page).getByRole('heading', { name, exact: true })).toBeVisible();
}

test('acceptance check 7: an archived account leaves the pickers and keeps its transactions', async ({
  page,
}) => {
  await startAsNewUser(page);
  await addExpense(page, { amount: '12', merchant: 'Bakery' });
  await createAccount(page, { name: 'Savings' });

  await pressButton(page, /^Cash,/);
  await pressButton(page, 'Edit account');
  await pressButton(page, /^Archive account/);
  await expect(getButton(page, /^Archived \(1\)/)).toHaveAttribute('aria-expanded', 'false');

  await openTab(page, 'Transactions');
  await expect(getButton(page, /^Bakery, .*Cash.*12\.00/)).toBeVisible();
  await pressButton(page, 'Add transaction');
  await pressButton(page, /^Account,/);
  await expect(getApp(page).getByRole('dialog').getByRole('radio')).toHaveText([/Savings/]);
});

test('dragging moves an account into a group and reorders the groups', async ({ page }) => {
  await startAsNewUser(page);
  await createAccount(page, { name: 'Savings' });
  await pressButton(page, 'Reorder and group');
  await createGroup(page, 'Home');
  await createGroup(page, 'Abroad');

  await dragRow(page, 'Savings', 160);
  await selectOption(page, 'Groups');
  await expect(getButton(page, 'Abroad, 1 account')).toBeVisible();
  await dragRow(page, 'Home', 120);
  await selectOption(page, 'Accounts');

  await expect(getApp(page).getByRole('heading', { name: /^(Home|Abroad)$/ })).toHaveText([
    'Abroad',
    'Home',
  ]);
});

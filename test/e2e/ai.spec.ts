import { expect, test } from '@playwright/test';
import { dragCropCorner, openCapture, recordSpeech, saveOwnKey } from '../browser/capture';
import {
  enterExpense,
  fillField,
  getApp,
  getButton,
  getControls,
  getText,
  openFromMore,
  pressButton,
  startAsNewUser,
} from '../browser/phone';

test('acceptance check 2: "lunch cost 20 SGD" opens the editor with 20, SGD and Food', async ({
  page,
}) => {
  await startAsNewUser(page, 'EUR');
  await openCapture(page, 'Voice');

  await recordSpeech(page);

  await expect(getText(page, '“lunch cost 20 SGD”')).toBeVisible();
  await expect(getButton(page, 'Amount, 20, Filled in by AI')).toBeVisible();
  await expect(getButton(page, 'Currency, SGD, Filled in by AI')).toBeVisible();
  await expect(getApp(page).getByRole('radio', { name: 'Food, Filled in by AI' })).toBeChecked();
});

test('acceptance check 3: with the camera denied, a settings prompt appears and the library works', async ({
  page,
}) => {
  await startAsNewUser(page);
  await getControls(page).getByLabel('Camera allowed').uncheck();
  await openCapture(page, 'Scan');

  await pressButton(page, 'Camera');
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await pressButton(page, 'Photo library');
  await dragCropCorner(page, 'Top left corner', 40, 30);
  await pressButton(page, 'Use photo');
  await expect(getButton(page, 'Amount, 31.70, Filled in by AI')).toBeVisible();
  await expect(getApp(page).getByLabel('Merchant', { exact: true })).toHaveValue('Corner Market');
});

test('the advisor answers from a request that holds totals and no merchant or note', async ({
  page,
}) => {
  await startAsNewUser(page);
  await enterExpense(page, { amount: '42', category: 'Food', merchant: 'Private merchant' });
  await fillField(page, 'Note', 'Private note');
  await pressButton(page, 'Save');
  await openFromMore(page, 'AI Advisor');
  await saveOwnKey(page, 'sk-local-own-key');
  const request = page.waitForRequest(
    candidate => candidate.url().endsWith('/advisor') && candidate.method() === 'POST',
  );

  await pressButton(page, 'Where did my money go this month?');

  await expect(getText(page, 'Food: SGD 42.00')).toBeVisible();
  expect((await request).postData()).not.toContain('Private');
});

import type { Page } from '@playwright/test';
import { fillField, pressButton, selectOption } from './phone';

/** Starts on the Budgets screen. */
export async function addCategoryBudget(page: Page, categoryName: string, limit: string) {
  await pressButton(page, 'New budget');
  await pressButton(page, /^Budget for/);
  await selectOption(page, categoryName);
  await fillField(page, 'Monthly limit', limit);
  await pressButton(page, 'Save');
}

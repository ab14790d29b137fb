import type { Page } from '@playwright/test';
import type { StoreBehavior } from '../../dev/billing/fakeBilling';
import { getControls, openFromMore, pressButton } from './phone';

export function setStoreBehavior(page: Page, behavior: StoreBehavior) {
  return getControls(page).getByLabel('Store calls').selectOption(behavior);
}

export async function openPaywall(page: Page) {
  await openFromMore(page, 'Settings');
  await pressButton(page, /^Subscription/);
}

import type { Page } from '@playwright/test';
import type { FixtureName } from '../../dev/providers/ai/fixtures';
import { fillField, getApp, getButton, getControls, getText, openTab, pressButton } from './phone';

export async function openCapture(page: Page, method: 'Voice' | 'Scan') {
  await openTab(page, 'Dashboard');
  await pressButton(page, 'Add');
  await pressButton(page, new RegExp(`^${method}`));
}

export async function selectFixture(page: Page, label: 'Speech' | 'Receipt', name: FixtureName) {
  await getControls(page).getByRole('combobox', { name: label }).selectOption(name);
}

/** Holds the record button until the timer has passed `secondCount`. */
export async function holdRecordButton(page: Page, secondCount = 1) {
  await getButton(page, 'Hold to record').hover();
  await page.mouse.down();
  await getText(page, new RegExp(`^0:(0[${secondCount}-9]|[12]\\d)$`)).waitFor();
}

export async function recordSpeech(page: Page) {
  await holdRecordButton(page);
  await page.mouse.up();
}

export async function dragCropCorner(page: Page, name: string, deltaX: number, deltaY: number) {
  const handle = getApp(page).getByRole('slider', { name });
  await handle.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await handle.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 3 });
  await page.mouse.up();
}

export async function saveOwnKey(page: Page, ownKey: string) {
  await pressButton(page, /^Your own API key/);
  await fillField(page, 'API key', ownKey);
  await pressButton(page, 'Save');
}

export async function askAdvisor(page: Page, question: string) {
  await fillField(page, 'Ask a question', question);
  await pressButton(page, 'Send');
}

import { expect, type Page, test } from '@playwright/test';
import {
  askAdvisor,
  dragCropCorner,
  holdRecordButton,
  openCapture,
  recordSpeech,
  saveOwnKey,
  selectFixture,
} from '../browser/capture';
import { captureScreen } from '../browser/captureScreen';
import {
  addExpense,
  getButton,
  getControls,
  getText,
  openFromMore,
  pressButton,
  setOnline,
  startAsNewUser,
} from '../browser/phone';

async function captureWithText(page: Page, text: string, name: string) {
  await expect(getText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

test('voice entry', async ({ page }) => {
  await startAsNewUser(page);
  await getControls(page).getByLabel('Microphone allowed').uncheck();
  await openCapture(page, 'Voice');
  await getButton(page, 'Hold to record').click({ delay: 200 });
  await captureWithText(page, 'Microphone access is off', 'voice-denied');

  await getControls(page).getByLabel('Microphone allowed').check();
  await setOnline(page, false);
  await selectFixture(page, 'Speech', 'no-amount');
  await recordSpeech(page);
  await selectFixture(page, 'Speech', 'taxi');
  await holdRecordButton(page, 2);
  await captureWithText(page, '1 recording is waiting.', 'voice-recording');
  await page.mouse.up();

  await setOnline(page, true);
  await captureWithText(page, 'taxi to the airport', 'editor-voice-draft');

  await pressButton(page, 'Save');
  await pressButton(page, /^To review, 1 draft ready/);
  await pressButton(page, 'Review');
  await captureWithText(page, 'Enter the details yourself.', 'editor-no-amount');
});

test('receipt scan', async ({ page }) => {
  await startAsNewUser(page);
  await getControls(page).getByLabel('Camera allowed').uncheck();
  await selectFixture(page, 'Receipt', 'refusal');
  await openCapture(page, 'Scan');
  await pressButton(page, 'Camera');
  await captureWithText(page, 'Camera access is off', 'scan-denied');

  await pressButton(page, 'Photo library');
  await pressButton(page, 'Use photo');
  await captureWithText(page, 'The AI declined', 'scan-failed');

  await selectFixture(page, 'Receipt', 'supermarket');
  await pressButton(page, 'Scan another');
  await pressButton(page, 'Photo library');
  await dragCropCorner(page, 'Top left corner', 50, 32);
  await dragCropCorner(page, 'Bottom right corner', -50, -32);
  await captureScreen(page, 'scan-crop');

  await pressButton(page, 'Use photo');
  await captureWithText(page, '31.70', 'editor-receipt-draft');

  await pressButton(page, 'Photo');
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await captureScreen(page, 'receipt-photo');

  await pressButton(page, 'Close');
  await pressButton(page, 'Close');
  await pressButton(page, /^To review/);
  await captureWithText(page, 'Corner Market', 'review');
});

test('advisor', async ({ page }) => {
  await startAsNewUser(page);
  await addExpense(page, { amount: '42.5', category: 'Food' });
  await addExpense(page, { amount: '118', category: 'Groceries' });
  await openFromMore(page, 'AI Advisor');
  await captureWithText(page, 'The advisor is part of Plus', 'advisor-locked');

  await pressButton(page, /^Your own API key/);
  await captureScreen(page, 'own-key');
  await pressButton(page, 'Close');
  await saveOwnKey(page, 'sk-local-own-key');
  await captureWithText(page, 'Ask about your money', 'advisor-empty');

  await pressButton(page, 'Where did my money go this month?');
  await expect(getText(page, 'runs no model.')).toBeVisible();
  await askAdvisor(page, 'fixture:truncated');
  await captureWithText(page, 'was cut off', 'advisor-conversation');

  await askAdvisor(page, 'fixture:hang');
  await pressButton(page, 'Stop');
  await setOnline(page, false);
  await captureWithText(page, 'You’re offline', 'advisor-offline');

  await pressButton(page, 'What the advisor sees');
  await captureWithText(page, 'No merchants, notes', 'advisor-summary');
});

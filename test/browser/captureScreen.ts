import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getApp } from './phone';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';
const PHONE_WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);

/** Resolves once two consecutive screenshots are equal, so animations have ended. */
async function waitUntilSettled(page: Page) {
  let previousImage = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < 8; attemptCount++) {
    const image = await getApp(page).screenshot({ type: 'jpeg', quality: 20, scale: 'css' });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).include('#phone').analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 160)).join(' | ')}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Writes the current screen in the light and dark themes and checks its accessibility. */
export async function captureScreen(page: Page, name: string) {
  await getApp(page).evaluate((phone, width) => (phone.style.width = `${width}px`), PHONE_WIDTH);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitUntilSettled(page);
    await getApp(page).screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png` });
  }
  await checkAccessibility(page, name);
}

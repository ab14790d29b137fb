import { mkdir, writeFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { getApp, getControls } from './phone';
import { applyFontScale } from './textScale';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'build/screenshots';
const TIMEOUT_PER_VARIANT_MS = 5_000;
const MAX_ATTEMPT_COUNT = 6;

interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  language: 'en' | 'de';
  fontScale: number;
}

const LIGHT: Variant = {
  name: 'light',
  width: 390,
  height: 844,
  colorScheme: 'light',
  language: 'en',
  fontScale: 1,
};

const EXTRA_VARIANTS: Variant[] = [
  { ...LIGHT, name: 'large-text', fontScale: 1.5 },
  { ...LIGHT, name: 'german', width: 360, height: 780, language: 'de' },
  { ...LIGHT, name: '320', width: 320, height: 568 },
  { ...LIGHT, name: 'german-320', width: 320, height: 568, language: 'de' },
  { ...LIGHT, name: '430', width: 430, height: 932 },
];

const DARK: Variant = { ...LIGHT, name: 'dark', colorScheme: 'dark' };

/** `LIGHT` is last, because the test continues in it. */
const VARIANTS: Variant[] = [
  DARK,
  ...(process.env.SCREENSHOT_VARIANTS === 'all' ? EXTRA_VARIANTS : []),
  LIGHT,
];

async function applyVariant(page: Page, { width, height, colorScheme, language }: Variant) {
  await page.emulateMedia({ colorScheme });
  await getControls(page).getByLabel('System language').selectOption(language);
  await page.evaluate(
    style => document.documentElement.setAttribute('style', style),
    `--phone-width: ${width}px; --phone-height: ${height}px`,
  );
}

/** Returns the first screenshot that equals the one before it, so animations have ended. */
async function takeSettledScreenshot(page: Page, fontScale: number): Promise<Buffer> {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    await applyFontScale(getApp(page), fontScale);
    const image = await getApp(page).screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).include('#phone').analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html.slice(0, 160)).join(' | ')}`);
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}

/** Writes the current screen in each variant and checks its accessibility in both themes. */
export async function captureScreen(page: Page, name: string) {
  test.setTimeout(test.info().timeout + VARIANTS.length * TIMEOUT_PER_VARIANT_MS);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const image = await takeSettledScreenshot(page, variant.fontScale);
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.${variant.name}.png`, image);
    if (variant === LIGHT || variant === DARK) {
      await checkAccessibility(page, `${name}.${variant.name}`);
    }
  }
}

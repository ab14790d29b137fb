import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/scripts/prerequisites';
import { PREVIEW_URL } from './dev/settings';

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-SG',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { viewport: { width: 1000, height: 900 } } },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { viewport: { width: 1000, height: 960 }, deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: 'npm run preview',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});

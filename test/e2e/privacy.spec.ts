import { expect, test } from '@playwright/test';
import {
  addExpense,
  getApp,
  getControls,
  getText,
  openFromMore,
  pressButton,
  startAsNewUser,
} from '../browser/phone';

const DARK_BACKGROUND = 'rgb(11, 13, 18)';

function recordStatisticsRequests(page) {
  const requests = [];
  page.on('request', request => {
    if (request.url().endsWith('/usageStats') && request.method() === 'POST') {
      requests.push(request);
    }
  });
  return requests;
}

/** The app sends its statistics when it goes to the background. */
async function toggleAppState(page) {
  await getControls(page).getByLabel('App state').selectOption('background');
  await getControls(page).getByLabel('App state').selectOption('active');
}

async function setUsageStatistics(page, isOn) {
  await openFromMore(page, 'Settings');
  await pressButton(page, /^Security & Privacy/);
  const toggle = getApp(page).getByRole('switch', { name: 'Share usage statistics' });
  await toggle.click();
  await expect(toggle).toBeChecked({ checked: isOn });
}

test('acceptance check 11: no statistics leave the device while the toggle is off', async ({
  page,
}) => {
  const requests = recordStatisticsRequests(page);
  await startAsNewUser(page);
  await setUsageStatistics(page, false);
  await addExpense(page, { amount: '12', merchant: 'Pharmacy' });
  await toggleAppState(page);

  // The first request after turning them on proves that none was sent or kept from before.
  await setUsageStatistics(page, true);
  await openFromMore(page, 'Categories');
  await toggleAppState(page);

  await expect.poll(() => requests.length).toBeGreaterThan(0);
  expect(requests.map(request => Object.keys(request.postDataJSON().counts).sort())).toEqual([
    expect.not.arrayContaining(['screen_Dashboard']),
  ]);
  expect(requests[0].postData()).not.toMatch(/transaction_create|Pharmacy/);
  expect(await requests[0].headerValue('authorization')).toBeNull();
  expect((await requests[0].response()).status()).toBe(204);
});

test('acceptance check 12: every frame of a cold start is dark in the dark system theme', async ({
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await startAsNewUser(page);
  await page.addInitScript(() => {
    globalThis.backgroundColors = new Set();
    // Runs after each DOM change and before its paint, so no frame is missed.
    new MutationObserver(() => {
      const phone = document.getElementById('phone');
      for (const element of phone?.querySelectorAll('div') ?? []) {
        if (element.clientHeight > phone.clientHeight / 2) {
          globalThis.backgroundColors.add(getComputedStyle(element).backgroundColor);
        }
      }
    }).observe(document, { childList: true, subtree: true, attributes: true });
  });

  await page.reload();
  await expect(getText(page, 'Add your first transaction.')).toBeVisible();

  const colors = await page.evaluate(() => [...globalThis.backgroundColors]);
  expect(colors.filter(color => color !== 'rgba(0, 0, 0, 0)')).toEqual([DARK_BACKGROUND]);
});

import { expect, test } from '@playwright/test';
import { createFirestoreStore } from '../../src/cloud/firestoreStore';
import { deleteCloudAccount } from '../../src/services/accountDeletion';
import { captureScreen } from '../browser/captureScreen';
import {
  addExpense,
  getButton,
  getText,
  openFromMore,
  pressButton,
  selectOption,
  setOnline,
  signIn,
} from '../browser/phone';
import { createConflict, waitUntilSynced } from '../browser/sync';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { addManyTransactions, connectSession } from '../support/syncPhones';

test.afterAll(deleteFirebaseApps);

test('sync history', async ({ page, browser }) => {
  await createConflict(page, browser);
  await expect(getText(page, 'Up to date')).toBeVisible();
  await captureScreen(page, 'sync-history');

  await pressButton(page, /, Conflict$/);
  await captureScreen(page, 'sync-conflict');
  await pressButton(page, 'Close');

  await selectOption(page, 'Failed');
  await captureScreen(page, 'sync-history-empty');

  await page.route('**/documents:commit**', route =>
    route.fulfill({
      status: 403,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { status: 'PERMISSION_DENIED' } },
    }),
  );
  await addExpense(page, { amount: '48', merchant: 'Neighbourhood hardware and garden centre' });
  await openFromMore(page, 'Sync history');
  await expect(getButton(page, /^Retry /)).toBeVisible();
  await captureScreen(page, 'sync-history-failed');

  await setOnline(page, false);
  await addExpense(page, { amount: '4.5', category: 'Food' });
  await openFromMore(page, 'Sync history');
  await captureScreen(page, 'sync-history-offline');

  await openFromMore(page, 'Settings');
  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
});

test('restore and deletion on a second phone', async ({ page }) => {
  const session = await createOnlineSession();
  // Playwright cannot run the dynamic import by which the engine loads Firestore.
  const firstPhone = connectSession(session, createFirestoreStore(session.cloud));
  await addManyTransactions(firstPhone, 600);
  await firstPhone.sync.syncNow();
  let releaseRequest = () => {};
  const release = new Promise<void>(resolve => (releaseRequest = resolve));
  await page.route('**:runQuery**', async route => {
    const isFirstPage = !route.request().postData()?.includes('referenceValue');
    await (isFirstPage ? route.continue() : release.then(() => route.abort()));
  });

  await signIn(page, firstPhone.email);
  await expect(getText(page, 'Restoring your data')).toBeVisible();
  await captureScreen(page, 'restore');

  releaseRequest();
  await expect(getText(page, 'Your data is not here yet')).toBeVisible();
  await captureScreen(page, 'restore-paused');

  await page.unrouteAll();
  await page.reload();
  await waitUntilSynced(page);
  await deleteCloudAccount(firstPhone);
  await expect(getButton(page, 'Erase from this phone')).toBeVisible();
  await captureScreen(page, 'account-deleted');

  await pressButton(page, 'Erase from this phone');
  await expect(getText(page, 'Welcome to Crossrate')).toBeVisible();
});

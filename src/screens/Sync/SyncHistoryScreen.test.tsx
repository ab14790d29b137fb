import { act, screen } from '@testing-library/react-native';
import { addTransaction } from '../../../test/support/records';
import {
  openFromMore,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/support/renderApp';
import { createTestSession, type TestSession } from '../../../test/support/sessions';
import {
  createSyncedPhones,
  editTransaction,
  findTransaction,
  syncInOrder,
} from '../../../test/support/syncPhones';
import { waitUntil } from '../../../test/support/waitUntil';
import { AppError } from '../../domain/errors';
import { en } from '../../i18n/en';
import { ACCOUNT_DELETED_ENTRY } from '../../repositories/accountDeletionFlag';
import { PERSONAL_TABLES } from '../../repositories/recordTables';
import * as cycles from '../../sync/runCycle';

async function openOffline(session: TestSession, screenName = 'Sync history') {
  session.platform.isOnline.setValue(false);
  await renderApp(session);
  await openFromMore(screenName);
}

async function openConflict() {
  const { phoneA, phoneB, id } = await createSyncedPhones();
  await editTransaction(phoneA, id, { amount: '12.00' }, 1000);
  await editTransaction(phoneB, id, { amount: '15.00' }, 2000);
  await syncInOrder(phoneB, phoneA);
  await openOffline(phoneA);
  await pressButton(/Conflict$/);
  const waitForAmount = (amount: string) =>
    waitUntil(async () => expect(await findTransaction(phoneA, id)).toMatchObject({ amount }));
  return { waitForAmount };
}

test('the status filter hides changes with another status', async () => {
  const { phoneA } = await createSyncedPhones();
  await addTransaction(phoneA, { merchant: 'Unsent' });
  await openOffline(phoneA);
  await screen.findByText('Original');

  await selectOption('Pending');

  expect(await screen.findByText('Unsent')).toBeOnTheScreen();
  expect(screen.queryByText('Original')).toBeNull();
});

test('Retry on a failed change says why it cannot be sent', async () => {
  const { store, phoneA } = await createSyncedPhones();
  await addTransaction(phoneA, { merchant: 'Refused' });
  store.isRefused = () => true;
  await phoneA.sync.syncNow();
  await openOffline(phoneA);

  await pressButton('Retry Refused');

  expect(await screen.findByText(en.errors.offline)).toBeOnTheScreen();
});

test('a conflict shows the value of both versions', async () => {
  await openConflict();

  expect(await screen.findByText('SGD 12.00')).toBeOnTheScreen();
  expect(screen.getByText('SGD 15.00')).toBeOnTheScreen();
});

test('Restore brings back the replaced version, and Undo the kept one', async () => {
  const { waitForAmount } = await openConflict();

  await pressButton('Restore the replaced version');
  await waitForAmount('12.00');

  await pressButton('Undo');
  await waitForAmount('15.00');
});

test('every field that a conflict can show has a label', () => {
  const fieldNames = PERSONAL_TABLES.filter(table => table.entity !== 'conflict').flatMap(table =>
    Object.keys(table.schema.shape),
  );

  expect(fieldNames.filter(name => !(name in en.sync.fields))).toEqual([]);
});

test('signing out warns with the number of unsent changes', async () => {
  const { phoneA } = await createSyncedPhones();
  await addTransaction(phoneA);
  await addTransaction(phoneA);
  await openOffline(phoneA, 'Settings');

  await pressButton(/^Sign out/);

  expect(await screen.findByText(/^2 changes have not been sent yet/)).toBeOnTheScreen();
});

test('a phone whose Auth session has ended offers to sign in', async () => {
  const session = await createTestSession();
  session.platform.isOnline.setValue(true);
  await renderApp(session);

  await pressButton('Sign in again');

  expect(await screen.findByText('Welcome to Crossrate')).toBeOnTheScreen();
});

test('a phone that knows of the account’s deletion can keep its data for an export', async () => {
  const session = await createTestSession();
  await session.storage.write(ACCOUNT_DELETED_ENTRY, true);
  await renderApp(session);

  await pressButton('Keep it for now');

  expect(await screen.findByLabelText('Dashboard')).toBeOnTheScreen();
});

test('a sync that fails on a full disk says to free up space', async () => {
  const session = await createTestSession();
  await openOffline(session);
  const runCycle = jest.spyOn(cycles, 'runCycle');
  runCycle.mockRejectedValue(new AppError('storageFull', 'database or disk is full'));

  act(() => session.platform.isOnline.setValue(true));

  expect(await screen.findByText(en.errors.storageFull)).toBeOnTheScreen();
  runCycle.mockRestore();
});

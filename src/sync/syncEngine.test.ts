import { createFakeClock } from '../../test/fakes/fakeClock';
import { addTransaction } from '../../test/support/records';
import type { TestSession } from '../../test/support/sessions';
import { createSyncedPhones, findTransaction, waitUntilLive } from '../../test/support/syncPhones';
import { waitUntil } from '../../test/support/waitUntil';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import { createPollTimer } from './pollTimer';

function waitForState({ sync }: TestSession, expectedState: object) {
  return waitUntil(() => expect(sync.state.getValue()).toMatchObject(expectedState));
}

function waitForTransaction(session: TestSession, id: string) {
  return waitUntil(async () => expect(await findTransaction(session, id)).not.toBeNull());
}

/** Phone B's engine is started and live. */
async function startPhones() {
  const phones = await createSyncedPhones();
  phones.phoneB.sync.start();
  await waitUntilLive(phones.phoneB);
  return phones;
}

/** Pushes a transaction that no listener reports. */
async function pushUnreportedTransaction({
  store,
  phoneA,
}: Awaited<ReturnType<typeof startPhones>>) {
  store.listeners.clear();
  const { id } = await addTransaction(phoneA);
  await phoneA.sync.syncNow();
  return id;
}

test('an edit is pushed at once, and the listener of the other phone pulls it', async () => {
  const { phoneA, phoneB } = await startPhones();
  phoneA.sync.start();
  await waitUntilLive(phoneA);

  const { id } = await addTransaction(phoneA);

  await waitForTransaction(phoneB, id);
});

test('a phone catches up when it is online again', async () => {
  const phones = await startPhones();
  phones.phoneB.platform.isOnline.setValue(false);
  await waitForState(phones.phoneB, { status: 'offline', isLive: false });
  const id = await pushUnreportedTransaction(phones);

  phones.phoneB.platform.isOnline.setValue(true);

  await waitForTransaction(phones.phoneB, id);
});

test('a phone catches up when it returns to the foreground', async () => {
  const phones = await startPhones();
  phones.phoneB.platform.appStatus.setValue('background');
  await phones.phoneB.sync.syncNow();
  const id = await pushUnreportedTransaction(phones);

  phones.phoneB.platform.appStatus.setValue('active');

  await waitForTransaction(phones.phoneB, id);
});

test('a dropped listener is replaced by a poll after 15 s', async () => {
  const phones = await startPhones();
  phones.store.listeners.forEach(listener => listener.onConnectionChange(false));
  const id = await pushUnreportedTransaction(phones);

  phones.phoneB.platform.clock.advanceTime(15_000);

  await waitForTransaction(phones.phoneB, id);
});

test('a change that a silent listener misses arrives after 60 s', async () => {
  const phones = await startPhones();
  const id = await pushUnreportedTransaction(phones);

  phones.phoneB.platform.clock.advanceTime(60_000);

  await waitForTransaction(phones.phoneB, id);
});

test('a dropped connection is polled every 15 s for 2 min, and then every 60 s', () => {
  const clock = createFakeClock(0);
  const pollSeconds: number[] = [];

  createPollTimer(clock, () => pollSeconds.push(clock.getTime() / 1000)).setConnected(false);
  while (clock.getTime() < 240_000) {
    clock.advanceTime(1000);
  }

  expect(pollSeconds).toEqual([15, 30, 45, 60, 75, 90, 105, 120, 180, 240]);
});

test('a request without a response ends the cycle with a timeout', async () => {
  const { store, phoneA } = await createSyncedPhones();
  const readSpy = jest.spyOn(store, 'readDocument').mockReturnValue(new Promise(() => {}));
  const cycle = phoneA.sync.syncNow();
  await waitUntil(() => expect(readSpy).toHaveBeenCalled());

  phoneA.platform.clock.advanceTime(REQUEST_TIMEOUT_MS);

  await expect(cycle).rejects.toMatchObject({ code: 'timeout' });
});

test('an offline phone makes no request', async () => {
  const { store, phoneA } = await createSyncedPhones();
  const userSpy = jest.spyOn(store, 'getUserId');
  phoneA.platform.isOnline.setValue(false);

  await expect(phoneA.sync.syncNow()).rejects.toMatchObject({ code: 'offline' });

  expect(userSpy).not.toHaveBeenCalled();
});

test('a stopped engine keeps no listener', async () => {
  const { store, phoneB } = await startPhones();

  phoneB.sync.stop();

  expect(store.listeners.size).toBe(0);
});

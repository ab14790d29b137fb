import {
  collection,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { httpsCallableFromURL } from 'firebase/functions';
import {
  encodeFixtureLabel,
  type FixtureName,
  formatFixtureLabel,
  REJECTED_KEY,
} from '../../dev/providers/ai/fixtures';
import { callFunction } from '../../src/cloud/callFunction';
import { advisorContract, type AdvisorRequest } from '../../src/domain/ai/advisor';
import { parseReceiptContract, type ParseRequest } from '../../src/domain/ai/parsing';
import { createCapturedDraft, type PendingJob } from '../../src/domain/ai/pendingJob';
import { ALL_DATES, EXPORT_KINDS } from '../../src/domain/csv/exportFormat';
import { getDefaultCategoryId } from '../../src/domain/defaultRecords';
import type { Unsubscribe } from '../../src/domain/emitter';
import { getErrorCode } from '../../src/domain/errors';
import { listUnfinishedJobs, updateJob } from '../../src/repositories/pendingJobRepository';
import { deleteCloudAccount } from '../../src/services/accountDeletion';
import { storeOwnKey } from '../../src/services/aiData';
import { shareExport } from '../../src/services/export';
import { startJobQueue } from '../../src/services/jobQueue';
import { enqueueRecording } from '../../src/services/pendingJobs';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { grantPlus } from '../support/plus';
import { setQuotaCount } from '../support/quotas';
import { addTransaction } from '../support/records';
import { serverFirestore } from '../support/serverFirestore';
import { createTestSession, restartSession, type TestSession } from '../support/sessions';
import { waitUntil } from '../support/waitUntil';

const OWN_KEY = 'sk-local-own-key';
const QUESTION: AdvisorRequest = {
  summary: { currency: 'SGD', today: '2024-07-10', months: [] },
  history: [],
  question: 'How am I doing?',
  ownKey: null,
};

// The SDK logs each refused write, which one test provokes.
setLogLevel('error');

let stopQueue: Unsubscribe | undefined;

afterEach(() => stopQueue?.());
afterAll(deleteFirebaseApps);

function parseReceipt(
  { cloud }: TestSession,
  name: FixtureName,
  changes: Partial<ParseRequest> = {},
) {
  return callFunction(cloud, parseReceiptContract, {
    mediaBase64: btoa(formatFixtureLabel(name)),
    captureDate: '2024-07-10',
    baseCurrency: 'SGD',
    categories: [],
    ownKey: null,
    ...changes,
  });
}

function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(() => 'accepted', getErrorCode);
}

async function createSessionWithUsage(quotaName: 'aiCalls' | 'freeAiEntries', count: number) {
  const session = await createOnlineSession();
  await setQuotaCount(session, quotaName, count);
  return session;
}

async function listCounters({ userId }: TestSession) {
  return (await getDocs(collection(serverFirestore, 'quotas', userId, 'counters'))).docs;
}

/** Advances the session's clock past each retry delay. */
async function waitForJob(
  session: TestSession,
  expectedFields: Partial<PendingJob>,
): Promise<PendingJob> {
  await waitUntil(async () => {
    session.platform.clock.advanceTime(1000);
    expect(await listUnfinishedJobs(session.database)).toMatchObject([expectedFields]);
  });
  return (await listUnfinishedJobs(session.database))[0] as PendingJob;
}

describe('limits', () => {
  test('a signed-out caller is refused', async () => {
    expect(await getOutcome(parseReceipt(await createTestSession(), 'faded'))).toBe(
      'signInRequired',
    );
  });

  test('an image over 4 MB is refused', async () => {
    const mediaBase64 = Buffer.alloc(4 * 1024 * 1024 + 3).toString('base64');

    expect(
      await getOutcome(parseReceipt(await createOnlineSession(), 'faded', { mediaBase64 })),
    ).toBe('invalidInput');
  });

  test('concurrent calls cannot exceed the free allowance', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 19);

    const outcomes = await Promise.all(
      [1, 2, 3].map(() => getOutcome(parseReceipt(session, 'faded'))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'plusRequired', 'plusRequired']);
  });

  test('concurrent calls cannot exceed the daily limit, with an own key either', async () => {
    const session = await createSessionWithUsage('aiCalls', 199);

    const outcomes = await Promise.all(
      [1, 2, 3].map(() => getOutcome(parseReceipt(session, 'faded', { ownKey: OWN_KEY }))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'aiDailyLimit', 'aiDailyLimit']);
  });

  test('a failed call does not use a free entry', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 19);
    expect(await getOutcome(parseReceipt(session, 'error'))).toBe('providerUnavailable');

    expect(await getOutcome(parseReceipt(session, 'faded'))).toBe('accepted');
  });

  test('the counts of an earlier month do not apply', async () => {
    const session = await createOnlineSession();
    await setQuotaCount(session, 'aiCalls', 200, Date.now() - 1);
    await setQuotaCount(session, 'freeAiEntries', 20, Date.now() - 1);

    expect(await getOutcome(parseReceipt(session, 'faded'))).toBe('accepted');
  });

  test('the free allowance ends with the UTC month, and the daily limit with the UTC day', async () => {
    const session = await createOnlineSession();

    await parseReceipt(session, 'faded');

    const resetTimes = (await listCounters(session)).map(counter => [
      counter.id,
      new Date(counter.get('resets_at')).toISOString(),
    ]);
    expect(Object.fromEntries(resetTimes)).toEqual({
      aiCalls: expect.stringMatching(/T00:00:00.000Z$/),
      freeAiEntries: expect.stringMatching(/-01T00:00:00.000Z$/),
    });
  });

  test('an own key lifts the free allowance', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 20);

    expect(await getOutcome(parseReceipt(session, 'faded', { ownKey: OWN_KEY }))).toBe('accepted');
  });

  test('Plus lifts the free allowance', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 20);
    await grantPlus(session);

    expect(await getOutcome(parseReceipt(session, 'faded'))).toBe('accepted');
  });

  test('deleting the account deletes its usage', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 3);

    await deleteCloudAccount(session);

    expect(await listCounters(session)).toEqual([]);
  });

  test('a client cannot reset its own usage', async () => {
    const { cloud, userId } = await createOnlineSession();

    const write = setDoc(doc(getFirestore(cloud.app), 'quotas', userId, 'counters', 'aiCalls'), {
      count: 0,
    });

    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('advisor', () => {
  test('it requires Plus or an own key', async () => {
    const { cloud } = await createOnlineSession();

    expect(await getOutcome(callFunction(cloud, advisorContract, QUESTION))).toBe('plusRequired');
  });

  test('an invented own key is refused by the provider and never replaced by the server key', async () => {
    const { cloud } = await createOnlineSession();

    expect(
      await getOutcome(callFunction(cloud, advisorContract, { ...QUESTION, ownKey: REJECTED_KEY })),
    ).toBe('aiKeyRejected');
  });

  test('it streams the answer to a Plus user', async () => {
    const session = await createOnlineSession();
    await grantPlus(session);
    const { functions, functionsUrl } = session.cloud;

    const { stream, data } = await httpsCallableFromURL(
      functions,
      `${functionsUrl}/advisor`,
    ).stream(QUESTION);

    const chunks = [];
    for await (const chunk of stream) {
      chunks.push(chunk);
    }
    expect(chunks.length).toBeGreaterThan(1);
    expect(await data).toEqual({ answer: chunks.join('') });
  });
});

describe('job queue', () => {
  test('a recording made offline is parsed once online, relative to its capture date', async () => {
    const session = await createOnlineSession({ today: '2024-07-10' });
    session.platform.isOnline.setValue(false);
    stopQueue = startJobQueue(session);
    await enqueueRecording(session, encodeFixtureLabel('taxi'));
    session.platform.clock.setTime(new Date('2024-07-20T12:00:00'));

    session.platform.isOnline.setValue(true);

    const job = await waitForJob(session, { status: 'done', attempts: 0 });
    expect(createCapturedDraft(job).draft).toMatchObject({
      amount: '4800',
      currency: 'JPY',
      date: '2024-07-09',
      categoryId: getDefaultCategoryId('transport'),
    });
  });

  test('a job that was running when the app was killed runs after a restart', async () => {
    const session = await createOnlineSession();
    const job = await enqueueRecording(session, encodeFixtureLabel('lunch'));
    await session.database.transact(writer => updateJob(writer, { ...job, status: 'running' }));

    const restartedSession = await restartSession(session);
    stopQueue = startJobQueue(restartedSession);

    const { result } = await waitForJob(restartedSession, { status: 'done' });
    expect(result?.transcript).toBe('lunch cost 20 SGD');
  });

  test('three failures fail a job and keep its media', async () => {
    const session = await createOnlineSession();
    stopQueue = startJobQueue(session);

    await enqueueRecording(session, encodeFixtureLabel('error'));

    await waitForJob(session, { status: 'failed', attempts: 3, errorCode: 'providerUnavailable' });
    expect(session.platform.mediaStore.listPaths()).toHaveLength(1);
  });
});

async function readLocalData({ database, platform }: TestSession) {
  const tables = await database.query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return {
    rows: await Promise.all(tables.map(({ name }) => database.query(`SELECT * FROM ${name}`))),
    storage: await platform.storage.getMany(await platform.storage.getAllKeys()),
    exportedFiles: platform.fileSharer.sharedFiles,
    crashReports: platform.crashReporter.reportedErrors.map(String),
  };
}

async function readCloudData(session: TestSession) {
  const { userId } = session;
  const snapshots = [
    ...(await listCounters(session)),
    await getDoc(doc(serverFirestore, 'users', userId)),
    ...(await getDocs(collection(serverFirestore, 'users', userId, 'records'))).docs,
  ];
  return snapshots.map(snapshot => snapshot.data());
}

test('a used own key is in no database, sync record, export or crash report', async () => {
  const session = await createOnlineSession();
  await storeOwnKey(session, REJECTED_KEY);
  await addTransaction(session, { merchant: 'Corner Market' });
  stopQueue = startJobQueue(session);
  await enqueueRecording(session, encodeFixtureLabel('lunch'));
  await waitForJob(session, { errorCode: 'aiKeyRejected' });
  await session.sync.syncNow();
  await shareExport(session, { range: ALL_DATES, kinds: EXPORT_KINDS });

  const localText = JSON.stringify(await readLocalData(session));
  const cloudText = JSON.stringify(await readCloudData(session));

  for (const text of [localText, cloudText]) {
    expect(text).toContain('Corner Market');
    expect(text).not.toContain(REJECTED_KEY);
  }
});

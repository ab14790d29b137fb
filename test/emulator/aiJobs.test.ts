import { collection, doc, getDoc, getDocs } from 'firebase/firestore/lite';
import { encodeFixtureLabel, REJECTED_KEY } from '../../dev/providers/ai/fixtures';
import { createCapturedDraft, type PendingJob } from '../../src/domain/ai/pendingJob';
import { ALL_DATES, EXPORT_KINDS } from '../../src/domain/csv/exportFormat';
import { getDefaultCategoryId } from '../../src/domain/defaultRecords';
import type { Unsubscribe } from '../../src/domain/emitter';
import { listUnfinishedJobs, updateJob } from '../../src/repositories/pendingJobRepository';
import { storeOwnKey } from '../../src/services/aiData';
import { shareExport } from '../../src/services/export';
import { startJobQueue } from '../../src/services/jobQueue';
import { enqueueRecording } from '../../src/services/pendingJobs';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { addTransaction } from '../support/records';
import { listQuotaCounters, serverFirestore } from '../support/serverFirestore';
import { restartSession, type TestSession } from '../support/sessions';
import { waitUntil } from '../support/waitUntil';

let stopQueue: Unsubscribe | undefined;

afterEach(() => stopQueue?.());
afterAll(deleteFirebaseApps);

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
    ...(await listQuotaCounters(session)),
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
